import type { Point } from "../geo/types";
import type { Leg } from "../routing/leg";
import { isSearching } from "./arrival";
import { OFF_ROUTE_METRES } from "./follow";
import type { Guidance } from "./guidance";
import { type Itinerary, onwardLegs } from "./itinerary";
import type { Move } from "./signal";
import { bearingAlong, type Mark, nearestMark, trackOf } from "./track";

/** A fix this near to one leg, and twice as far from another, is on the first. */
const ON_LEG_METRES = 20;
/** Nearer to the stop than this, the walker may still be looking at it. */
const BEYOND_METRES = 40;
/** A move this long, towards the stop or away from it, is no drift. */
const PLAIN_MOVE_METRES = 50;

/** On a revisit no find says that a stop is done, so guidance gathers signs of it. */
export interface Passing {
  /** The stops that the walker has been near. */
  nearedIds: string[];
  /** Where on the leg they turned up after a gap long enough to have been to the stop. */
  reappearedAt: number | null;
  /** The stops that are now behind them. */
  passedIds: string[];
}

export const NOTHING_PASSED: Passing = { nearedIds: [], reappearedAt: null, passedIds: [] };

const markOn = (leg: Leg | null | undefined, point: Point, metres: number): Mark | undefined =>
  leg ? nearestMark(trackOf(leg), point, metres) : undefined;

/** Whether a fix lies on the way on from the next stop, and clear of the leg that leads to it. */
function hasWalkedOn(itinerary: Itinerary, leg: Leg | null, fix: Point): boolean {
  const mark = markOn(onwardLegs(itinerary)[0], fix, ON_LEG_METRES);
  return !!mark && mark.atMetres >= BEYOND_METRES && !markOn(leg, fix, 2 * ON_LEG_METRES);
}

/** The stops before the first onward leg that a fix lies on. None if it lies on no such leg. */
function stopsBehind(itinerary: Itinerary, fix: Point): string[] {
  // A loop ends where it begins, so someone setting out may well stand on its last legs.
  const onward = onwardLegs(itinerary);
  const legs = itinerary.isSettingOut ? onward.slice(0, Math.ceil(onward.length / 2)) : onward;
  const index = legs.findIndex((leg) => markOn(leg, fix, OFF_ROUTE_METRES));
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
  const hasReappeared = passing.reappearedAt !== null;
  if (!hasReappeared && !passing.nearedIds.includes(destination.id)) return [];
  const leavesLeg = now.wrongWay || !now.onRoute || atMetres <= before.atMetres - PLAIN_MOVE_METRES;
  const isAtEnd = atMetres >= (leg?.lengthMetres ?? 0) - BEYOND_METRES;
  return leavesLeg || ((hasReappeared || isAtEnd) && walksOn())
    ? stopsBehind(itinerary, move.fix)
    : [];
}

/** `now` has followed the move along the leg, and nothing more. */
export function watchPassing(before: Guidance, now: Guidance, move: Move): Passing {
  const { itinerary, leg, atMetres } = now;
  const nearedIds = itinerary.destinations
    .slice(0, 2)
    .filter((stop) => before.passing.nearedIds.includes(stop.id) || isSearching(stop, move.fix))
    .map(({ id }) => id);

  let { reappearedAt } = before.passing;
  const metresLeft = (leg?.lengthMetres ?? 0) - before.atMetres;
  if (move.isUnseen && move.mostMetres + BEYOND_METRES >= metresLeft) reappearedAt = atMetres;
  // One gap may hide several stops, so the doubt carries over to a new leg.
  else if (!before.belief && reappearedAt !== null) reappearedAt = atMetres;
  // Someone who keeps coming towards the stop has not been there yet.
  else if (atMetres > (reappearedAt ?? 0) + PLAIN_MOVE_METRES) reappearedAt = null;

  const passing = { nearedIds, reappearedAt, passedIds: [] };
  return { ...passing, passedIds: passedStops(before, { ...now, passing }, move) };
}

/** Someone in mid-walk who turns up beyond the next stop was walking on. This is their heading. */
export function headingBeyond(itinerary: Itinerary, fix: Point): number | null {
  const [leg] = onwardLegs(itinerary);
  const mark = markOn(leg, fix, ON_LEG_METRES);
  if (!leg || !mark || mark.atMetres < BEYOND_METRES || itinerary.isSettingOut) return null;
  return bearingAlong(trackOf(leg), mark.atMetres - ON_LEG_METRES, mark.atMetres);
}
