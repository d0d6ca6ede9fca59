import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { usePhotoUri } from "@/hooks/usePhotoUri";
import type { PhotoSize } from "@/services/photoFiles/types";
import { usePhotoStorage } from "@/stores/photoStorage";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { Thumbnail } from "./Thumbnail";

interface PhotoImageProps {
  path: string;
  size: PhotoSize;
}

function Missing({ size }: { size: PhotoSize }) {
  const backgroundColor = useTheme().colors.surfaceMuted;
  const isFull = size === "full";
  return (
    <View style={[styles.fill, styles.missing, isFull && styles.roomy, { backgroundColor }]}>
      <Icon name="alert-circle-outline" size={isFull ? 44 : 22} />
      <Text
        variant={isFull ? undefined : "caption"}
        color="textSecondary"
        maxFontSizeMultiplier={isFull ? undefined : 1.3}
        style={styles.centred}
      >
        {isFull
          ? "This photo's file is missing or damaged. “Restore from export” under More brings back a missing one."
          : "Photo missing"}
      </Text>
    </View>
  );
}

function StoredImage({ path, size }: PhotoImageProps) {
  const uri = usePhotoUri(path, size);
  const [isBroken, setBroken] = useState(false);
  if (uri === undefined) return null;
  if (uri === null || isBroken) return <Missing size={size} />;
  const onError = () => setBroken(true);
  if (size === "thumbnail") return <Thumbnail uri={uri} onError={onError} />;
  return (
    <Image
      aria-hidden
      source={{ uri }}
      resizeMode="contain"
      onError={onError}
      style={styles.fill}
    />
  );
}

/** Fills its parent, which carries the label. A thumbnail is square. */
export function PhotoImage(props: PhotoImageProps) {
  const revision = usePhotoStorage((storage) => storage.revision);
  return <StoredImage key={`${props.path} ${revision}`} {...props} />;
}

const styles = StyleSheet.create({
  fill: { position: "absolute", width: "100%", height: "100%" },
  missing: { alignItems: "center", justifyContent: "center", gap: spacing.xs, padding: spacing.xs },
  roomy: { padding: spacing.xxl },
  centred: { textAlign: "center" },
});
