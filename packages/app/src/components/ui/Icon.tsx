import Ionicons from "@expo/vector-icons/Ionicons";
import type { ColorValue } from "react-native";
import type { Colour } from "@/theme/palettes";
import { usePalette } from "@/theme/usePalette";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: Colour;
  /** A colour from outside the palette, such as a category's. */
  tint?: ColorValue;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 18, colour = "inkQuiet", tint }: IconProps) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={tint ?? palette[colour]} />;
}
