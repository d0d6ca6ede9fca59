import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme/tokens";
import { Heading } from "./Text";

interface SectionProps {
  title: string;
  count?: number;
  children: ReactNode;
}

export function Section({ title, count, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <Heading variant="overline" color="textMuted">
        {count === undefined ? title : `${title} (${count})`}
      </Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, paddingTop: spacing.sm } });
