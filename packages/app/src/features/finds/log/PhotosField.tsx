import type { Photo } from "@statue-hunt/core/records/schema";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Notice } from "@/components/ui/Notice";
import { camera } from "@/services/camera";
import { PhotoGrid } from "../PhotoGrid";
import { CameraSheet } from "./CameraSheet";
import { Field } from "./Field";
import { PhotoNotices } from "./PhotoNotices";
import type { PhotoImport } from "./usePhotoImport";

interface PhotosFieldProps {
  photos: Photo[];
  photoImport: PhotoImport;
  onChange(photos: Photo[]): void;
  /** The field's top, whenever it has new photos or a message to show. */
  onOutcomeAt(top: number): void;
}

export function PhotosField({ photos, photoImport, onChange, onOutcomeAt }: PhotosFieldProps) {
  const { limit, busy, outcome, report } = photoImport;
  const [shooting, setShooting] = useState(false);
  const full = photos.length >= limit;

  const top = useRef(0);
  const showOutcome = useEffectEvent(() => onOutcomeAt(top.current));
  useEffect(() => {
    if (outcome) showOutcome();
  }, [outcome]);

  async function openCamera() {
    Keyboard.dismiss();
    const access = await camera.ask();
    if (access === "granted") setShooting(true);
    else report({ obstacle: access === "denied" ? "cameraDenied" : "cameraMissing" });
  }

  return (
    <Field
      label="Photos"
      tally={`${photos.length}/${limit}`}
      onLayout={({ nativeEvent }) => (top.current = nativeEvent.layout.y)}
    >
      <ButtonRow>
        <Button
          title="Take photo"
          icon="camera-outline"
          disabled={full || busy}
          onPress={openCamera}
        />
        <Button
          title="Choose from gallery"
          icon="images-outline"
          disabled={full || busy}
          onPress={photoImport.chooseFromGallery}
        />
      </ButtonRow>
      {busy && <Notice icon="hourglass-outline" text="Adding photos…" />}
      <PhotoNotices outcome={outcome} full={full} limit={limit} />
      <PhotoGrid
        photos={photos}
        onRemove={(removed) => onChange(photos.filter((photo) => photo !== removed))}
      />
      {shooting && (
        <CameraSheet
          onClose={() => setShooting(false)}
          onTaken={photoImport.addShot}
          onTrouble={report}
        />
      )}
    </Field>
  );
}
