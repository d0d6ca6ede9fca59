import { useState } from "react";
import { IconButton } from "@/components/ui/IconButton";
import { FullScreen } from "./FullScreen";
import { PhotoImage } from "./PhotoImage";

interface PhotoViewerProps {
  paths: string[];
  startAt: number;
  onClose(): void;
}

export function PhotoViewer({ paths, startAt, onClose }: PhotoViewerProps) {
  const [index, setIndex] = useState(startAt);
  const path = paths[index];
  const step = (by: number) => setIndex((index + by + paths.length) % paths.length);
  const controls = paths.length > 1 && (
    <>
      <IconButton
        floating
        repeatable
        icon="chevron-back"
        label="Previous photo"
        onPress={() => step(-1)}
      />
      <IconButton
        floating
        repeatable
        icon="chevron-forward"
        label="Next photo"
        onPress={() => step(1)}
      />
    </>
  );
  return (
    <FullScreen
      title={`Photo ${index + 1} of ${paths.length}`}
      controls={controls}
      onClose={onClose}
    >
      {!!path && <PhotoImage path={path} size="full" />}
    </FullScreen>
  );
}
