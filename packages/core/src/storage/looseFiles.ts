import { photoPath } from "../records/fields";
import type { Photo } from "../records/schema";
import type { Logbook } from "./Logbook";

export const pathsIn = (holders: readonly { photos: readonly Photo[] }[]): Set<string> =>
  new Set(holders.flatMap(({ photos }) => photos.map(({ fileUri }) => fileUri)));

/** Call it before a file is written or a record lets go of it, so that a crash leaks nothing. */
export const markLoose = (
  book: Logbook,
  { fileUri, statueId }: Pick<Photo, "fileUri" | "statueId">,
  staged = false,
) => book.looseFiles.put({ fileUri, statueId, staged });

/** Marks photos that are about to be dropped. A full disk must not stop anyone from deleting. */
export async function markDropped(book: Logbook, photos: readonly Photo[]): Promise<void> {
  for (const photo of photos) await markLoose(book, photo).catch(() => {});
}

/** Deletes those of the files that no find or draft holds. */
export async function deleteUnheld(book: Logbook, paths: readonly string[]): Promise<void> {
  const saved = pathsIn(book.finds.rows);
  const drafted = pathsIn(book.drafts.rows);
  const settled = paths.filter((path) => saved.has(path) || !drafted.has(path));
  for (const path of settled) if (!saved.has(path)) await book.device.photos.remove(path);
  await book.looseFiles.remove(settled);
}

/**
 * Settles the marked files of one statue, or of all. A file is never deleted merely because no
 * record names it: the record may be what was lost.
 */
export async function sweepLooseFiles(book: Logbook, statueId?: string): Promise<void> {
  const isInDoubt = (id: string) =>
    book.damage.some(
      ({ key }) =>
        key === book.finds.keyOf(id) || `${key}/`.startsWith(book.drafts.keyOf(`${id}/`)),
    );
  const marked = book.looseFiles.rows.filter(
    (file) => (statueId ?? file.statueId) === file.statueId && !isInDoubt(file.statueId),
  );
  if (marked.length === 0) return;
  const saved = pathsIn(book.finds.rows);
  const isAlone = (await book.device.lock.otherTabs()).length === 0;
  const free = marked.filter(({ staged, fileUri }) => isAlone || !staged || saved.has(fileUri));
  await deleteUnheld(
    book,
    free.map(({ fileUri }) => fileUri),
  );
}

/** The photos on this device whose record is damaged or gone. */
export async function unclaimedPhotos(book: Logbook): Promise<string[]> {
  const claimed = pathsIn([...book.finds.rows, ...book.drafts.rows]);
  // A loose file is on its way out, unless a damaged record may hold it.
  const isLeaving = (path: string) => book.damage.length === 0 && book.looseFiles.get(path);
  return (await book.device.photos.list()).filter(
    (path) => !claimed.has(path) && !isLeaving(path) && photoPath.safeParse(path).success,
  );
}
