import type { Point } from "../geo/types";
import type { Leg } from "../routing/leg";
import { OFF_ROUTE_METRES } from "./follow";
import { type Itinerary, onwardLegs } from "./itinerary";
import { bearingAlong, type Mark, nearestMark, trackOf } from "./track";

/** A fix this near to one leg, and twice as far from another, is on the first. */
const ON_LEG_METRES = 20;
/** Nearer to the stop than this, the walker may still be looking at it. */
const BEYOND_METRES = 40;

const markOn = (leg: Leg | null | undefined, point: Point, metres: number): Mark | undefined =>
  leg ? nearestMark(trackOf(leg), point, metres) : undefined;

/** Whether a fix lies on the way on from the next stop, and clear of the leg that leads to it. */
export function hasWalkedOn(itinerary: Itinerary, leg: Leg | null, fix: Point): boolean {
  const mark = markOn(onwardLegs(itinerary)[0], fix, ON_LEG_METRES);
  return !!mark && mark.atMetres >= BEYOND_METRES && !markOn(leg, fix, 2 * ON_LEG_METRES);
}

/** The stops before the first onward leg that a fix lies on. None if it lies on no such leg. */
export function stopsBehind(itinerary: Itinerary, fix: Point): string[] {
  const index = onwardLegs(itinerary).findIndex((leg) => markOn(leg, fix, OFF_ROUTE_METRES));
  return itinerary.destinations.slice(0, index + 1).map(({ id }) => id);
}

/** Someone in mid-walk who turns up beyond the next stop was walking on. This is their heading. */
export function headingBeyond(itinerary: Itinerary, fix: Point): number | null {
  const { theme, destinations } = itinerary;
  const [leg] = onwardLegs(itinerary);
  const mark = markOn(leg, fix, ON_LEG_METRES);
  const isSettingOut = destinations.length === theme?.stopIds.length;
  if (!leg || !mark || mark.atMetres < BEYOND_METRES || isSettingOut) return null;
  return bearingAlong(trackOf(leg), mark.atMetres - ON_LEG_METRES, mark.atMetres);
}
