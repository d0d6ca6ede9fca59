import type { Statue } from "@statue-hunt/core/catalogue/types";
import type { Point } from "@statue-hunt/core/geo/types";

/** A place that a route must pass: a stop, or a via point, which has no statue. */
export interface Waypoint extends Point {
  statueId: string | null;
  reachMetres: number;
}

const REACH_METRES = 30;

type Pin = Pick<Statue, "id" | "lat" | "lon" | "accuracyMetres">;

export const waypointsOf = (stops: { statue: Pin; via: Point[] }[]): Waypoint[] =>
  stops.flatMap(({ statue: { id, lat, lon, accuracyMetres }, via }) => [
    ...via.map((point) => ({ ...point, statueId: null, reachMetres: REACH_METRES })),
    { lat, lon, statueId: id, reachMetres: Math.max(REACH_METRES, accuracyMetres) },
  ]);

/** Six decimals place a point to about 10 cm. */
export const writePosition = ({ lat, lon }: Point): string =>
  `${lat.toFixed(6)}, ${lon.toFixed(6)}`;

export const describeWaypoint = (waypoint: Waypoint): string =>
  `${waypoint.statueId ?? "a via point"} at ${writePosition(waypoint)}`;
