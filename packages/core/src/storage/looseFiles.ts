import type { Photo } from "../records/schema";
import type { Logbook } from "./Logbook";

export const pathsIn = (holders: readonly { photos: readonly Photo[] }[]): Set<string> =>
  new Set(holders.flatMap(({ photos }) => photos.map(({ fileUri }) => fileUri)));

/** Call it before a file is written or a record lets go of it, so that a crash leaks nothing. */
export const markLoose = (book: Logbook, { fileUri, statueId }: Photo, staged = false) =>
  book.looseFiles.put({ fileUri, statueId, staged });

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
    book.damage.some(({ key }) => key === book.finds.keyOf(id) || key === book.drafts.keyOf(id));
  const marked = book.looseFiles.rows.filter(
    (file) => (statueId ?? file.statueId) === file.statueId && !isInDoubt(file.statueId),
  );
  if (marked.length === 0) return;
  const saved = pathsIn(book.finds.rows);
  const isAlone = await book.device.lock.isAlone();
  const free = marked.filter(({ staged, fileUri }) => isAlone || !staged || saved.has(fileUri));
  await deleteUnheld(
    book,
    free.map(({ fileUri }) => fileUri),
  );
}
