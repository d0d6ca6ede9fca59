import { isInPlace } from "../catalogue/statue";
import type { Statue } from "../catalogue/types";
import type { WalkOutline } from "../catalogue/walk";
import type { Records } from "../records/schema";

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

export type WalkRecords = Pick<Records, "walks" | "finds" | "missed">;

/** How far the user has got with a walk. */
export interface WalkStatus {
  found: number;
  required: number;
  allFound: boolean;
  /** With nothing to find, the walk leads past every stop. */
  isRevisit: boolean;
  /** The stops still to be led to, in order. */
  aheadIds: string[];
  /** Skipped and still not found, so they are offered again at the end. */
  skippedIds: string[];
  /** Null unless the walk is active. */
  nextStopId: string | null;
}

export function walkStatus(
  walk: WalkOutline,
  { walks, finds, missed }: WalkRecords,
  statues: StatusById,
): WalkStatus {
  const progress = walks[walk.id];
  const required = requiredStopIds(walk, statues);
  const unfound = required.filter((id) => !finds[id]);
  const allFound = required.length > 0 && unfound.length === 0;
  const isRevisit = allFound && progress?.startedAllFound !== false;

  const wanted = isRevisit ? required : unfound.filter((id) => !missed[id]);
  const isSkipped = (id: string) => progress?.skippedStopIds.includes(id);
  const order = progress?.order ?? [];
  // A stop that is wanted again, as after an Undo, comes next.
  const aheadIds = [...wanted]
    .sort((a, b) => order.indexOf(a) - order.indexOf(b))
    .filter((id) => !isSkipped(id));
  return {
    found: required.length - unfound.length,
    required: required.length,
    allFound,
    isRevisit,
    aheadIds,
    skippedIds: isRevisit ? [] : wanted.filter(isSkipped),
    nextStopId: progress?.state === "ACTIVE" ? (aheadIds[0] ?? null) : null,
  };
}

export type StopState = "next" | "gone" | "found" | "missed" | "skipped" | "waiting";

export function stopStateOf(
  statue: Pick<Statue, "id" | "status">,
  { nextStopId, skippedIds }: WalkStatus,
  { finds, missed }: Omit<WalkRecords, "walks">,
): StopState {
  if (statue.id === nextStopId) return "next";
  if (!isInPlace(statue)) return "gone";
  if (finds[statue.id]) return "found";
  if (missed[statue.id]) return "missed";
  return skippedIds.includes(statue.id) ? "skipped" : "waiting";
}
