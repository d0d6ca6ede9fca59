import { Image, StyleSheet } from "react-native";
import type { ThumbnailProps } from "./types";

export function Thumbnail({ uri, onError }: ThumbnailProps) {
  return <Image aria-hidden source={{ uri }} onError={onError} style={StyleSheet.absoluteFill} />;
}
