import { isInPlace } from "../catalogue/statue";
import type { Statue } from "../catalogue/types";
import type { WalkOutline } from "../catalogue/walk";
import type { FindsByStatue, WalkProgress } from "../records/schema";

export type StatusById = ReadonlyMap<string, Pick<Statue, "status">>;

/** Removed and stolen stops stay on the list, but a walk does not ask for them. */
export const requiredStopIds = (walk: WalkOutline, statues: StatusById): string[] =>
  walk.stopIds.filter((id) => {
    const statue = statues.get(id);
    return statue !== undefined && isInPlace(statue);
  });

/** A walk with nothing left to find is hidden. */
export const isAvailable = (walk: WalkOutline, statues: StatusById): boolean =>
  requiredStopIds(walk, statues).length > 0;

/** How far the user has got with a walk. */
export interface Standing {
  found: number;
  required: number;
  allFound: boolean;
  /** The stops to guide to, in order: those with no find, or all of them on a second visit. */
  waitingIds: string[];
  /** Null unless the walk is active. */
  nextStopId: string | null;
}

export function standingOf(
  walk: WalkOutline,
  progress: WalkProgress | undefined,
  finds: FindsByStatue,
  statues: StatusById,
): Standing {
  const required = requiredStopIds(walk, statues);
  const missing = required.filter((id) => !finds[id]);
  const allFound = required.length > 0 && missing.length === 0;
  const waitingIds = allFound ? required : missing;
  const next = waitingIds.find((id) => !progress?.skippedStopIds.includes(id)) ?? waitingIds[0];
  return {
    found: required.length - missing.length,
    required: required.length,
    allFound,
    waitingIds,
    nextStopId: progress?.state === "ACTIVE" ? (next ?? null) : null,
  };
}

/** Where skipping leads: the next waiting stop, then round to the skipped ones. */
export function stopAfterNext({ waitingIds, nextStopId, allFound }: Standing): string | null {
  if (nextStopId === null || waitingIds.length < 2) return null;
  const later = waitingIds[waitingIds.indexOf(nextStopId) + 1];
  return later ?? (allFound ? null : (waitingIds[0] ?? null));
}

export type StopState = "next" | "gone" | "found" | "skipped" | "waiting";

export function stopStateOf(
  statue: Pick<Statue, "id" | "status">,
  { waitingIds, nextStopId }: Standing,
  finds: FindsByStatue,
): StopState {
  if (statue.id === nextStopId) return "next";
  if (!isInPlace(statue)) return "gone";
  if (finds[statue.id]) return "found";
  return waitingIds.indexOf(statue.id) < waitingIds.indexOf(nextStopId ?? "")
    ? "skipped"
    : "waiting";
}
