import { StyleSheet, View } from "react-native";
import { corner, space } from "@/theme/measures";
import { type Tone, tones } from "@/theme/palettes";
import { usePalette } from "@/theme/usePalette";
import { Copy } from "./Copy";
import { Icon, type IconName } from "./Icon";

interface PillProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** A solid colour under white text, such as a category's. */
  fill?: string;
}

export function Pill({ text, tone = "plain", icon, fill }: PillProps) {
  const palette = usePalette();
  const color = fill ? "white" : palette[tones[tone].ink];
  return (
    <View style={[styles.pill, { backgroundColor: fill ?? palette[tones[tone].wash] }]}>
      {icon && <Icon name={icon} size={12} tint={color} />}
      <Copy kind="caption" style={[styles.text, { color }]}>
        {text}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    maxWidth: "100%",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.hair,
    borderRadius: corner.round,
  },
  text: { flexShrink: 1 },
});
