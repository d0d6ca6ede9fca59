import { useEffect, useState } from "react";
import { Button } from "@/components/ui/Button";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { dialogs } from "@/services/dialogs";
import { deleteRecoveredPhoto, listRecoveredPhotos } from "@/stores/findActions";
import { usePhotoStorage } from "@/stores/photoStorage";
import { showFailure } from "@/stores/toasts";
import { PhotoGrid } from "./PhotoGrid";

/** A device that has lost all its records may hold a thousand. */
const PHOTOS_AT_ONCE = 30;

async function remove({ fileUri }: { fileUri: string }) {
  const agreed = await dialogs.confirm({
    title: "Delete this photo?",
    message: "It will be gone for good.",
    yes: "Delete",
    destructive: true,
  });
  if (agreed) await deleteRecoveredPhoto(fileUri).catch(showFailure);
}

/** Photos whose find is damaged or gone; nothing when there are none. */
export function RecoveredPhotos() {
  const revision = usePhotoStorage((storage) => storage.revision);
  const [paths, setPaths] = useState<string[]>([]);
  const [shown, setShown] = useState(PHOTOS_AT_ONCE);
  useEffect(() => void listRecoveredPhotos().then(setPaths), [revision]);
  if (paths.length === 0) return null;
  return (
    <Section title="Recovered photos" count={paths.length}>
      <Text color="textSecondary">
        The finds that these belonged to were damaged. Every export includes them.
      </Text>
      <PhotoGrid photos={paths.slice(0, shown).map((fileUri) => ({ fileUri }))} onRemove={remove} />
      {shown < paths.length && (
        <Button title="Show more photos" onPress={() => setShown(shown + PHOTOS_AT_ONCE)} />
      )}
    </Section>
  );
}
