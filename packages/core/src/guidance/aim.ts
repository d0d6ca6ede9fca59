import { toPoint } from "../geo/sphere";
import type { Fix, Point } from "../geo/types";
import { withHeading } from "../routing/directions";
import type { Endpoint } from "../routing/leg";
import type { Bookmark } from "../walks/progressSchema";
import { isSearching } from "./arrival";
import { arrive, beginGuidance, type Guidance, leadFrom, takeFix, walkerOf } from "./guidance";
import type { Destination, Itinerary } from "./itinerary";
import { stepIndexAt } from "./steps";
import { bearingAlong, trackOf } from "./track";

/** A heading is read from this much of the way just walked. */
const HEADING_METRES = 20;

/** Guidance from a place, or from nowhere in particular until there is a fix. */
export function guideFrom(itinerary: Itinerary, from: Endpoint | null): Guidance | null {
  const [destination] = itinerary.destinations;
  if (!destination) return null;
  const guidance = beginGuidance(itinerary, destination);
  return from ? leadFrom(guidance, from) : guidance;
}

/** Null until the walker has a place. */
export function bookmarkOf({ leg, destination, atMetres, arrived }: Guidance): Bookmark | null {
  const start = leg?.line[0];
  const from: Point | null = start ? toPoint(start) : arrived && destination;
  if (!from) return null;
  const { lat, lon } = from;
  return { from: { lat, lon }, toId: destination.id, atMetres, arrived: arrived === "by-hand" };
}

/** Whether guidance has come far enough for a new bookmark. */
export const isNewStep = (before: Guidance | null, now: Guidance): boolean =>
  !before ||
  before.leg !== now.leg ||
  before.arrived !== now.arrived ||
  (!!now.leg && stepIndexAt(now.leg, before.atMetres) !== stepIndexAt(now.leg, now.atMetres));

/** The guidance that a bookmark was made from, which led to `destination`. */
export function reopen(
  itinerary: Itinerary,
  destination: Destination,
  bookmark: Bookmark,
): Guidance {
  const others = itinerary.destinations.filter(({ id }) => id !== destination.id);
  const then: Itinerary = {
    ...itinerary,
    destinations: [destination, ...others],
    ordering: "settled",
  };
  const guidance = leadFrom(beginGuidance(then, destination), bookmark.from);
  if (bookmark.arrived) return arrive(guidance, "by-hand");
  return { ...guidance, atMetres: Math.min(bookmark.atMetres, guidance.leg?.lengthMetres ?? 0) };
}

/** Where a new leg begins: at the stop that the walker is at, or else wherever they are. */
function departureOf(earlier: Guidance, atStop: Destination | undefined): Endpoint | null {
  const { fix, arrived, destination, passedIds, itinerary } = earlier;
  const stop = atStop ?? (arrived ? destination : undefined);
  const isAtStop = stop && (!fix || isSearching(stop, fix));
  if (isAtStop && itinerary.network.stops.has(stop.id)) return stop.id;
  return passedIds.at(-1) ?? walkerOf(earlier) ?? earlier.from;
}

/**
 * Points guidance at a changed itinerary, from where the walker is or last was, and then takes in
 * the latest fix. `found` is a stop that they have just logged.
 */
export function redirect(
  earlier: Guidance,
  itinerary: Itinerary,
  latest: Fix | null,
  found?: Destination,
): Guidance | null {
  const [destination] = itinerary.destinations;
  if (!destination) return null;
  const now = takeFix(earlier, latest);
  const { signal, fix } = now;
  const from = departureOf(now, found);
  const begun = { ...beginGuidance(itinerary, destination), signal };
  const guidance = from ? leadFrom(begun, from) : begun;

  const staysOnLeg =
    guidance.destination.id === now.destination.id && itinerary.stepFree === now.itinerary.stepFree;
  if (staysOnLeg && (fix || !found)) return { ...now, itinerary: guidance.itinerary };

  // Someone who passes a stop, and does not search round it, still faces the way they came.
  if (
    guidance.leg &&
    now.leg &&
    !found &&
    guidance.atMetres === 0 &&
    now.atMetres >= HEADING_METRES
  ) {
    const heading = bearingAlong(trackOf(now.leg), now.atMetres - HEADING_METRES, now.atMetres);
    const turns = now.passedIds.length === 0 && !now.wrongWay;
    if (turns)
      guidance.leg = withHeading(guidance.leg, now.arrived ? now.leg.arrivalBearing : heading);
  }
  if (now.passedIds.length > 0 && now.reappearedAt !== null) guidance.reappearedAt = Infinity;
  const placed = takeFix(guidance, latest);
  return guidance.reappearedAt === null ? placed : { ...placed, reappearedAt: placed.atMetres };
}
