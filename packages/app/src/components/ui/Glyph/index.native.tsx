import createIconSet from "@expo/vector-icons/createIconSet";
import glyphs from "../../../../assets/icons.json";
import type { GlyphProps } from "./types";

const IconSet = createIconSet(glyphs, "icons", require("../../../../assets/icons.ttf"));

export function Glyph(props: GlyphProps) {
  return <IconSet aria-hidden {...props} />;
}
