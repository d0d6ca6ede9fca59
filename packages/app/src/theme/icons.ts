import glyphs from "../../assets/icons.json";

export { glyphs };

/** To use another Ionicons icon, write its name in the code and run `npm run icons`. */
export type IconName = keyof typeof glyphs;

export interface GlyphProps {
  name: IconName;
  size: number;
  color: string;
}
