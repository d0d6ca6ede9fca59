import type { Statue } from "../catalogue/types";
import { distanceMetres } from "../geo/sphere";
import type { Fix } from "../geo/types";
import { calendarDay, dayProblem, noteProblem, photoLimit } from "../records/findRules";
import { type FindEdit, mergeEdit, noteEditsOf, photosNotIn } from "../records/merge";
import { type Find, MAX_NOTE_EDITS, type Photo } from "../records/schema";
import { dropDraft, photosOnDevice } from "./drafts";
import type { Logbook } from "./Logbook";
import { deleteUnheld, markDropped } from "./looseFiles";
import { UserError } from "./UserError";

export interface FindInput extends FindEdit {
  statueId: string;
  /** A fresh position, if there is one. */
  fix: Fix | null;
  /** The find as it was when the editor opened. */
  opened: Find | null;
}

function problemWith({ foundAt, note, photos, opened }: FindInput, today: string): string | null {
  if (photos.length > photoLimit(opened)) return `Limit of ${photoLimit(opened)} photos`;
  return dayProblem(foundAt, today, opened) ?? noteProblem(note, opened);
}

const metresAway = ({ fix, foundAt }: FindInput, statue: Statue | undefined, today: string) =>
  statue && fix && foundAt === today ? Math.round(distanceMetres(fix, statue)) : null;

/** What lets a restore tell a later version of this find from one that was written apart. */
function historyAfter(book: Logbook, edit: FindEdit, stored: Find | undefined) {
  const earlier = stored ? noteEditsOf(stored) : [];
  const latest = edit.note === (stored?.note ?? "") ? [] : [book.device.newId().slice(-8)];
  const isCorrected = stored && edit.foundAt !== stored.foundAt;
  return {
    noteEdits: [...earlier, ...latest].slice(-MAX_NOTE_EDITS),
    dayCorrectedAt: isCorrected ? book.nowIso() : stored?.dayCorrectedAt,
  };
}

/** The files are in place already, and one write commits the find with them. */
export async function saveFind(book: Logbook, input: FindInput): Promise<void> {
  const { statueId, opened } = input;
  const today = calendarDay(book.device.now());
  const problem = problemWith(input, today);
  if (problem) throw new UserError(problem);

  const stored = book.finds.get(statueId);
  const edit = mergeEdit(input, opened, stored);
  const added = photosNotIn(edit.photos, stored?.photos);
  if ((await photosOnDevice(book, added)).length < added.length) {
    throw new UserError("A photo is no longer on this device. Remove it, then save again.");
  }

  const statue = book.catalogue.statueById.get(statueId);
  const dropped = photosNotIn(stored?.photos ?? [], edit.photos);
  const now = book.nowIso();
  await markDropped(book, dropped);
  await book.finds.put({
    ...edit,
    ...historyAfter(book, edit, stored),
    statueId,
    statueTitle: statue?.title ?? (stored ?? opened)?.statueTitle ?? statueId,
    createdAt: stored?.createdAt ?? now,
    updatedAt: now,
    foundWithinMetres: stored ? stored.foundWithinMetres : metresAway(input, statue, today),
  });
  await tidyUp(book, statueId, dropped);
}

export async function deleteFind(book: Logbook, statueId: string): Promise<void> {
  const dropped = book.finds.get(statueId)?.photos ?? [];
  await markDropped(book, dropped);
  await book.finds.remove([statueId]);
  await tidyUp(book, statueId, dropped);
}

async function tidyUp(book: Logbook, statueId: string, dropped: Photo[]): Promise<void> {
  try {
    await dropDraft(book, statueId);
    await deleteUnheld(
      book,
      dropped.map(({ fileUri }) => fileUri),
    );
  } catch {
    // The change itself is committed, and the next launch sweeps up what is left.
  }
}
