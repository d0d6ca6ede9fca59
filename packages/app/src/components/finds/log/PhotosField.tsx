import { MAX_PHOTOS_PER_FIND, type Photo } from "@statue-hunt/core/records/schema";
import { countOf } from "@statue-hunt/core/wording";
import { useState } from "react";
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
}

export function PhotosField({ photos, photoImport, onChange }: PhotosFieldProps) {
  const { busy, waiting, trouble, setTrouble } = photoImport;
  const [shooting, setShooting] = useState(false);
  const full = photos.length >= MAX_PHOTOS_PER_FIND;

  async function openCamera() {
    Keyboard.dismiss();
    const access = await camera.ask();
    if (access === "granted") setShooting(true);
    else setTrouble({ source: access === "denied" ? "cameraDenied" : "cameraMissing" });
  }

  return (
    <Field label="Photos" tally={`${photos.length}/${MAX_PHOTOS_PER_FIND}`}>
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
      {busy && <Notice icon="hourglass-outline" text={`Adding ${countOf(waiting, "photo")}…`} />}
      <PhotoNotices trouble={trouble} full={full} />
      <PhotoGrid
        photos={photos}
        onRemove={(removed) => onChange(photos.filter((photo) => photo !== removed))}
      />
      {shooting && (
        <CameraSheet
          onClose={() => setShooting(false)}
          onTaken={(uri) => photoImport.add("CAMERA", [uri])}
          onTrouble={setTrouble}
        />
      )}
    </Field>
  );
}
