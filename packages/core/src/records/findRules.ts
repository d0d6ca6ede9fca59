import { countOf } from "../wording";
import { type Find, findSchema, MAX_NOTE_CHARACTERS, MAX_PHOTOS_PER_FIND } from "./schema";

/** Counts code points, so that an accented letter or a simple emoji is one character. */
export const noteLength = (note: string): number => Array.from(note.normalize()).length;

// A merge keeps every word and photo, so a find can be over the usual limits. What it holds when the
// editor opens is then its limit: it can be changed freely, and cannot grow.

export const noteLimit = (opened: Find | null): number =>
  Math.max(MAX_NOTE_CHARACTERS, noteLength(opened?.note ?? ""));

export const photoLimit = (opened: Find | null): number =>
  Math.max(MAX_PHOTOS_PER_FIND, opened?.photos.length ?? 0);

export const isOverUsualLimits = (find: Find): boolean =>
  noteLimit(find) > MAX_NOTE_CHARACTERS || photoLimit(find) > MAX_PHOTOS_PER_FIND;

export function noteProblem(note: string, opened: Find | null = null): string | null {
  const excess = noteLength(note) - noteLimit(opened);
  return excess > 0 ? `The note is ${countOf(excess, "character")} too long.` : null;
}

/** The day on the user's own calendar, as YYYY-MM-DD. */
export const calendarDay = (date: Date): string =>
  new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);

/** Years before any statue in the catalogue. A browser reads a typed "24" as the year 0024. */
const EARLIEST_DAY = "2000-01-01";

/** A day that is saved already passes: a flight westward can put it in the future. */
export function dayProblem(day: string, today: string, opened: Find | null = null): string | null {
  if (day === opened?.foundAt) return null;
  if (!findSchema.shape.foundAt.safeParse(day).success) return "Choose the day you found it.";
  if (day < EARLIEST_DAY) return "The date is too long ago. Check the year.";
  return day > today ? "The date can't be in the future." : null;
}
