import { joinNotes, noteEditsOf } from "../records/merge";
import { type Find, MAX_NOTE_EDITS } from "../records/schema";

/** Whether `a` has been through every edit of `b`, and more. */
function continues(a: Find, b: Find): boolean {
  const [ours, theirs] = [new Set(noteEditsOf(a)), new Set(noteEditsOf(b))];
  return ours.size > theirs.size && [...theirs].every((edit) => ours.has(edit));
}

/** The later wording of one note, or both notes where they were written apart. */
export function mergeNotes(local: Find, incoming: Find): Pick<Find, "note" | "noteEdits"> {
  const all = new Set([...noteEditsOf(local), ...noteEditsOf(incoming)]);
  const noteEdits = [...all].slice(-MAX_NOTE_EDITS);
  // An emptied note never wins, since a restore is how words erased by accident come back.
  if (local.note && continues(local, incoming)) return { note: local.note, noteEdits };
  if (incoming.note && continues(incoming, local)) return { note: incoming.note, noteEdits };
  return { note: joinNotes(local.note, incoming.note), noteEdits };
}

function takesIncomingDay(local: Find, incoming: Find, exportedAt: string): boolean {
  if (local.foundAt === incoming.foundAt) return false;
  const [correctedHere = "", correctedThere = ""] = [local.dayCorrectedAt, incoming.dayCorrectedAt];
  // Logged on both sides: the statue was first found on the earlier day.
  if (local.createdAt !== incoming.createdAt) {
    return incoming.foundAt < local.foundAt && correctedHere < exportedAt;
  }
  // Logged once, so one side was corrected. Format 1 says only when each was last saved.
  if (correctedHere === correctedThere) return incoming.updatedAt > local.updatedAt;
  return correctedThere > correctedHere;
}

/** The day found, with the fields that describe that first logging. */
export function mergeDays(local: Find, incoming: Find, exportedAt: string) {
  const chosen = takesIncomingDay(local, incoming, exportedAt) ? incoming : local;
  const { foundAt, createdAt, dayCorrectedAt, foundWithinMetres } = chosen;
  return { foundAt, createdAt, dayCorrectedAt, foundWithinMetres };
}
