import type { Badge } from "../catalogue/types";
import type { EarnedByBadge, ProgressByWalk, WalkProgress } from "../records/schema";
import { ONE_OUTING_MINUTES } from "./state";

/** From Start to the first completion or the outing's end. Null where that says nothing. */
export function minutesTaken({ startedAt, completedAt, endedAt }: WalkProgress): number | null {
  const end = completedAt ?? endedAt;
  if (!startedAt || !end) return null;
  const minutes = Math.round((Date.parse(end) - Date.parse(startedAt)) / 60_000);
  return minutes >= 1 && minutes <= ONE_OUTING_MINUTES ? minutes : null;
}

/** The walk badges earned from this walk's completion until the next walk's. */
export function badgesWonBy(
  { completedAt }: WalkProgress,
  walks: ProgressByWalk,
  badges: readonly Badge[],
  earned: EarnedByBadge,
): Badge[] {
  if (!completedAt) return [];
  const later = Object.values(walks).flatMap((other) =>
    other.completedAt && other.completedAt > completedAt ? other.completedAt : [],
  );
  return badges.filter(({ id, kind }) => {
    const earnedAt = earned[id]?.earnedAt ?? "";
    return kind === "WALKS" && earnedAt >= completedAt && later.every((next) => earnedAt < next);
  });
}
