import { useEffect, useState } from "react";
import { photoEncoder } from "@/services/photoEncoder";
import { photoFiles } from "@/services/photoFiles";
import type { PhotoSize } from "@/services/photoFiles/types";

/** One at a time, since each decodes a whole photo. */
let thumbnailQueue: Promise<unknown> = Promise.resolve();

async function makeThumbnail(path: string): Promise<string | null> {
  const madeMeanwhile = await photoFiles.uriOf(path, "thumbnail");
  if (madeMeanwhile) return madeMeanwhile;
  const full = await photoFiles.uriOf(path, "full");
  if (!full) return null;
  const drawn = await photoEncoder.thumbnail(full).finally(() => photoFiles.release(full));
  await photoFiles.adoptThumbnail(path, drawn);
  return photoFiles.uriOf(path, "thumbnail");
}

async function open(path: string, size: PhotoSize, signal: AbortSignal): Promise<string | null> {
  if ((await photoFiles.sizeOf(path)) === null) return null;
  const stored = await photoFiles.uriOf(path, size);
  if (stored) return stored;
  const made = thumbnailQueue
    .then(() => (signal.aborted ? null : makeThumbnail(path)))
    // On a full disk, for one.
    .catch(() => photoFiles.uriOf(path, "full"));
  thumbnailQueue = made.catch(() => {});
  return made;
}

/** An address that an Image can show: undefined until it is known, and null for a missing file. */
export function usePhotoUri(path: string, size: PhotoSize): string | null | undefined {
  const [shown, setShown] = useState<{ path: string; uri: string | null }>();
  useEffect(() => {
    const left = new AbortController();
    const opening = open(path, size, left.signal).catch(() => null);
    void opening.then((uri) => left.signal.aborted || setShown({ path, uri }));
    return () => {
      left.abort();
      void opening.then((uri) => uri && photoFiles.release(uri));
    };
  }, [path, size]);
  return shown?.path === path ? shown.uri : undefined;
}
