import { photoLimit } from "@statue-hunt/core/records/findRules";
import type { Photo } from "@statue-hunt/core/records/schema";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { gallery } from "@/services/gallery";
import { encodePhoto } from "@/services/photoEncoder";
import { clearPhotoCaches } from "@/services/photoFiles";
import { discardDraft, latestDraft, stagePhoto } from "@/stores/drafts";
import type { FindSession } from "./findSession";

/** How the last attempt to add photos ended. */
export interface ImportOutcome {
  /** Pictures that could not be read or copied. */
  failed?: number;
  /** Pictures past the limit. */
  leftOut?: number;
  obstacle?: "galleryRefused" | "cameraDenied" | "cameraMissing";
}

export type PhotoImport = ReturnType<typeof usePhotoImport>;

/** Brings pictures into the form one at a time, so that a bad one costs only itself. */
export function usePhotoImport({ statue, opened, entries, edit, resumed }: FindSession) {
  const [busy, setBusy] = useState(false);
  const [outcome, report] = useState<ImportOutcome | null>(null);
  const left = useRef(false);
  const limit = photoLimit(opened);
  const room = () => limit - entries.getState().photos.length;

  async function addOne(source: Photo["source"], uri: string) {
    const photo = await stagePhoto({ statueId: statue.id, source, ...(await encodePhoto(uri)) });
    if (left.current) await discardDraft(statue.id);
    else await edit({ photos: [...entries.getState().photos, photo] });
  }

  async function addAll(source: Photo["source"], uris: string[]): Promise<ImportOutcome | null> {
    const tally = { failed: 0, leftOut: 0 };
    for (const uri of uris) {
      if (left.current || room() <= 0) tally.leftOut++;
      else await addOne(source, uri).catch(() => tally.failed++);
    }
    return uris.length > 0 ? tally : null;
  }

  /** Busy from the start: a picker closes before its pictures have arrived from the cloud. */
  async function run(work: () => Promise<ImportOutcome | null>) {
    setBusy(true);
    report(null);
    const result = await work();
    await clearPhotoCaches();
    setBusy(false);
    report(result);
  }

  const addChoice = (choose: () => Promise<string[]>) =>
    run(() =>
      choose().then(
        (uris) => addAll("GALLERY", uris),
        () => ({ obstacle: "galleryRefused" }),
      ),
    );

  const finishInterruptedChoice = useEffectEvent((latestStatueId?: string) => {
    if (resumed && latestStatueId === statue.id) void addChoice(gallery.takeInterruptedChoice);
  });
  useEffect(() => {
    left.current = false;
    void latestDraft().then((draft) => finishInterruptedChoice(draft?.statueId));
    return () => void (left.current = true);
  }, []);

  return {
    limit,
    busy,
    outcome,
    report,
    addShot: (uri: string) => run(() => addAll("CAMERA", [uri])),
    // Android may close the app behind the picker. The draft then says whose choice it was.
    chooseFromGallery: () => addChoice(() => edit({}).then(() => gallery.choose(room()))),
  };
}
