import { distanceMetres } from "../geo/sphere";
import type { Fix, Point } from "../geo/types";
import { withHeading } from "../routing/directions";
import type { Endpoint } from "../routing/leg";
import type { Bookmark } from "../walks/progressSchema";
import { leftToWalk } from "./advice";
import { isSearching } from "./arrival";
import { arrive, beginGuidance, type Guidance, leadFrom, takeFix, walkerOf } from "./guidance";
import type { Destination, Itinerary } from "./itinerary";
import { NOTHING_PASSED } from "./passing";
import { reachOfRoughFix } from "./signal";
import { isOffPath, stepIndexAt } from "./steps";
import { bearingAlong, markAt, trackOf } from "./track";

/** A heading is read from this much of the way just walked. */
const HEADING_METRES = 20;
const ROUNDING_METRES = 5;

/** Guidance from a place, or from nowhere in particular until there is a fix. */
export function guideFrom(itinerary: Itinerary, from: Endpoint | null): Guidance | null {
  const [destination] = itinerary.destinations;
  if (!destination) return null;
  const guidance = beginGuidance(itinerary, destination);
  return from ? leadFrom(guidance, from) : guidance;
}

/** Null until the walker has a place. */
export function bookmarkOf({
  leg,
  destination,
  atMetres,
  arrived,
  fix,
}: Guidance): Bookmark | null {
  if (!leg && !arrived) return null;
  const placeAt = (metres: number): Point => {
    const { lat, lon } = leg ? markAt(trackOf(leg), metres) : destination;
    return { lat, lon };
  };
  return {
    from: placeAt(0),
    toId: destination.id,
    atMetres,
    at: placeAt(atMetres),
    seenAt: fix?.takenAt ?? null,
    arrived: arrived === "by-hand",
  };
}

/** Whether guidance has come far enough for a new bookmark. */
export const isNewStep = (before: Guidance | null, now: Guidance): boolean =>
  !before ||
  before.leg !== now.leg ||
  before.arrived !== now.arrived ||
  (!!now.leg && stepIndexAt(now.leg, before.atMetres) !== stepIndexAt(now.leg, now.atMetres));

/** The shortest leg from a place, even where a scenic one passes it. */
function leadDirectly(guidance: Guidance, from: Endpoint): Guidance {
  const { itinerary } = guidance;
  return {
    ...leadFrom({ ...guidance, itinerary: { ...itinerary, theme: null } }, from),
    itinerary,
  };
}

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
  const { from, atMetres, at, seenAt } = bookmark;
  const begun = { ...beginGuidance(then, destination), passing: { ...NOTHING_PASSED, seenAt } };
  const [stopId] =
    [...then.network.stops].find(([, stop]) => distanceMetres(stop.at, from) < 1) ?? [];
  const same = [leadFrom(begun, stopId ?? from), leadDirectly(begun, from)].find(
    ({ leg }) =>
      leg && (!at || distanceMetres(markAt(trackOf(leg), atMetres), at) < ROUNDING_METRES),
  );
  const guidance = same ? { ...same, atMetres } : leadFrom(begun, at ?? from);
  return bookmark.arrived ? arrive(guidance, "by-hand") : guidance;
}

/** Where a new leg begins: at the stop that the walker is at, or else wherever they are. */
function departureOf(earlier: Guidance, searched: Destination | undefined): Endpoint | null {
  const { fix, arrived, destination, passing, itinerary } = earlier;
  const stop = searched ?? (arrived ? destination : undefined);
  const isAtStop = stop && (!fix || isSearching(stop, fix));
  if (isAtStop && itinerary.network.stops.has(stop.id)) return stop.id;
  return passing.passedIds.at(-1) ?? walkerOf(earlier) ?? earlier.from;
}

/** Someone who changes course in mid-stride still faces the way that they were going. */
function headingOf({ leg, atMetres, arrived, wrongWay, passing }: Guidance): number | null {
  if (!leg || atMetres < HEADING_METRES || isOffPath(leg, atMetres)) return null;
  if (wrongWay || passing.passedIds.length > 0) return null;
  return arrived
    ? leg.arrivalBearing
    : bearingAlong(trackOf(leg), atMetres - HEADING_METRES, atMetres);
}

/** One stop fewer must not mean more to walk, even if that costs a scenic leg. */
function noLongerThan(earlier: Guidance, guidance: Guidance): Guidance {
  const { itinerary, from } = guidance;
  const hasFewerStops = itinerary.destinations.length < earlier.itinerary.destinations.length;
  const addedMetres = leftToWalk(guidance).metres - leftToWalk(earlier).metres;
  if (!from || !earlier.leg || !hasFewerStops || addedMetres < ROUNDING_METRES) return guidance;
  return leadDirectly(guidance, from);
}

/**
 * Points guidance at a changed itinerary, from where the walker is or last was, and then takes in
 * the latest fix. `logged` is a stop that they have just found, or looked for in vain.
 */
export function redirect(
  earlier: Guidance,
  itinerary: Itinerary,
  latest: Fix | null,
  logged?: Destination,
): Guidance | null {
  const now = takeFix(earlier, latest);
  const isFromAfar = logged && latest && distanceMetres(latest, logged) > reachOfRoughFix(latest);
  const searched = isFromAfar && !now.fix ? undefined : logged;
  const planned = guideFrom(itinerary, departureOf(now, searched));
  if (!planned) return null;

  // With no fix, that is the only news of where the walker has got to.
  const hasMoved = !now.fix && searched !== undefined;
  const isSameWay =
    planned.destination.id === now.destination.id && itinerary.stepFree === now.itinerary.stepFree;
  if (isSameWay && !hasMoved) return { ...now, itinerary: planned.itinerary };

  const begun = hasMoved ? planned : noLongerThan(now, planned);
  const heading = searched || begun.atMetres > 0 ? null : headingOf(now);
  const leg = begun.leg && heading !== null ? withHeading(begun.leg, heading) : begun.leg;
  const passing =
    now.passing.passedIds.length > 0 ? { ...now.passing, passedIds: [] } : begun.passing;
  return takeFix({ ...begun, leg, passing, signal: now.signal }, latest);
}
