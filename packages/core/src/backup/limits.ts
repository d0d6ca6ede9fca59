import { isTooLongToStore } from "../records/findRules";
import { MAX_STORED_NOTE_CHARACTERS } from "../records/schema";
import { UserError } from "../storage/UserError";
import { formatBytes, grouped } from "../wording";
import type { Manifest } from "./manifest";

/** Well above a full catalogue with ten photos each. */
export const LIMITS = {
  /** Inside what a ZIP without 64-bit extensions can address. */
  archiveBytes: 4e9,
  /** A Mac adds an entry beside each file when it zips. */
  entries: 50_000,
  manifestBytes: 20e6,
  /** Of each kind. */
  records: 2_000,
  /** As JSON. Android can't read back a value of much over a million. */
  recordCharacters: 400_000,
  photos: 20_000,
  photoBytes: 20e6,
} as const;

export function checkArchiveSize(bytes: number): void {
  if (bytes <= LIMITS.archiveBytes) return;
  throw new UserError(`This file is over the limit of ${formatBytes(LIMITS.archiveBytes)}.`);
}

/** Export and restore share it, so that the app never writes a file that it would refuse. */
export function checkLimits(manifest: Manifest, size: { photos: number; bytes: number }): void {
  const refuse = (limit: string) => new UserError(`An export can hold at most ${limit}.`);
  const { finds, walks, badges, starred, missed, madeWalks, settings } = manifest;
  const wordy = finds.find(({ note }) => isTooLongToStore(note));
  if (wordy) {
    const limit = `${grouped(MAX_STORED_NOTE_CHARACTERS)} characters in a note`;
    throw refuse(`${limit}. Shorten the note on ${wordy.statueTitle.slice(0, 100)}`);
  }
  const kinds = {
    finds,
    walks,
    badges,
    "starred statues": starred,
    "statues not found": missed,
    "made walks": madeWalks,
    settings: [settings],
  };
  for (const [kind, records] of Object.entries(kinds)) {
    if (records.length > LIMITS.records) throw refuse(`${LIMITS.records} ${kind}`);
    if (records.some((record) => JSON.stringify(record).length > LIMITS.recordCharacters)) {
      throw refuse(`${grouped(LIMITS.recordCharacters)} characters in each of its ${kind}`);
    }
  }
  if (size.photos > LIMITS.photos) throw refuse(`${LIMITS.photos} photos`);
  if (size.bytes > LIMITS.archiveBytes) throw refuse(formatBytes(LIMITS.archiveBytes));
}
