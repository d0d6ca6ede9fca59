import type { ColorName } from "@/theme/colors";
import { useTheme } from "@/theme/useTheme";
import type { IconName } from "@/theme/icons";
import { Glyph } from "./Glyph";

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour from outside the palette, such as a category's. */
  tint?: string;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 18, color = "textMuted", tint }: IconProps) {
  const { colors } = useTheme();
  return <Glyph name={name} size={size} color={tint ?? colors[color]} />;
}
