import { StyleSheet } from "react-native";
import { corner, space } from "@/theme/measures";
import type { Colour } from "@/theme/palettes";
import { usePalette } from "@/theme/usePalette";
import { Copy } from "./Copy";
import { Icon, type IconName } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";

const LOOKS = {
  main: { fill: "accent", ink: "onAccent" },
  side: { fill: "well", ink: "ink" },
  bare: { fill: null, ink: "accentInk" },
  danger: { fill: "alarmWash", ink: "alarmInk" },
} as const satisfies Record<string, { fill: Colour | null; ink: Colour }>;

interface ButtonProps extends Omit<TappableProps, "label" | "children"> {
  title: string;
  /** For a screen reader, where the title alone is ambiguous. */
  label?: string;
  look?: keyof typeof LOOKS;
  icon?: IconName;
}

export function Button({ title, label = title, look = "side", icon, style, ...rest }: ButtonProps) {
  const palette = usePalette();
  const { fill, ink } = LOOKS[look];
  return (
    <Tappable
      {...rest}
      label={label}
      style={[styles.button, fill && { backgroundColor: palette[fill] }, style]}
    >
      {icon && <Icon name={icon} colour={ink} />}
      <Copy kind="strong" colour={ink} style={styles.title}>
        {title}
      </Copy>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.md,
  },
  title: { flexShrink: 1, textAlign: "center" },
});
