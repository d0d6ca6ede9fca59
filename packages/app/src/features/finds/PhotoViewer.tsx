import type { Photo } from "@statue-hunt/core/records/schema";
import { useState } from "react";
import { IconButton } from "@/components/ui/IconButton";
import { FullScreen } from "./FullScreen";
import { PhotoImage } from "./PhotoImage";

interface PhotoViewerProps {
  photos: Photo[];
  startAt: number;
  onClose(): void;
}

export function PhotoViewer({ photos, startAt, onClose }: PhotoViewerProps) {
  const [index, setIndex] = useState(startAt);
  const photo = photos[index];
  const step = (by: number) => setIndex((index + by + photos.length) % photos.length);
  const controls = photos.length > 1 && (
    <>
      <IconButton floating icon="chevron-back" label="Previous photo" onPress={() => step(-1)} />
      <IconButton floating icon="chevron-forward" label="Next photo" onPress={() => step(1)} />
    </>
  );
  return (
    <FullScreen
      title={`Photo ${index + 1} of ${photos.length}`}
      controls={controls}
      onClose={onClose}
    >
      {photo && <PhotoImage key={photo.id} photo={photo} fit="contain" />}
    </FullScreen>
  );
}
