import createIconSet from "@expo/vector-icons/createIconSet";
import { type GlyphProps, glyphs } from "@/theme/icons";

const IconSet = createIconSet(glyphs, "icons", require("../../../../assets/icons.ttf"));

export function Glyph(props: GlyphProps) {
  return <IconSet aria-hidden {...props} />;
}
