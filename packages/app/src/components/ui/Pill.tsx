import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@/theme/tokens";
import { type Tone, tones } from "@/theme/colors";
import { useTheme } from "@/theme/useTheme";
import { Text } from "./Text";
import { Icon, type IconName } from "./Icon";

interface PillProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  trailingIcon?: IconName;
  maxFontSizeMultiplier?: number;
  /** A solid colour under white text, such as a category's. */
  fill?: string;
}

export function Pill({ text, tone = "neutral", icon, trailingIcon, fill, ...scaling }: PillProps) {
  const { colors } = useTheme();
  const color = fill ? "onFill" : tones[tone].text;
  return (
    <View style={[styles.pill, { backgroundColor: fill ?? colors[tones[tone].background] }]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text {...scaling} variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={12} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    maxWidth: "100%",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.md,
  },
  text: { flexShrink: 1 },
});
