import { StyleSheet } from "react-native";
import { corner, space } from "@/theme/measures";
import { type Tone, tones } from "@/theme/palettes";
import { usePalette } from "@/theme/usePalette";
import { Copy } from "./Copy";
import { Frame } from "./elements";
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

export function Pill({ text, tone = "plain", icon, trailingIcon, fill, ...scaling }: PillProps) {
  const palette = usePalette();
  const colour = fill ? "onFill" : tones[tone].ink;
  return (
    <Frame style={[styles.pill, { backgroundColor: fill ?? palette[tones[tone].wash] }]}>
      {icon && <Icon name={icon} size={12} colour={colour} />}
      <Copy {...scaling} kind="caption" colour={colour} style={styles.text}>
        {text}
      </Copy>
      {trailingIcon && <Icon name={trailingIcon} size={12} colour={colour} />}
    </Frame>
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
    borderRadius: corner.md,
  },
  text: { flexShrink: 1 },
});
