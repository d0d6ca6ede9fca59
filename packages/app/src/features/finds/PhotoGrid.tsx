import type { Photo } from "@statue-hunt/core/records/schema";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Pressable } from "@/components/ui/Pressable";
import { radii, shadows, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { PhotoImage } from "./PhotoImage";
import { PhotoViewer } from "./PhotoViewer";

interface PhotoGridProps<Shown> {
  photos: Shown[];
  /** Gives each photo a Remove button. */
  onRemove?(photo: Shown): void;
}

/** Thumbnails that open full size. */
export function PhotoGrid<Shown extends Pick<Photo, "fileUri">>({
  photos,
  onRemove,
}: PhotoGridProps<Shown>) {
  const { colors } = useTheme();
  const [viewed, setViewed] = useState<number | null>(null);
  if (photos.length === 0) return null;
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.fileUri} style={styles.cell}>
          <Pressable
            label={`View photo ${index + 1}`}
            onPress={() => setViewed(index)}
            style={[styles.thumbnail, { backgroundColor: colors.surfaceMuted }]}
          >
            <PhotoImage path={photo.fileUri} size="thumbnail" />
          </Pressable>
          {onRemove && (
            <Pressable
              label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(photo)}
              style={styles.remove}
            >
              <View style={[styles.disc, { backgroundColor: colors.surface }]}>
                <Icon name="close" color="text" />
              </View>
            </Pressable>
          )}
        </View>
      ))}
      {viewed !== null && (
        <PhotoViewer
          paths={photos.map(({ fileUri }) => fileUri)}
          startAt={viewed}
          onClose={() => setViewed(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { width: "33.33%", padding: spacing.xs },
  thumbnail: { aspectRatio: 1, borderRadius: radii.md, overflow: "hidden" },
  remove: {
    position: "absolute",
    top: 0,
    right: 0,
    alignItems: "center",
    justifyContent: "center",
  },
  disc: { padding: spacing.xs, borderRadius: radii.full, ...shadows.floating },
});
