import { distanceMetres } from "../geo/sphere";
import type { Point } from "../geo/types";
import type { Leg } from "../routing/leg";
import type { Destination, Itinerary } from "./itinerary";
import type { Mark } from "./track";

export const ARRIVAL_METRES = 20;
/** Nobody has arrived further off than this, however vague the pin. */
const WIDEST_SEARCH_METRES = 100;
/** Beside the statue, this much route is only a way round something that the walker can see. */
const LAST_LOOP_METRES = 120;
const ON_THE_PIN_METRES = 5;
/** Searching for a statue means wandering round it. */
const SEARCH_MARGIN_METRES = 45;

/** How far a point is outside the circle in which the statue is to be looked for. */
const outsideSearch = (destination: Destination, point: Point): number =>
  distanceMetres(point, destination) -
  Math.min(WIDEST_SEARCH_METRES, Math.max(ARRIVAL_METRES, destination.accuracyMetres));

/** With no path to follow, the whole search circle counts, and so does the spot that it is seen from. */
export function arrivesOffPath(
  { itinerary, destination }: { itinerary: Itinerary; destination: Destination },
  fix: Point,
): boolean {
  const spot = itinerary.network.stops.get(destination.id)?.at ?? destination;
  return outsideSearch(destination, fix) <= 0 || distanceMetres(fix, spot) <= ARRIVAL_METRES;
}

/** `mark` is where on the leg the walker is believed to be. */
export function arrivesAlong(leg: Leg, destination: Destination, fix: Point, mark: Mark): boolean {
  const isBeside =
    distanceMetres(mark, destination) <= ARRIVAL_METRES ||
    distanceMetres(fix, destination) <= ON_THE_PIN_METRES;
  const isNear = leg.lengthMetres - mark.atMetres <= (isBeside ? LAST_LOOP_METRES : ARRIVAL_METRES);
  return isNear && outsideSearch(destination, fix) <= ARRIVAL_METRES;
}

export const isSearching = (destination: Destination, fix: Point): boolean =>
  outsideSearch(destination, fix) <= SEARCH_MARGIN_METRES;
