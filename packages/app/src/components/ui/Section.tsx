import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme/measures";
import { Heading } from "./Copy";
import { Frame } from "./elements";

interface SectionProps {
  title: string;
  count?: number;
  children: ReactNode;
}

export function Section({ title, count, children }: SectionProps) {
  return (
    <Frame style={styles.section}>
      <Heading kind="overline" colour="inkQuiet">
        {count === undefined ? title : `${title} (${count})`}
      </Heading>
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm, paddingTop: space.sm } });
