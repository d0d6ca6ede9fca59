import type { Walk } from "../catalogue/walk";
import { boxAround } from "../geo/box";
import { RADIANS_PER_DEGREE, toPoint } from "../geo/sphere";
import type { Box, Point } from "../geo/types";
import { cornersOf } from "../guidance/track";

export const routeBox = ({ routeGeoJson }: Walk): Box =>
  boxAround(routeGeoJson.coordinates.map(toPoint));

/** The route and its stops as "x y" pairs, centred in a square, north up and true to shape. */
export function sketchRoute(walk: Walk, side: number): { line: string[]; stops: string[] } {
  const [west, south, east, north] = routeBox(walk);
  const narrowing = Math.cos(south * RADIANS_PER_DEGREE);
  const scale = side / (Math.max((east - west) * narrowing, north - south) || 1);
  const place = ({ lat, lon }: Point) => {
    const x = side / 2 + (lon - (west + east) / 2) * narrowing * scale;
    const y = side / 2 - (lat - (south + north) / 2) * scale;
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  const corners = cornersOf(walk.routeGeoJson.coordinates);
  const cornerAt = (atMetres: number) =>
    corners.find((corner) => corner.atMetres > atMetres - 1) ?? [];
  return {
    line: corners.map(place),
    stops: walk.stops.flatMap(({ atMetres }) => cornerAt(atMetres)).map(place),
  };
}
