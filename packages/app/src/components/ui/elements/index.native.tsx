import type { ComponentType } from "react";
import { Image, Pressable, StyleSheet, Text, View } from "react-native";
import type { FrameProps, PictureProps, TouchTargetProps, WordsProps } from "./types";

export const Frame: ComponentType<FrameProps> = View;

export function Words({ colour, style, ...rest }: WordsProps) {
  return <Text {...rest} style={[style, { color: colour }]} />;
}

export function TouchTarget({ style, onPress, ...rest }: TouchTargetProps) {
  return (
    <Pressable
      {...rest}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

export function Picture({ fit = "cover", ...rest }: PictureProps) {
  // Without `resizeMethod`, Android decodes all 2,048 pixels of a photo for its thumbnail.
  return <Image aria-hidden resizeMode={fit} resizeMethod="resize" {...rest} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
