import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme/measures";
import { Copy, Heading } from "./Copy";
import { Frame } from "./elements";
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
    <Frame style={styles.frame}>
      <Icon name={icon} size={44} />
      {!!title && <Heading style={styles.centred}>{title}</Heading>}
      <Copy colour="inkSoft" style={styles.centred}>
        {text}
      </Copy>
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  centred: { textAlign: "center" },
});
