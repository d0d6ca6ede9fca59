import type { Statue } from "@statue-hunt/core/catalogue/types";
import type { Point } from "@statue-hunt/core/geo/types";

/** A place that a route must pass: a stop, or a via point. */
export interface Waypoint extends Point {
  isStop: boolean;
  /** A statue's pin, as against a point that an editor put on the very way to take. */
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

/** How near to a statue's pin its route has to come. */
export const reachOf = (statue: Stop["statue"]): number =>
  Math.max(REACH_METRES, statue.accuracyMetres);

/** Six decimals place a point to about 10 cm. */
export const writePosition = ({ lat, lon }: Point): string =>
  `${lat.toFixed(6)}, ${lon.toFixed(6)}`;

function viaWaypoint(point: Point): Waypoint {
  const label = `a via point at ${writePosition(point)}`;
  return { ...point, isStop: false, isPin: false, reachMetres: REACH_METRES, label };
}

function stopWaypoint({ statue, standAt }: Stop): Waypoint {
  const { lat, lon } = standAt ?? statue;
  const pin = `${statue.id} at ${writePosition(statue)}`;
  return {
    lat,
    lon,
    isStop: true,
    isPin: !standAt,
    reachMetres: standAt ? STANDING_METRES : reachOf(statue),
    label: standAt ? `${pin}, seen from ${writePosition(standAt)}` : pin,
  };
}

export const waypointsOf = (stops: Stop[]): Waypoint[] =>
  stops.flatMap((stop) => [...stop.via.map(viaWaypoint), stopWaypoint(stop)]);
