import { photoLimit } from "@statue-hunt/core/records/findRules";
import type { Photo } from "@statue-hunt/core/records/schema";
import { explain } from "@statue-hunt/core/storage/UserError";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { gallery } from "@/services/gallery";
import { photoEncoder } from "@/services/photoEncoder";
import { clearPhotoCaches } from "@/services/photoFiles";
import { discardDraft, latestDraft, stagePhoto } from "@/stores/drafts";
import type { FindSession } from "./findSession";

/** How the last attempt to add photos ended. */
export interface ImportOutcome {
  /** Why each picture failed that did. */
  failures?: string[];
  /** Pictures past the limit. */
  leftOut?: number;
  obstacle?: "galleryDenied" | "galleryFailed" | "cameraDenied" | "cameraMissing";
}

export type PhotoImport = ReturnType<typeof usePhotoImport>;

/** Settings can help only with a permission, which the system's picker seldom needs. */
const galleryObstacle = (error: unknown): ImportOutcome => ({
  obstacle: /permission/i.test(String(error)) ? "galleryDenied" : "galleryFailed",
});

/** Brings pictures into the form one at a time, so that a bad one costs only itself. */
export function usePhotoImport(session: FindSession) {
  const { statue, opened, entries, edit, resumed } = session;
  const [busy, setBusy] = useState(false);
  const [outcome, report] = useState<ImportOutcome | null>(null);
  const left = useRef(false);
  const limit = photoLimit(opened);
  const room = () => limit - entries.getState().photos.length;

  async function addOne(source: Photo["source"], uri: string) {
    const encoded = await photoEncoder.photo(uri);
    const photo = await stagePhoto({ statueId: statue.id, source, ...encoded });
    if (left.current) await discardDraft(statue.id);
    else await edit({ photos: [...entries.getState().photos, photo] });
  }

  async function addAll(source: Photo["source"], uris: string[]): Promise<ImportOutcome | null> {
    const tally = { failures: [] as string[], leftOut: 0 };
    const fail = (error: unknown) => tally.failures.push(explain("The copy failed", error).message);
    for (const uri of uris) {
      if (left.current || room() <= 0) tally.leftOut++;
      else await addOne(source, uri).catch(fail);
    }
    return uris.length > 0 ? tally : null;
  }

  /** Busy from the start: a picker closes before its pictures have arrived from the cloud. */
  async function run(work: () => Promise<ImportOutcome | null>) {
    setBusy(true);
    report(null);
    const result = await work();
    // Drops a draft that was kept only for the picker.
    if (!left.current && !session.isChanged(entries.getState())) await edit({});
    await clearPhotoCaches();
    setBusy(false);
    report(result);
  }

  const addChoice = (choose: () => Promise<string[]>) =>
    run(() => choose().then((uris) => addAll("GALLERY", uris), galleryObstacle));

  async function openGallery() {
    // Android may close the app behind the picker. The draft then says whose choice it was.
    if (gallery.takeInterruptedChoice) await session.keep();
    return gallery.choose(room());
  }

  const finishInterruptedChoice = useEffectEvent((latestStatueId?: string) => {
    const { takeInterruptedChoice = async () => [] } = gallery;
    if (resumed && latestStatueId === statue.id) void addChoice(takeInterruptedChoice);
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
    chooseFromGallery: () => addChoice(openGallery),
  };
}
