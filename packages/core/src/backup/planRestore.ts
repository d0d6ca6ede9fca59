import { joinNotes, photosNotIn } from "../records/merge";
import type { EarnedBadge, Find, Photo, Settings, WalkProgress } from "../records/schema";
import { photosOnDevice } from "../storage/drafts";
import type { Logbook } from "../storage/Logbook";
import { activeProgress, stopWalk, wasBegun, wasCompleted } from "../walks/state";
import type { Manifest } from "./manifest";
import type { OpenedExport } from "./openExport";

/** What a restore would write. It only ever adds, so a second run finds nothing to do. */
export interface RestorePlan {
  finds: Find[];
  walks: WalkProgress[];
  badges: EarnedBadge[];
  /** For a device with no finds of its own yet. */
  preferences: Partial<Settings>;
  photosToCopy: Photo[];
  newFinds: number;
  /** Finds on this device whose note gains words from the file. */
  addedNotes: number;
  /** Named by the file's records, but neither in it nor on this device. */
  missingPhotos: number;
}

function planWalks(book: Logbook, incoming: readonly WalkProgress[]): WalkProgress[] {
  let mayBeActive = !activeProgress(book.walks.byId);
  return incoming.flatMap((walk) => {
    const local = book.walks.get(walk.walkId);
    if (local) {
      if (wasCompleted(local) || !wasCompleted(walk)) return [];
      const state = local.state === "ACTIVE" ? "ACTIVE" : "COMPLETED";
      const startedAt = local.startedAt ?? walk.startedAt;
      return { ...local, state, startedAt, completedAt: walk.completedAt };
    }
    if (walk.state !== "ACTIVE" || !mayBeActive) return Object.values(stopWalk({ walk }));
    mayBeActive = false;
    return walk;
  });
}

function planPreferences(book: Logbook, { settings }: Manifest): Partial<Settings> {
  const { onboardingDone, downloadedRegions, catalogVersion, ...preferences } = settings;
  const mapCamera = preferences.mapCamera ?? book.records.settings.mapCamera;
  return book.finds.rows.length === 0 ? { ...preferences, mapCamera } : {};
}

export async function planRestore(book: Logbook, file: OpenedExport): Promise<RestorePlan> {
  const { manifest } = file;
  const changed = new Map<string, Find>();
  const photosToCopy: Photo[] = [];
  const counts = { newFinds: 0, addedNotes: 0, missingPhotos: 0 };

  for (const incoming of manifest.finds) {
    const local = changed.get(incoming.statueId) ?? book.finds.get(incoming.statueId);
    // A file that no find holds may be the half-written one of an interrupted restore.
    const held = photosNotIn(incoming.photos, photosNotIn(incoming.photos, local?.photos));
    const wanted = photosNotIn(incoming.photos, await photosOnDevice(book, held));
    const available = wanted.filter(({ fileUri }) => file.hasPhoto(fileUri));
    counts.missingPhotos += wanted.length - available.length;
    photosToCopy.push(...available);

    const added = photosNotIn(available, local?.photos);
    const note = joinNotes(local?.note ?? "", incoming.note);
    if (!local) {
      counts.newFinds++;
      changed.set(incoming.statueId, { ...incoming, photos: added });
    } else if (added.length > 0 || note !== local.note) {
      if (note !== local.note) counts.addedNotes++;
      const photos = [...local.photos, ...added];
      changed.set(incoming.statueId, { ...local, note, photos, updatedAt: book.nowIso() });
    }
  }

  return {
    finds: [...changed.values()],
    walks: planWalks(book, manifest.walks),
    badges: manifest.badges.filter(({ badgeId }) => !book.badges.get(badgeId)),
    preferences: planPreferences(book, manifest),
    photosToCopy,
    ...counts,
  };
}

export const changesNothing = ({ finds, walks, badges, photosToCopy }: RestorePlan): boolean =>
  finds.length + walks.filter(wasBegun).length + badges.length + photosToCopy.length === 0;
