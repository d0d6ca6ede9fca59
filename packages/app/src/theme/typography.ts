import { StyleSheet, type TextStyle, useWindowDimensions } from "react-native";
import { browserTextScale } from "./textScale";

const sized = (fontSize: number, lineHeight: number) => ({
  fontSize: fontSize * browserTextScale,
  lineHeight: lineHeight * browserTextScale,
});

export const typography = StyleSheet.create({
  readout: { ...sized(44, 52), fontWeight: "700", letterSpacing: -1 },
  title: { ...sized(22, 28), fontWeight: "700", letterSpacing: -0.3 },
  heading: { ...sized(17, 22), fontWeight: "700" },
  lead: sized(16, 24),
  body: sized(14, 20),
  strong: { ...sized(14, 20), fontWeight: "600" },
  caption: { ...sized(12, 16), fontWeight: "500" },
  overline: { ...sized(12, 16), fontWeight: "700", letterSpacing: 0.6, textTransform: "uppercase" },
  /** Safari zooms in on a field with smaller text. */
  field: { fontSize: 16 * browserTextScale },
});

/** Text in a bar or over the map has one line, so it is enlarged by no more than this. */
export const LARGEST_IN_BAR = 1.25;

export type TextVariant = Exclude<keyof typeof typography, "field">;

/** A phone applies `maxScale` by itself. In a browser the style has to. */
export function textStyle(variant: TextVariant, maxScale?: number | null): TextStyle {
  const style = typography[variant];
  if (!maxScale || maxScale >= browserTextScale) return style;
  const shrink = maxScale / browserTextScale;
  return { ...style, fontSize: style.fontSize * shrink, lineHeight: style.lineHeight * shrink };
}

/** How much the user has enlarged text, for layouts that must make room for it. */
export const useTextScale = (): number => useWindowDimensions().fontScale * browserTextScale;
