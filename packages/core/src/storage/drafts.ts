import { PHOTO_FOLDER } from "../records/fields";
import { pasteProblem } from "../records/findRules";
import { mergeEdit, photosNotIn } from "../records/merge";
import { type Draft, draftId, type Photo } from "../records/schema";
import type { Logbook } from "./Logbook";
import { markLoose, sweepLooseFiles } from "./looseFiles";
import { UserError } from "./UserError";

export type NewPhoto = Pick<Photo, "statueId" | "source" | "width" | "height"> & { uri: string };
export type NewDraft = Omit<Draft, "id" | "tabId" | "updatedAt">;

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

/** Where this tab keeps its draft of a statue. */
export function ownDraftId(book: Logbook, statueId: string): string {
  const { tabId } = book.device.lock;
  const own = book.drafts.rows.find((row) => row.statueId === statueId && row.tabId === tabId);
  if (own) return draftId(own);
  return tabId ? `${statueId}/${tabId}` : statueId;
}

export async function keepDraft(book: Logbook, draft: NewDraft): Promise<void> {
  const problem = pasteProblem(draft.note, draft.opened);
  if (problem) throw new UserError(problem);
  const id = ownDraftId(book, draft.statueId);
  await book.drafts.put({ ...draft, id, tabId: book.device.lock.tabId, updatedAt: book.nowIso() });
}

/** The drafts that no other open tab is working on, newest first. */
export async function resumableDrafts(book: Logbook): Promise<Draft[]> {
  if (book.drafts.rows.length === 0) return [];
  const otherTabs = await book.device.lock.otherTabs();
  return book.drafts.rows
    .filter(({ tabId }) => !tabId || !otherTabs.includes(tabId))
    .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
}

/** Takes a draft over, brought up to date with what a restore or another tab has done to its find. */
export async function resumeDraft(book: Logbook, statueId: string): Promise<Draft | null> {
  const draft =
    book.drafts.get(ownDraftId(book, statueId)) ??
    (await resumableDrafts(book)).find((each) => each.statueId === statueId);
  if (!draft) return null;
  // A full disk must not keep the user's words from them.
  await book.drafts.put({ ...draft, tabId: book.device.lock.tabId }).catch(() => {});
  const saved = book.finds.get(statueId);
  const edit = mergeEdit(draft, draft.opened, saved);
  const added = photosNotIn(edit.photos, saved?.photos);
  const lost = photosNotIn(added, await photosOnDevice(book, added));
  return { ...draft, ...edit, photos: photosNotIn(edit.photos, lost) };
}

/** Leaves the staged photos, one of which the open form may be about to take. */
export const forgetDraft = (book: Logbook, statueId: string): Promise<void> =>
  book.drafts.remove([ownDraftId(book, statueId)]);

/** Also deletes the photos that only the draft held. */
export async function dropDraft(book: Logbook, statueId: string): Promise<void> {
  await forgetDraft(book, statueId);
  await sweepLooseFiles(book, statueId);
}
