import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@/theme/tokens";
import { useTextScale } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Pressable, type PressableProps } from "./Pressable";
import { Text } from "./Text";

/** Short enough not to be cut off by the scrolling row that a chip stands in. */
export const CHIP_SHADOW = { boxShadow: "0 1px 3px rgba(15, 23, 42, 0.22)" };

interface ChipProps extends Omit<PressableProps, "children"> {
  text: string;
  chosen: boolean;
  /** An icon on a disc of its own colour, as on the map's pins. */
  badge?: { symbol: IconName; color: string };
  /** Its colour while chosen, such as a category's. */
  fill?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Smaller and raised, for a row over the map, whose spare width it shares. */
  floating?: boolean;
}

export function Chip({
  text,
  chosen,
  badge,
  fill,
  icon,
  trailingIcon,
  floating,
  ...rest
}: ChipProps) {
  const { colors } = useTheme();
  const paddingHorizontal = spacing.xs * useTextScale();
  const color = !chosen ? "text" : fill ? "onFill" : "background";
  const surface = chosen
    ? { backgroundColor: fill ?? colors.text, borderColor: fill ?? colors.text }
    : {
        backgroundColor: floating ? colors.floating : colors.surface,
        borderColor: colors.floatingBorder,
      };
  return (
    <Pressable {...rest} style={[styles.target, floating && styles.sharing]}>
      <View
        style={[
          styles.chip,
          floating && [styles.floating, { paddingHorizontal }],
          badge && styles.withBadge,
          surface,
        ]}
      >
        {badge && (
          <View
            style={[styles.badge, floating && styles.smallBadge, { backgroundColor: badge.color }]}
          >
            <Icon name={badge.symbol} size={floating ? 11 : 13} color="onFill" />
          </View>
        )}
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant={floating ? "caption" : "strong"} color={color}>
          {text}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", paddingVertical: spacing.xs },
  sharing: { flexGrow: 1 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs + spacing.xxs,
    minHeight: 34,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.full,
  },
  floating: { gap: spacing.xs, ...CHIP_SHADOW },
  withBadge: { paddingLeft: spacing.xs },
  badge: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
  smallBadge: { width: 18, height: 18, marginLeft: -spacing.xxs },
});
