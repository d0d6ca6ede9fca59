import type { Photo } from "@statue-hunt/core/records/schema";
import { Image, StyleSheet } from "react-native";
import { usePhotoUri } from "@/hooks/usePhotoUri";

/** Fills its parent, which carries the label. */
export function PhotoImage({ photo, fit = "cover" }: { photo: Photo; fit?: "cover" | "contain" }) {
  const uri = usePhotoUri(photo);
  return (
    uri && (
      <Image
        aria-hidden
        resizeMethod="resize"
        source={{ uri }}
        resizeMode={fit}
        style={styles.fill}
      />
    )
  );
}

const styles = StyleSheet.create({ fill: { position: "absolute", width: "100%", height: "100%" } });
