import type { Colour } from "@/theme/palettes";
import { usePalette } from "@/theme/usePalette";
import { Glyph } from "./Glyph";
import type { IconName } from "./Glyph/types";

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  colour?: Colour;
  /** A colour from outside the palette, such as a category's. */
  tint?: string;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 18, colour = "inkQuiet", tint }: IconProps) {
  const palette = usePalette();
  return <Glyph name={name} size={size} color={tint ?? palette[colour]} />;
}
