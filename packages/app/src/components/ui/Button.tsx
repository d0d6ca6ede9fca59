import { StyleSheet } from "react-native";
import { radii, spacing } from "@/theme/tokens";
import type { ColorName } from "@/theme/colors";
import { useTheme } from "@/theme/useTheme";
import { Text } from "./Text";
import { Icon, type IconName } from "./Icon";
import { Pressable, type PressableProps } from "./Pressable";

const VARIANTS = {
  primary: { background: "primary", color: "onPrimary" },
  secondary: { background: "surfaceMuted", color: "text" },
  ghost: { background: null, color: "primaryText" },
  danger: { background: "dangerMuted", color: "dangerText" },
} as const satisfies Record<string, { background: ColorName | null; color: ColorName }>;

interface ButtonProps extends Omit<PressableProps, "label" | "children"> {
  title: string;
  /** For a screen reader, where the title alone is ambiguous. */
  label?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
}

export function Button({
  title,
  label = title,
  variant = "secondary",
  icon,
  style,
  ...rest
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, color } = VARIANTS[variant];
  return (
    <Pressable
      {...rest}
      label={label}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      {icon && <Icon name={icon} color={color} />}
      <Text variant="strong" color={color} style={styles.title}>
        {title}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  title: { flexShrink: 1, textAlign: "center" },
});
