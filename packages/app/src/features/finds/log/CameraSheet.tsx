import { useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Pressable } from "@/components/ui/Pressable";
import { useInFront } from "@/services/useInFront";
import { camera } from "@/services/camera";
import type { CameraHandle } from "@/services/camera/types";
import { radii, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { FullScreen } from "../FullScreen";
import type { ImportOutcome } from "./usePhotoImport";

interface CameraSheetProps {
  onTaken(uri: string): void;
  onTrouble(outcome: ImportOutcome): void;
  onClose(): void;
}

/** Takes one picture, then closes. */
export function CameraSheet({ onTaken, onTrouble, onClose }: CameraSheetProps) {
  const backgroundColor = useTheme().colors.primary;
  const inFront = useInFront();
  const preview = useRef<CameraHandle>(null);
  const [ready, setReady] = useState(false);
  if (ready && !inFront) setReady(false);

  async function shoot() {
    setReady(false);
    await preview.current?.capture().then(
      ({ uri }) => void onTaken(uri),
      () => onTrouble({ failures: ["The camera did not take it. Try again."] }),
    );
    onClose();
  }

  function giveUp() {
    onTrouble({ obstacle: "cameraMissing" });
    onClose();
  }

  const shutter = (
    <Pressable
      label="Shutter"
      disabled={!ready}
      onPress={shoot}
      style={[styles.shutter, { backgroundColor }]}
    >
      <Icon name="camera" size={32} color="onPrimary" />
    </Pressable>
  );
  return (
    <FullScreen title="Camera" controls={shutter} onClose={onClose}>
      {inFront && <camera.Preview ref={preview} onReady={() => setReady(true)} onError={giveUp} />}
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  shutter: { padding: spacing.lg, borderRadius: radii.full, alignItems: "center" },
});
