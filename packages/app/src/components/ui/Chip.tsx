import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { Text } from "./Text";
import { Icon, type IconName } from "./Icon";
import { Pressable, type PressableProps } from "./Pressable";

interface ChipProps extends Omit<PressableProps, "children"> {
  text: string;
  count?: number;
  chosen: boolean;
  /** An icon on a disc of its own colour, as on the map's pins. */
  badge?: { symbol: IconName; color: string };
  trailingIcon?: IconName;
}

export function Chip({ text, count, chosen, badge, trailingIcon, ...rest }: ChipProps) {
  const { colors } = useTheme();
  const color = chosen ? "background" : "text";
  const surface = chosen
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Pressable {...rest} style={styles.target}>
      <View style={[styles.chip, badge && styles.withBadge, surface]}>
        {badge && (
          <View style={[styles.badge, { backgroundColor: badge.color }]}>
            <Icon name={badge.symbol} size={13} color="onFill" />
          </View>
        )}
        <Text variant="strong" color={color}>
          {text}
        </Text>
        {count !== undefined && (
          <Text variant="caption" color={chosen ? color : "textMuted"}>
            {count}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", paddingVertical: spacing.xs },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs + spacing.xxs,
    minHeight: 34,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.full,
  },
  withBadge: { paddingLeft: spacing.xs },
  badge: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
});
