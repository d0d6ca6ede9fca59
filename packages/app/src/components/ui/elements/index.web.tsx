// Plain DOM elements. react-native-web's View, Text, Pressable and Image each run a dozen hooks
// for gestures and measuring, which these have no use for.
import type { AriaAttributes, AriaRole, CSSProperties } from "react";
import { StyleSheet } from "react-native";
import { browserTextScale } from "@/theme/textScale";
import "./elements.css";
import type { FrameProps, PictureProps, TouchTargetProps, WordsProps } from "./types";

/** react-native-web's StyleSheet is also the function that turns styles into CSS. */
const toCss = StyleSheet as unknown as (style: unknown) => [string, CSSProperties | null];

function domProps(
  base: string,
  { style, accessible: _, ...rest }: FrameProps | Omit<WordsProps, "colour">,
) {
  const [classes, inline] = style ? toCss(style) : ["", null];
  return {
    ...(rest as AriaAttributes & { role?: AriaRole }),
    className: `${base} ${classes}`,
    style: inline ?? undefined,
  };
}

export function Frame(props: FrameProps) {
  return <div {...domProps("frame", props)} />;
}

export function Words({
  colour,
  numberOfLines,
  selectable: _,
  maxFontSizeMultiplier = Infinity,
  ...rest
}: WordsProps) {
  const props = domProps(numberOfLines ? "words clamped" : "words", rest);
  const style: CSSProperties = { ...props.style, color: colour };
  if (numberOfLines) style.WebkitLineClamp = numberOfLines;
  if (maxFontSizeMultiplier < browserTextScale)
    style.zoom = maxFontSizeMultiplier / browserTextScale;
  return <div {...props} style={style} />;
}

export function TouchTarget({ disabled, onPress, ...rest }: TouchTargetProps) {
  return <button {...domProps("frame", rest)} disabled={disabled} onClick={() => onPress()} />;
}

export function Picture({ source, fit = "cover", style }: PictureProps) {
  // Metro hands the browser a bundled picture as an address too.
  const { uri } = source as { uri: string };
  const props = domProps("frame", { style });
  return (
    <img
      {...props}
      style={{ ...props.style, objectFit: fit }}
      alt=""
      src={uri}
      loading="lazy"
      decoding="async"
    />
  );
}
