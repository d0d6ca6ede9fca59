import type { Walk, WalkStop } from "../catalogue/walk";
import { distanceMetres } from "../geo/sphere";
import type { Point } from "../geo/types";
import type { FindsByStatue, WalkProgress } from "../records/schema";
import { minutesFor } from "../walks/pace";
import type { Standing } from "../walks/stops";
import { ARRIVAL_METRES } from "./arrival";
import { type Guidance, hasLeftStop, JUST_PASSED_METRES } from "./guidance";

/** Another stop is worth joining at when it is this near, and twice as near as the next one. */
const JOIN_WITHIN_METRES = 1000;

const waitingStops = (walk: Walk, { waitingIds }: Standing): WalkStop[] =>
  walk.stops.filter(({ statueId }) => waitingIds.includes(statueId));

/** The waiting stops in the order that guidance will take them: onward, then the skipped ones. */
function stopsToCome(walk: Walk, standing: Standing): WalkStop[] {
  const waiting = waitingStops(walk, standing);
  const next = standing.waitingIds.indexOf(standing.nextStopId ?? "");
  return [...waiting.slice(next), ...(standing.allFound ? [] : waiting.slice(0, next))];
}

export function leftToWalk(walk: Walk, standing: Standing, fromMetres: number) {
  const stops = stopsToCome(walk, standing);
  const metres = stops.reduce(
    (sum, stop, index) =>
      sum + Math.abs(stop.atMetres - (stops[index - 1]?.atMetres ?? fromMetres)),
    0,
  );
  return { stops: stops.length, metres, minutes: minutesFor(metres, stops.length) };
}

/**
 * Where along the route the walker probably is as a new stop becomes the next one: where they were
 * after a skip, else at the stop they last found, else at the start of the stop's own leg.
 */
export function likelyPlace(
  walk: Walk,
  standing: Standing,
  { startedAt }: WalkProgress,
  finds: FindsByStatue,
  earlier?: Guidance,
): number {
  const { waitingIds, nextStopId, allFound } = standing;
  const waitingBefore = waitingIds.at(waitingIds.indexOf(nextStopId ?? "") - 1);
  if (earlier && !allFound && earlier.course.statue.id === waitingBefore) return earlier.atMetres;

  const next = walk.stops.findIndex(({ statueId }) => statueId === nextStopId);
  const foundAt = ({ statueId }: WalkStop) => finds[statueId]?.createdAt ?? "";
  const latest = walk.stops.reduce((a, b) => (foundAt(b) >= foundAt(a) ? b : a));
  const passedOver = walk.stops
    .slice(walk.stops.indexOf(latest) + 1, next)
    .some(({ statueId }) => waitingIds.includes(statueId));
  const foundOnTheWay = startedAt !== null && foundAt(latest) >= startedAt;
  return (foundOnTheWay && !passedOver ? latest : walk.stops[next - 1])?.atMetres ?? 0;
}

/** With nothing left to find, no find moves a walk on. This is the stop that it goes to by itself. */
export function onwardStopId(walk: Walk, standing: Standing, guidance: Guidance): string | null {
  if (!standing.allFound || !hasLeftStop(guidance)) return null;
  const waiting = waitingStops(walk, standing);
  const later = waiting.slice(standing.waitingIds.indexOf(guidance.course.statue.id) + 1);
  const ahead = later.find((stop) => stop.atMetres >= guidance.atMetres - ARRIVAL_METRES);
  return (ahead ?? later.at(-1))?.statueId ?? null;
}

/** A stop that suits the walker's place better than the next one, to offer and never to impose. */
export function handierStopId(
  walk: Walk,
  standing: Standing,
  statues: ReadonlyMap<string, Point>,
  { course, following, fix, atMetres }: Guidance,
): string | null {
  if (!fix || following.arrived) return null;
  const others = waitingStops(walk, standing).filter((stop) => stop.statueId !== course.statue.id);
  if (following.onRoute) {
    if (atMetres <= course.goalMetres) return null;
    const from = Math.max(course.goalMetres, atMetres - JUST_PASSED_METRES);
    return others.find((stop) => stop.atMetres >= from)?.statueId ?? null;
  }
  let nearestId: string | null = null;
  let nearest = Math.min(JOIN_WITHIN_METRES, distanceMetres(fix, course.statue) / 2);
  for (const { statueId } of others) {
    const statue = statues.get(statueId);
    const away = statue ? distanceMetres(fix, statue) : Infinity;
    if (away < nearest) [nearestId, nearest] = [statueId, away];
  }
  return nearestId;
}
