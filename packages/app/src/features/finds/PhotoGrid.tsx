import type { Photo } from "@statue-hunt/core/records/schema";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Frame } from "@/components/ui/elements";
import { Icon } from "@/components/ui/Icon";
import { Tappable } from "@/components/ui/Tappable";
import { corner, lift, space } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";
import { PhotoImage } from "./PhotoImage";
import { PhotoViewer } from "./PhotoViewer";

interface PhotoGridProps {
  photos: Photo[];
  /** Gives each photo a Remove button. */
  onRemove?(photo: Photo): void;
}

/** Thumbnails that open full size. */
export function PhotoGrid({ photos, onRemove }: PhotoGridProps) {
  const palette = usePalette();
  const [viewed, setViewed] = useState<number | null>(null);
  if (photos.length === 0) return null;
  return (
    <Frame style={styles.grid}>
      {photos.map((photo, index) => (
        <Frame key={photo.id} style={styles.cell}>
          <Tappable
            label={`View photo ${index + 1}`}
            onPress={() => setViewed(index)}
            style={[styles.thumbnail, { backgroundColor: palette.well }]}
          >
            <PhotoImage photo={photo} />
          </Tappable>
          {onRemove && (
            <Tappable
              label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(photo)}
              style={styles.remove}
            >
              <Frame style={[styles.disc, { backgroundColor: palette.panel }]}>
                <Icon name="close" colour="ink" />
              </Frame>
            </Tappable>
          )}
        </Frame>
      ))}
      {viewed !== null && (
        <PhotoViewer photos={photos} startAt={viewed} onClose={() => setViewed(null)} />
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -space.xs },
  cell: { width: "33.33%", padding: space.xs },
  thumbnail: { aspectRatio: 1, borderRadius: corner.md, overflow: "hidden" },
  remove: {
    position: "absolute",
    top: 0,
    right: 0,
    alignItems: "center",
    justifyContent: "center",
  },
  disc: { padding: space.xs, borderRadius: corner.round, ...lift.floating },
});
