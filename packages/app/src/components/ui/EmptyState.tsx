import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme/tokens";
import { Text, Heading } from "./Text";
import { Icon, type IconName } from "./Icon";

interface EmptyStateProps {
  icon: IconName;
  title?: string;
  text: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps) {
  return (
    <View style={styles.frame}>
      <Icon name={icon} size={44} />
      {!!title && <Heading style={styles.centred}>{title}</Heading>}
      <Text color="textSecondary" style={styles.centred}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
  centred: { textAlign: "center" },
});
