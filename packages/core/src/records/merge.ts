import type { Find, Photo } from "./schema";

const BETWEEN_NOTES = "\n\n";

const paragraphsOf = (note: string): string[] =>
  note.split(BETWEEN_NOTES).flatMap((paragraph) => paragraph.trim() || []);

const wordsOf = (text: string): string => ` ${text.trim().split(/\s+/).join(" ")} `;

/** By paragraph, because two phones that swap exports join the same notes in opposite orders. */
function paragraphsNotIn(note: string, other: string): string[] {
  const held = wordsOf(other);
  return paragraphsOf(note).filter((paragraph) => !held.includes(wordsOf(paragraph)));
}

/** Keeps the words of both notes, and what they share only once. */
export function joinNotes(first: string, second: string): string {
  const added = paragraphsNotIn(second, first);
  if (added.length === 0) return first;
  return paragraphsNotIn(first, second).length === 0
    ? second
    : [first, ...added].join(BETWEEN_NOTES);
}

/** Format 1 kept no edits, so the times of a find's first and last save stand in for them. */
export const noteEditsOf = ({ noteEdits, createdAt, updatedAt }: Find): string[] =>
  noteEdits ?? (updatedAt === createdAt ? [createdAt] : [createdAt, `${createdAt}/${updatedAt}`]);

export const photosNotIn = (photos: readonly Photo[], others: readonly Photo[] = []): Photo[] =>
  photos.filter(({ fileUri }) => !others.some((other) => other.fileUri === fileUri));

export type FindEdit = Pick<Find, "foundAt" | "note" | "photos">;

/**
 * Applies an edit that began from `opened` to the find as it is `stored` now. The two differ when
 * another browser tab has saved in the meantime, and then both changes are kept.
 */
export function mergeEdit(edit: FindEdit, opened: Find | null, stored: Find | undefined): FindEdit {
  const removedElsewhere = photosNotIn(opened?.photos ?? [], stored?.photos);
  const kept = photosNotIn(edit.photos, removedElsewhere);
  if (!stored) return { foundAt: edit.foundAt, note: edit.note, photos: kept };

  const addedElsewhere = photosNotIn(stored.photos, opened?.photos);
  return {
    foundAt: edit.foundAt === opened?.foundAt ? stored.foundAt : edit.foundAt,
    note: mergeNote(edit.note, opened?.note ?? "", stored.note),
    photos: [...kept, ...photosNotIn(addedElsewhere, kept)],
  };
}

function mergeNote(edited: string, opened: string, stored: string): string {
  if (stored === opened) return edited;
  return edited === opened ? stored : joinNotes(stored, edited);
}
