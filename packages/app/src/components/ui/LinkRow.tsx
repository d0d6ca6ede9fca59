import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "@/theme/tokens";
import { Text } from "./Text";
import { Icon } from "./Icon";
import { Grow } from "./Row";
import { Pressable } from "./Pressable";

interface LinkRowProps {
  title: string;
  detail?: string;
  /** An icon or a picture. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress(): void;
}

/** A list row that leads somewhere. */
export function LinkRow({ title, detail, leading, trailing, onPress }: LinkRowProps) {
  return (
    <Pressable label={detail ? `${title}, ${detail}` : title} onPress={onPress} style={styles.row}>
      {leading}
      <Grow>
        <Text variant="strong">{title}</Text>
        {!!detail && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </Grow>
      {trailing}
      <Icon name="chevron-forward" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.xs },
});
