import type { LonLat, Point } from "./types";

const EARTH_RADIUS_METRES = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_METRES * RADIANS_PER_DEGREE;

export const toPoint = ([lon, lat]: LonLat): Point => ({ lat, lon });
export const toLonLat = ({ lat, lon }: Point): LonLat => [lon, lat];

/** An angle in [0, 360). */
export const normaliseAngle = (degrees: number): number => ((degrees % 360) + 360) % 360;

/** An angle in [-180, 180): 350° is 10° to the left. */
export const signedAngle = (degrees: number): number => normaliseAngle(degrees + 180) - 180;

/** Haversine distance. */
export function distanceMetres(from: Point, to: Point): number {
  const northward = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const eastward = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = northward ** 2 + narrowing * eastward ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Initial bearing, in degrees clockwise from north. */
export function bearingDegrees(from: Point, to: Point): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonStep = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonStep) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonStep);
  return normaliseAngle(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** Moves a point on the local plane, which is good for a few kilometres. */
export const offsetPoint = (from: Point, eastMetres: number, northMetres: number): Point => ({
  lat: from.lat + northMetres / METRES_PER_DEGREE,
  lon: from.lon + eastMetres / (METRES_PER_DEGREE * Math.cos(from.lat * RADIANS_PER_DEGREE)),
});
