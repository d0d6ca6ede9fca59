import { countOf, grouped } from "../wording";
import {
  type Find,
  findSchema,
  MAX_NOTE_CHARACTERS,
  MAX_PHOTOS_PER_FIND,
  MAX_STORED_NOTE_CHARACTERS,
} from "./schema";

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

/** No character takes over eight code units, so a huge text is refused without being counted. */
const isOver = (note: string, limit: number): boolean =>
  note.length > limit && (note.length > 8 * limit || noteLength(note) > limit);

export const isTooLongToStore = (note: string): boolean => isOver(note, MAX_STORED_NOTE_CHARACTERS);

/** Why a text can't even be held in the form, to be shortened there. */
export function pasteProblem(note: string, opened: Find | null): string | null {
  const limit = Math.max(MAX_STORED_NOTE_CHARACTERS, noteLimit(opened));
  if (!isOver(note, limit)) return null;
  return `That text was not added: it takes the note past ${grouped(limit)} characters.`;
}

/** The day on the user's own calendar, as YYYY-MM-DD. */
export const calendarDay = (date: Date): string =>
  new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);

/** Years before any statue in the catalogue. A browser reads a typed "24" as the year 0024. */
const EARLIEST_DAY = "2000-01-01";

/** A day that is saved already passes: a flight westward can put it in the future. */
export function dayProblem(day: string, today: string, opened: Find | null = null): string | null {
  if (day === opened?.foundAt) return null;
  if (today < EARLIEST_DAY)
    return `This device's clock says ${today.slice(0, 4)}. Set its date first.`;
  if (!findSchema.shape.foundAt.safeParse(day).success) return "Choose the day you found it.";
  if (day < EARLIEST_DAY) return "The date is too long ago. Check the year.";
  return day > today ? "The date can't be in the future." : null;
}

type Dated = Pick<Find, "foundAt" | "createdAt">;

/** By the day found; within a day, the find logged last comes first. Editing does not move it. */
export function newestFirst(a: Dated, b: Dated): number {
  const [first, second] = [a.foundAt + a.createdAt, b.foundAt + b.createdAt];
  return Number(first < second) - Number(first > second);
}
