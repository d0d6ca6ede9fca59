import { MAX_PHOTOS_PER_FIND, type Photo } from "@statue-hunt/core/records/schema";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { gallery } from "@/services/gallery";
import { encodePhoto } from "@/services/photoEncoder";
import { clearPhotoCaches } from "@/services/photoFiles";
import { discardDraft, latestDraft, stagePhoto } from "@/stores/drafts";
import type { FindSession } from "./findSession";

export interface ImportTrouble {
  /** Pictures that could not be read or copied. */
  failed?: number;
  /** Pictures past the limit. */
  leftOut?: number;
  source?: "galleryRefused" | "cameraDenied" | "cameraMissing";
}

export type PhotoImport = ReturnType<typeof usePhotoImport>;

/** Brings pictures into the form one at a time, so that a bad one costs only itself. */
export function usePhotoImport({ statue, entries, edit, resumed }: FindSession) {
  const [waiting, setWaiting] = useState(0);
  const [trouble, setTrouble] = useState<ImportTrouble>({});
  const left = useRef(false);
  const room = () => Math.max(0, MAX_PHOTOS_PER_FIND - entries.getState().photos.length);

  async function add(source: Photo["source"], uris: string[]) {
    const queue = [...uris];
    let failed = 0;
    setTrouble({});
    while (!left.current && room() > 0) {
      setWaiting(Math.min(queue.length, room()));
      const uri = queue.shift();
      if (!uri) break;
      try {
        const photo = await stagePhoto({
          statueId: statue.id,
          source,
          ...(await encodePhoto(uri)),
        });
        if (left.current) await discardDraft(statue.id);
        else await edit({ photos: [...entries.getState().photos, photo] });
      } catch {
        failed++;
      }
    }
    await clearPhotoCaches();
    setWaiting(0);
    setTrouble({ failed, leftOut: queue.length });
  }

  const addFromGallery = (choice: Promise<string[]>) =>
    choice.then(
      (uris) => add("GALLERY", uris),
      () => setTrouble({ source: "galleryRefused" }),
    );

  async function chooseFromGallery() {
    // Android may close the app behind the picker. The draft then says whose choice it was.
    await edit({});
    await addFromGallery(gallery.choose(room()));
  }

  const finishInterruptedChoice = useEffectEvent(async () => {
    if (resumed && (await latestDraft())?.statueId === statue.id)
      await addFromGallery(gallery.takeInterruptedChoice());
  });
  useEffect(() => {
    left.current = false;
    void finishInterruptedChoice();
    return () => void (left.current = true);
  }, []);

  return { busy: waiting > 0, waiting, trouble, setTrouble, add, chooseFromGallery };
}
