import { offsetPoint } from "./sphere";
import type { Box, Point } from "./types";

/** The smallest box that holds one or more points. */
export function boxAround(points: Iterable<Point>): Box {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of points) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

export const growBox = ([west, south, east, north]: Box, metres: number): Box =>
  boxAround([
    offsetPoint({ lon: west, lat: south }, -metres, -metres),
    offsetPoint({ lon: east, lat: north }, metres, metres),
  ]);

export const boxHolds = (box: Box, { lat, lon }: Point): boolean =>
  lon >= box[0] && lat >= box[1] && lon <= box[2] && lat <= box[3];

export const boxesOverlap = (a: Box, b: Box): boolean =>
  a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

export const circleBox = (centre: Point, radiusMetres: number): Box =>
  growBox(boxAround([centre]), radiusMetres);
