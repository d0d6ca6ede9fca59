import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/theme/measures";
import { Heading } from "./Copy";

interface SectionProps {
  title: string;
  count?: number;
  children: ReactNode;
}

export function Section({ title, count, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <Heading kind="overline" colour="inkQuiet">
        {count === undefined ? title : `${title} (${count})`}
      </Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm, paddingTop: space.sm } });
