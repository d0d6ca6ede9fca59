import type { Place } from "@statue-hunt/core/catalogue/place";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import type { Point } from "@statue-hunt/core/geo/types";

/** A point that a route must pass: a statue, a via point or a place to start from. */
export interface Waypoint extends Point {
  /** The statue's id, or the place's name. */
  name: string;
  isStatue: boolean;
  /** A pin on the map, as against a point that an editor put on the very way to take. */
  isPin: boolean;
  reachMetres: number;
  /** Names it in messages, and changes whenever the route would have to. */
  label: string;
}

interface Stop {
  statue: Pick<Statue, "id" | "lat" | "lon" | "accuracyMetres">;
  via: Point[];
  standAt: Point | null;
}

const REACH_METRES = 30;
const STANDING_METRES = 5;
/** From the middle of a large building to the street. */
const PLACE_REACH_METRES = 120;

/** How near to a statue's pin its route has to come. */
export const reachOf = (statue: Stop["statue"]): number =>
  Math.max(REACH_METRES, statue.accuracyMetres);

/** Six decimals place a point to about 10 cm. */
export const writePosition = ({ lat, lon }: Point): string =>
  `${lat.toFixed(6)}, ${lon.toFixed(6)}`;

const waypoint = (name: string, { lat, lon }: Point, reachMetres: number): Waypoint => ({
  lat,
  lon,
  name,
  isStatue: false,
  isPin: true,
  reachMetres,
  label: `${name} at ${writePosition({ lat, lon })}`,
});

export const placeWaypoint = (place: Place): Waypoint =>
  waypoint(place.name, place, PLACE_REACH_METRES);

export function stopWaypoint({ statue, standAt }: Omit<Stop, "via">): Waypoint {
  const pin = { ...waypoint(statue.id, statue, reachOf(statue)), isStatue: true };
  if (!standAt) return pin;
  const label = `${pin.label}, seen from ${writePosition(standAt)}`;
  return { ...pin, ...standAt, isPin: false, reachMetres: STANDING_METRES, label };
}

export const waypointsOf = (stops: Stop[]): Waypoint[] =>
  stops.flatMap((stop) => [
    ...stop.via.map((point) => ({ ...waypoint("a via point", point, REACH_METRES), isPin: false })),
    stopWaypoint(stop),
  ]);
