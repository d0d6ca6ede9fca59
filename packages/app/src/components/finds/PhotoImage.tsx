import type { Photo } from "@statue-hunt/core/records/schema";
import { Image, StyleSheet } from "react-native";
import { usePhotoUri } from "@/hooks/usePhotoUri";

/** Fills its parent, which carries the label. */
export function PhotoImage({ photo, fit = "cover" }: { photo: Photo; fit?: "cover" | "contain" }) {
  const uri = usePhotoUri(photo);
  if (!uri) return null;
  return (
    <Image
      aria-hidden
      source={{ uri }}
      resizeMode={fit}
      // Android would otherwise decode all 2,048 pixels for a thumbnail.
      resizeMethod="resize"
      style={StyleSheet.absoluteFill}
    />
  );
}
