import { isTooLongToStore } from "../records/findRules";
import { photosNotIn } from "../records/merge";
import {
  type EarnedBadge,
  type Find,
  MAX_STORED_NOTE_CHARACTERS,
  type Miss,
  type Settings,
  type Star,
} from "../records/schema";
import type { Logbook } from "../storage/Logbook";
import { pathsIn } from "../storage/looseFiles";
import { UserError } from "../storage/UserError";
import { grouped } from "../wording";
import type { Manifest } from "./manifest";
import { mergeDays, mergeNotes } from "./mergeFind";
import type { OpenedExport } from "./openExport";
import { planWalks, type WalksPlan } from "./planWalks";

export interface FindChange {
  /** Undefined for a find that is new to this device. */
  local: Find | undefined;
  incoming: Find;
  merged: Find;
}

/** What a restore would write. A second run finds nothing to do. */
export interface RestorePlan extends WalksPlan {
  finds: FindChange[];
  badges: EarnedBadge[];
  /** Of `badges`, those held here under a later date. */
  redatedBadges: number;
  starred: Star[];
  missed: Miss[];
  /** For a device with no finds of its own yet. */
  preferences: Partial<Settings>;
  /** Paths. */
  photosToCopy: string[];
  /** Those to copy, and those on this device that get their find back. */
  newPhotos: number;
  /** Named by the file's records, but neither in it nor on this device. */
  missingPhotos: number;
}

async function planPhotos(book: Logbook, file: OpenedExport) {
  const held = pathsIn(book.finds.rows);
  const toCopy: string[] = [];
  const missing = new Set<string>();
  for (const path of file.photoPaths) {
    const [here, there] = [await book.device.photos.sizeOf(path), file.sizeOfPhoto(path)];
    // A file that no find holds may be the half-written one of an interrupted restore.
    if (here !== null && (held.has(path) || here === there)) continue;
    if (there === null) missing.add(path);
    else toCopy.push(path);
  }
  return { toCopy, missing };
}

function planFinds(book: Logbook, manifest: Manifest, missing: ReadonlySet<string>): FindChange[] {
  const changes = new Map<string, FindChange>();
  for (const incoming of manifest.finds) {
    const { statueId } = incoming;
    const local = book.finds.get(statueId);
    // A file that was edited by hand may list a statue twice.
    const base = changes.get(statueId)?.merged ?? local;
    const available = incoming.photos.filter(({ fileUri }) => !missing.has(fileUri));
    if (!base) {
      changes.set(statueId, { local, incoming, merged: { ...incoming, photos: available } });
      continue;
    }

    const merged = {
      ...base,
      ...mergeNotes(base, incoming),
      ...mergeDays(base, incoming, manifest.exportedAt),
      photos: [...base.photos, ...photosNotIn(available, base.photos)],
      updatedAt: book.nowIso(),
    };
    const hasNewNote = merged.note !== base.note;
    if (hasNewNote && isTooLongToStore(merged.note)) {
      throw new UserError(
        `The two notes on ${base.statueTitle} come to over ${grouped(MAX_STORED_NOTE_CHARACTERS)} characters. Shorten the one on this device, then restore again.`,
      );
    }
    if (
      hasNewNote ||
      merged.foundAt !== base.foundAt ||
      merged.photos.length > base.photos.length
    ) {
      changes.set(statueId, { local, incoming, merged });
    }
  }
  return [...changes.values()];
}

export async function planRestore(book: Logbook, file: OpenedExport): Promise<RestorePlan> {
  const { manifest } = file;
  const { toCopy, missing } = await planPhotos(book, file);
  const finds = planFinds(book, manifest, missing);
  const gained = finds.map(({ local, merged }) => ({
    photos: photosNotIn(merged.photos, local?.photos),
  }));
  const badges = manifest.badges.filter(({ badgeId, earnedAt }) => {
    const local = book.badges.get(badgeId);
    return !local || earnedAt < local.earnedAt;
  });
  const found = new Set([...book.finds.rows, ...manifest.finds].map(({ statueId }) => statueId));
  return {
    ...planWalks(book, manifest),
    finds,
    badges,
    redatedBadges: badges.filter(({ badgeId }) => book.badges.get(badgeId)).length,
    starred: manifest.starred.filter(({ statueId }) => !book.starred.get(statueId)),
    missed: manifest.missed.filter(
      ({ statueId }) => !found.has(statueId) && !book.missed.get(statueId),
    ),
    preferences: book.finds.rows.length === 0 ? manifest.settings : {},
    photosToCopy: toCopy,
    newPhotos: new Set([...toCopy, ...pathsIn(gained)]).size,
    missingPhotos: missing.size,
  };
}

export const changesNothing = (plan: RestorePlan): boolean =>
  plan.newWalks + plan.redatedWalks + plan.newPhotos === 0 &&
  [plan.finds, plan.badges, plan.starred, plan.missed].every(({ length }) => length === 0);
