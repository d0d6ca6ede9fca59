import type { Walk } from "../catalogue/walk";
import { boxAround } from "../geo/box";
import { RADIANS_PER_DEGREE, toPoint } from "../geo/sphere";
import type { Box, LonLat, Point } from "../geo/types";

export const routeBox = ({ routeGeoJson }: Pick<Walk, "routeGeoJson">): Box =>
  boxAround(routeGeoJson.coordinates.map(toPoint));

/** A route and its stops as "x y" pairs, centred in a square, north up and true to shape. */
export function sketchRoute(line: LonLat[], stops: Point[], side: number) {
  const corners = line.map(toPoint);
  const [west, south, east, north] = boxAround([...corners, ...stops]);
  const narrowing = Math.cos(south * RADIANS_PER_DEGREE);
  const scale = side / (Math.max((east - west) * narrowing, north - south) || 1);
  const place = ({ lat, lon }: Point) => {
    const x = side / 2 + (lon - (west + east) / 2) * narrowing * scale;
    const y = side / 2 - (lat - (south + north) / 2) * scale;
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  return { line: corners.map(place), stops: stops.map(place) };
}
