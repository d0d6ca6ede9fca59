import { Text, type TextProps } from "react-native";
import { typeScale } from "@/theme/measures";
import type { Colour } from "@/theme/palettes";
import { usePalette } from "@/theme/usePalette";

interface CopyProps extends TextProps {
  kind?: keyof typeof typeScale;
  colour?: Colour;
}

/** All text goes through here, so that type and colour come from the theme. */
export function Copy({ kind = "body", colour = "ink", style, ...rest }: CopyProps) {
  const palette = usePalette();
  return <Text {...rest} style={[typeScale[kind], { color: palette[colour] }, style]} />;
}

/** A heading under the screen's own title. */
export function Heading({ kind = "heading", ...rest }: CopyProps) {
  return <Copy role="heading" aria-level={2} kind={kind} {...rest} />;
}
