import { useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Tappable } from "@/components/ui/Tappable";
import { useInFront } from "@/hooks/useInFront";
import { camera } from "@/services/camera";
import type { CameraHandle } from "@/services/camera/types";
import { corner, space } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";
import { FullScreen } from "../FullScreen";
import type { ImportOutcome } from "./usePhotoImport";

interface CameraSheetProps {
  onTaken(uri: string): void;
  onTrouble(outcome: ImportOutcome): void;
  onClose(): void;
}

/** Takes one picture, then closes. */
export function CameraSheet({ onTaken, onTrouble, onClose }: CameraSheetProps) {
  const backgroundColor = usePalette().accent;
  const inFront = useInFront();
  const preview = useRef<CameraHandle>(null);
  const [ready, setReady] = useState(false);
  if (ready && !inFront) setReady(false);

  async function shoot() {
    setReady(false);
    await preview.current?.capture().then(
      ({ uri }) => void onTaken(uri),
      () => onTrouble({ failed: 1 }),
    );
    onClose();
  }

  function giveUp() {
    onTrouble({ obstacle: "cameraMissing" });
    onClose();
  }

  const shutter = (
    <Tappable
      label="Shutter"
      disabled={!ready}
      onPress={shoot}
      style={[styles.shutter, { backgroundColor }]}
    >
      <Icon name="camera" size={32} colour="onAccent" />
    </Tappable>
  );
  return (
    <FullScreen title="Camera" controls={shutter} onClose={onClose}>
      {inFront && <camera.Preview ref={preview} onReady={() => setReady(true)} onError={giveUp} />}
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  shutter: { padding: space.lg, borderRadius: corner.round, alignItems: "center" },
});
