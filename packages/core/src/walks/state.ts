import type { WalkOutline } from "../catalogue/walk";
import type { FindsByStatue, ProgressByWalk, WalkProgress } from "../records/schema";
import { isAvailable, requiredStopIds, standingOf, type StatusById } from "./stops";

/** True from the first completion on, also while the walk is being followed again. */
export const wasCompleted = (progress: WalkProgress | undefined): boolean =>
  progress?.completedAt != null;

/** False for a walk that was left unfinished: its record says no more than having none. */
export const wasBegun = ({ state }: WalkProgress): boolean => state !== "NOT_STARTED";

export const activeProgress = (walks: ProgressByWalk): WalkProgress | undefined =>
  Object.values(walks).find(({ state }) => state === "ACTIVE");

/** Both sides of "2/7 walks". Hidden walks count in neither. */
export function countWalks(
  walks: ProgressByWalk,
  outlines: readonly WalkOutline[],
  statues: StatusById,
): { completed: number; available: number } {
  const available = outlines.filter((walk) => isAvailable(walk, statues));
  const completed = available.filter(({ id }) => wasCompleted(walks[id]));
  return { completed: completed.length, available: available.length };
}

function atRest(progress: WalkProgress): WalkProgress {
  if (progress.state !== "ACTIVE") return progress;
  return wasCompleted(progress)
    ? { ...progress, state: "COMPLETED", skippedStopIds: [] }
    : { ...progress, state: "NOT_STARTED", startedAt: null, skippedStopIds: [] };
}

/** Leaves the active walk. One that was ever completed stays so. */
export const stopWalk = (walks: ProgressByWalk): ProgressByWalk =>
  Object.fromEntries(Object.entries(walks).map(([id, progress]) => [id, atRest(progress)]));

export function startWalk(walks: ProgressByWalk, walkId: string, now: string): ProgressByWalk {
  if (walks[walkId]?.state === "ACTIVE") return walks;
  const completedAt = walks[walkId]?.completedAt ?? null;
  return {
    ...stopWalk(walks),
    [walkId]: {
      walkId,
      state: "ACTIVE",
      startedAt: now,
      completedAt,
      skippedStopIds: [],
      firstStartedAt: null,
      endedAt: null,
      startedAllFound: null,
      order: null,
      bookmark: null,
    },
  };
}

/** Makes a stop the next one, by skipping for now the waiting stops before it. */
export function headForStop(
  walks: ProgressByWalk,
  walk: WalkOutline,
  stopId: string,
  finds: FindsByStatue,
  statues: StatusById,
): ProgressByWalk {
  const progress = walks[walk.id];
  const { waitingIds } = standingOf(walk, progress, finds, statues);
  if (progress?.state !== "ACTIVE" || !waitingIds.includes(stopId)) return walks;
  const skippedStopIds = waitingIds.slice(0, waitingIds.indexOf(stopId));
  return { ...walks, [walk.id]: { ...progress, skippedStopIds } };
}

/** Completes an active walk whose stops are all found, and changes nothing otherwise. */
export function finishWalk(
  walks: ProgressByWalk,
  walk: WalkOutline,
  finds: FindsByStatue,
  statues: StatusById,
  now: string,
): ProgressByWalk {
  const progress = walks[walk.id];
  if (progress?.state !== "ACTIVE") return walks;
  if (!standingOf(walk, progress, finds, statues).allFound) return walks;
  return { ...walks, [walk.id]: atRest({ ...progress, completedAt: progress.completedAt ?? now }) };
}

/**
 * Completes the active walk once its last stop has been found on the way. A walk whose stops were
 * all found before it began waits for Finish. Returns `walks` itself when nothing changes.
 */
export function settleWalks(
  walks: ProgressByWalk,
  finds: FindsByStatue,
  outlines: readonly WalkOutline[],
  statues: StatusById,
  now: string,
): ProgressByWalk {
  const progress = activeProgress(walks);
  const walk = outlines.find(({ id }) => id === progress?.walkId);
  if (!walk) return walks;
  const startedAt = Date.parse(progress?.startedAt ?? now);
  const foundOnTheWay = requiredStopIds(walk, statues).some((id) => {
    const find = finds[id];
    return find !== undefined && Date.parse(find.createdAt) >= startedAt;
  });
  return foundOnTheWay ? finishWalk(walks, walk, finds, statues, now) : walks;
}
