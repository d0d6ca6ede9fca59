import { StyleSheet } from "react-native";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Pressable, type PressableProps } from "@/components/ui/Pressable";
import { Text } from "@/components/ui/Text";
import { tones } from "@/theme/colors";
import { radii, shadows, spacing } from "@/theme/tokens";
import { LARGEST_IN_BAR } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

const LOOKS = {
  plain: { background: "surface", text: "text" },
  primary: { background: "primary", text: "onPrimary" },
  warning: tones.warning,
} as const;

interface MapChipProps extends Pick<PressableProps, "onPress" | "repeatable"> {
  title: string;
  icon: IconName;
  look?: keyof typeof LOOKS;
}

/** A short remark or offer that floats over the guiding map, so that the card need not grow. */
export function MapChip({ title, icon, look = "plain", ...press }: MapChipProps) {
  const { colors } = useTheme();
  const { background, text } = LOOKS[look];
  return (
    <Pressable
      {...press}
      label={title}
      style={[
        styles.chip,
        {
          backgroundColor: colors[background],
          borderColor: colors[look === "plain" ? "border" : background],
        },
      ]}
    >
      <Icon name={icon} color={look === "plain" ? "primaryText" : text} />
      <Text
        variant="strong"
        color={text}
        maxFontSizeMultiplier={LARGEST_IN_BAR}
        style={styles.title}
      >
        {title}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    maxWidth: "100%",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderWidth: 1,
    borderRadius: radii.full,
    ...shadows.floating,
  },
  title: { flexShrink: 1 },
});
