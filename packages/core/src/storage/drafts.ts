import { PHOTO_FOLDER } from "../records/fields";
import { mergeEdit } from "../records/merge";
import type { Draft, Photo } from "../records/schema";
import type { Logbook } from "./Logbook";
import { markLoose, sweepLooseFiles } from "./looseFiles";

export type NewPhoto = Pick<Photo, "statueId" | "source" | "width" | "height"> & { uri: string };

/** Moves a temporary JPEG into app storage, where it stays loose until a find holds it. */
export async function stagePhoto(book: Logbook, { uri, ...details }: NewPhoto): Promise<Photo> {
  const id = book.device.newId();
  const photo = { ...details, id, fileUri: `${PHOTO_FOLDER}/${id}.jpg`, addedAt: book.nowIso() };
  await markLoose(book, photo, true);
  await book.device.photos.adopt(photo.fileUri, uri);
  return photo;
}

export async function photosOnDevice(book: Logbook, photos: readonly Photo[]): Promise<Photo[]> {
  const sizes = await Promise.all(photos.map(({ fileUri }) => book.device.photos.sizeOf(fileUri)));
  return photos.filter((_, index) => sizes[index] !== null);
}

/** The draft, brought up to date with what a restore or another tab has done to its find since. */
export async function resumeDraft(book: Logbook, statueId: string): Promise<Draft | null> {
  const draft = book.drafts.get(statueId);
  if (!draft) return null;
  const edit = mergeEdit(draft, draft.opened, book.finds.get(statueId));
  return { ...draft, ...edit, photos: await photosOnDevice(book, edit.photos) };
}

export const newestDraft = (book: Logbook): Draft | null =>
  book.drafts.rows.sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))[0] ?? null;

/** Also deletes the photos that only the draft held. */
export async function dropDraft(book: Logbook, statueId: string): Promise<void> {
  await book.drafts.remove([statueId]);
  await sweepLooseFiles(book, statueId);
}
