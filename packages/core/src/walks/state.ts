import type { WalkOutline } from "../catalogue/walk";
import type { ProgressByWalk, Records, WalkProgress } from "../records/schema";
import { isAvailable, type StatusById, type WalkRecords, walkStatus } from "./stops";

/** Longer than this, and the walk was spread over days rather than walked. */
export const ONE_OUTING_MINUTES = 12 * 60;

/** True from the first completion on, also while the walk is being followed again. */
export const wasCompleted = (progress: WalkProgress | undefined): boolean =>
  progress?.completedAt != null;

export const activeProgress = (walks: ProgressByWalk): WalkProgress | undefined =>
  Object.values(walks).find(({ state }) => state === "ACTIVE");

/** The walk under way, themed or made. */
export function activeWalk(
  { walks, madeWalks }: Pick<Records, "walks" | "madeWalks">,
  outlines: readonly WalkOutline[],
): WalkOutline | undefined {
  const walkId = activeProgress(walks)?.walkId ?? "";
  return outlines.find(({ id }) => id === walkId) ?? madeWalks[walkId];
}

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

/** What only an outing under way has a use for. */
const NO_OUTING = {
  skippedStopIds: [],
  firstStartedAt: null,
  endedAt: null,
  startedAllFound: null,
  order: null,
  bookmark: null,
} satisfies Partial<WalkProgress>;

function atRest(progress: WalkProgress): WalkProgress {
  if (progress.state !== "ACTIVE") return progress;
  const startedAt = progress.firstStartedAt ?? progress.startedAt;
  return wasCompleted(progress)
    ? { ...progress, ...NO_OUTING, state: "COMPLETED", startedAt }
    : { ...progress, ...NO_OUTING, state: "NOT_STARTED", startedAt: null };
}

/** Leaves the active walk. One that was ever completed stays so, with its first result. */
export const stopWalk = (walks: ProgressByWalk): ProgressByWalk =>
  Object.fromEntries(Object.entries(walks).map(([id, progress]) => [id, atRest(progress)]));

export function startWalk(
  walks: ProgressByWalk,
  walkId: string,
  now: string,
  startedAllFound = false,
): ProgressByWalk {
  const before = walks[walkId];
  if (before?.state === "ACTIVE") return walks;
  const started: WalkProgress = {
    ...NO_OUTING,
    walkId,
    state: "ACTIVE",
    startedAt: now,
    completedAt: before?.completedAt ?? null,
    firstStartedAt: before?.completedAt ? before.startedAt : null,
    startedAllFound,
  };
  return { ...stopWalk(walks), [walkId]: started };
}

export const skipStops = (progress: WalkProgress, stopIds: string[]): WalkProgress => ({
  ...progress,
  skippedStopIds: [...new Set([...progress.skippedStopIds, ...stopIds])],
});

/** Takes the stops in this order, skipped ones among them included. */
export const orderStops = (progress: WalkProgress, order: string[]): WalkProgress => ({
  ...progress,
  order,
  skippedStopIds: progress.skippedStopIds.filter((id) => !order.includes(id)),
});

/** Ends the outing with its summary. Only with every stop found does that complete the walk. */
export function finishWalk(
  walk: WalkOutline,
  records: WalkRecords,
  statues: StatusById,
  now: string,
): ProgressByWalk {
  const progress = records.walks[walk.id];
  const { allFound, aheadIds } = walkStatus(walk, records, statues);
  if (progress?.state !== "ACTIVE" || (!allFound && aheadIds.length > 0)) return records.walks;
  const finished = allFound
    ? atRest({ ...progress, completedAt: progress.completedAt ?? now })
    : {
        ...atRest(progress),
        startedAt: progress.firstStartedAt ?? progress.startedAt,
        endedAt: now,
      };
  return { ...records.walks, [walk.id]: finished };
}

/** Format 1 did not record it, so there the finds' times decide. */
const beganAllFound = (progress: WalkProgress, walk: WalkOutline, { finds }: WalkRecords) =>
  progress.startedAllFound ??
  !walk.stopIds.some(
    (id) => Date.parse(finds[id]?.createdAt ?? "") >= Date.parse(progress.startedAt ?? ""),
  );

/** A stop that turns up after all, on the same outing, still completes the walk. */
function completeEnded(
  records: WalkRecords,
  all: readonly WalkOutline[],
  statues: StatusById,
  now: string,
): ProgressByWalk {
  return all.reduce((walks, walk) => {
    const progress = walks[walk.id];
    if (progress?.state !== "NOT_STARTED" || !progress.endedAt) return walks;
    const isSameOuting =
      Math.abs(Date.parse(now) - Date.parse(progress.endedAt)) <= ONE_OUTING_MINUTES * 60_000;
    if (!isSameOuting || !walkStatus(walk, records, statues).allFound) return walks;
    return {
      ...walks,
      [walk.id]: { ...progress, state: "COMPLETED", completedAt: now, endedAt: null },
    };
  }, records.walks);
}

/**
 * Finishes the active walk once its last stop has been found or given up. It waits for "Finish"
 * if it began with nothing to find, has skipped stops to offer, or still leads back to its start.
 * Returns `before.walks` itself when nothing changes.
 */
export function settleWalks(
  before: WalkRecords & Pick<Records, "madeWalks">,
  outlines: readonly WalkOutline[],
  statues: StatusById,
  now: string,
): ProgressByWalk {
  const { madeWalks } = before;
  const walks = completeEnded(before, [...outlines, ...Object.values(madeWalks)], statues, now);
  const records = { ...before, walks };
  const walk = activeWalk(records, outlines);
  const progress = walk && walks[walk.id];
  if (!progress || !isAvailable(walk, statues)) return walks;

  const { allFound, aheadIds, skippedIds } = walkStatus(walk, records, statues);
  // A find was deleted on the way, so there is something to find after all.
  if (progress.startedAllFound && !allFound)
    return { ...walks, [walk.id]: { ...progress, startedAllFound: false } };
  const isOver = allFound
    ? !beganAllFound(progress, walk, records)
    : aheadIds.length + skippedIds.length === 0;
  const leadsBack = madeWalks[walk.id]?.choices.back;
  return isOver && !leadsBack ? finishWalk(walk, records, statues, now) : walks;
}
