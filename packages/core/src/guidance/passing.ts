import { distanceMetres } from "../geo/sphere";
import type { Fix, Point } from "../geo/types";
import type { Leg } from "../routing/leg";
import { isSearching } from "./arrival";
import { OFF_ROUTE_METRES } from "./follow";
import type { Guidance } from "./guidance";
import { type Itinerary, onwardLegs, totalMetres } from "./itinerary";
import { type Move, secondsBetween } from "./signal";
import { bearingAlong, type Mark, nearestMark, trackOf } from "./track";

/** A fix this near to one leg, and twice as far from another, is on the first. */
const ON_LEG_METRES = 20;
/** Nearer to the stop than this, the walker may still be looking at it. */
const BEYOND_METRES = 40;
/** A move this long, towards the stop or away from it, is no drift. */
const PLAIN_MOVE_METRES = 50;
const BRISK_METRES_PER_SECOND = 2;
/** How far someone may have got from the stop while the phone was finding its first fix. */
const HEAD_START_METRES = 150;

/** On a revisit no find says that a stop is done, so guidance gathers signs of it. */
export interface Passing {
  /** The stops that the walker has been near. */
  nearedIds: string[];
  /** The stops that they had time to walk to during a gap, and where on the leg they turned up. */
  gap: { stopIds: string[]; endedAtMetres: number } | null;
  /** The time of the last fix, which may be from before a restart. */
  seenAt: number | null;
  /** The stops that are now behind them. */
  passedIds: string[];
}

export const NOTHING_PASSED: Passing = { nearedIds: [], gap: null, seenAt: null, passedIds: [] };

const markOn = (leg: Leg | null | undefined, point: Point, metres: number): Mark | undefined =>
  leg ? nearestMark(trackOf(leg), point, metres) : undefined;

/** Whether a fix lies on the way on from the next stop, and clear of the leg that leads to it. */
function hasWalkedOn(itinerary: Itinerary, leg: Leg | null, fix: Point): boolean {
  const mark = markOn(onwardLegs(itinerary)[0], fix, ON_LEG_METRES);
  return !!mark && mark.atMetres >= BEYOND_METRES && !markOn(leg, fix, 2 * ON_LEG_METRES);
}

/** The stops before the first onward leg that a fix lies on. None if it lies on no such leg. */
function stopsBehind(itinerary: Itinerary, fix: Point): string[] {
  const index = onwardLegs(itinerary).findIndex((leg) => markOn(leg, fix, OFF_ROUTE_METRES));
  return itinerary.destinations.slice(0, index + 1).map(({ id }) => id);
}

/** A stop is passed only if the walker may have been to it, and is now on the way on from it. */
function passedStops(before: Guidance, now: Guidance, move: Move): string[] {
  const { itinerary, destination, leg, atMetres, arrived, passing } = now;
  const walksOn = () => move.witnesses.every((fix) => hasWalkedOn(itinerary, leg, fix));
  if (arrived) {
    const hasLeft = !move.witnesses.some((fix) => isSearching(destination, fix));
    return hasLeft || walksOn() ? [destination.id] : [];
  }
  const mayHaveBeenTo = (id: string) =>
    passing.nearedIds.includes(id) || passing.gap?.stopIds.includes(id);
  if (!mayHaveBeenTo(destination.id)) return [];
  const leavesLeg = now.wrongWay || !now.onRoute || atMetres <= before.atMetres - PLAIN_MOVE_METRES;
  const isAtEnd = atMetres >= (leg?.lengthMetres ?? 0) - BEYOND_METRES;
  const hasGoneOn = leavesLeg || ((passing.gap || isAtEnd) && walksOn());
  const behind = hasGoneOn ? stopsBehind(itinerary, move.fix) : [];
  return behind.every(mayHaveBeenTo) ? behind : [];
}

/** The stops that there was time to reach on foot since the walker was last seen. */
function stopsInReach(
  { itinerary, destination, leg, atMetres, passing }: Guidance,
  fix: Fix,
): string[] {
  if (!leg || passing.seenAt === null)
    return distanceMetres(fix, destination) <= HEAD_START_METRES ? [destination.id] : [];
  const reach =
    secondsBetween({ takenAt: passing.seenAt }, fix) * BRISK_METRES_PER_SECOND + BEYOND_METRES;
  const legs = [leg, ...onwardLegs(itinerary)];
  return itinerary.destinations
    .filter((_, index) => totalMetres(legs.slice(0, index + 1)) - atMetres <= reach)
    .map(({ id }) => id);
}

function gapAfter(before: Guidance, atMetres: number, move: Move): Passing["gap"] {
  const { gap } = before.passing;
  const inReach = move.isUnseen ? stopsInReach(before, move.fix) : [];
  if (inReach.length > 0)
    return {
      stopIds: [...new Set([...(gap?.stopIds ?? []), ...inReach])],
      endedAtMetres: atMetres,
    };
  // One gap may hide several stops, so it carries over to a new leg.
  if (gap && !before.belief) return { ...gap, endedAtMetres: atMetres };
  // Someone who keeps coming towards the stop has not been there yet.
  return gap && atMetres <= gap.endedAtMetres + PLAIN_MOVE_METRES ? gap : null;
}

/** `now` has followed the move along the leg, and nothing more. */
export function watchPassing(before: Guidance, now: Guidance, move: Move): Passing {
  const nearedIds = now.itinerary.destinations
    .slice(0, 2)
    .filter((stop) => before.passing.nearedIds.includes(stop.id) || isSearching(stop, move.fix))
    .map(({ id }) => id);
  const gap = gapAfter(before, now.atMetres, move);
  const passing = { nearedIds, gap, seenAt: move.fix.takenAt, passedIds: [] };
  return { ...passing, passedIds: passedStops(before, { ...now, passing }, move) };
}

/** Someone in mid-walk who turns up beyond the next stop was walking on. This is their heading. */
export function headingBeyond(itinerary: Itinerary, fix: Point): number | null {
  const [leg] = onwardLegs(itinerary);
  const mark = markOn(leg, fix, ON_LEG_METRES);
  if (!leg || !mark || mark.atMetres < BEYOND_METRES || itinerary.isSettingOut) return null;
  return bearingAlong(trackOf(leg), mark.atMetres - ON_LEG_METRES, mark.atMetres);
}
