import { findSchema, MAX_NOTE_CHARACTERS } from "./schema";
import { countOf } from "../wording";

/** Counts code points, so that an accented letter or a simple emoji is one character. */
export const noteLength = (note: string): number => Array.from(note.normalize()).length;

export function noteProblem(note: string): string | null {
  const excess = noteLength(note) - MAX_NOTE_CHARACTERS;
  return excess > 0 ? `The note is ${countOf(excess, "character")} too long.` : null;
}

/** The day on the user's own calendar, as YYYY-MM-DD. */
export const calendarDay = (date: Date): string =>
  new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);

export function dayProblem(day: string, today: string): string | null {
  if (!findSchema.shape.foundAt.safeParse(day).success) return "Choose the day you found it.";
  return day > today ? "The date can't be in the future." : null;
}
