import { fromWorld, toWorld } from "@statue-hunt/core/geo/mercator";
import { offsetPoint, toLonLat } from "@statue-hunt/core/geo/sphere";
import type { Fix, LonLat, Point } from "@statue-hunt/core/geo/types";
import { clamp, metresPerPoint, type Viewport, visibleBox, wholeZoom } from "../camera/projection";
import type { MapColors } from "../look/colors";
import type { Camera, Pin, RouteLines } from "../types";

/** Lines on the ground. Widths and dashes are in points. */
export interface Shape {
  id: string;
  lines: LonLat[][];
  color: string;
  width: number;
  dash?: number[];
  /** Fills the lines, which are then closed rings, with the colour at this opacity. */
  fillOpacity?: number;
}

const CIRCLE_SIDES = 72;
const RIVER_METRES = 300;

const drawable = (line: LonLat[] = []) => (line.length > 1 ? [line] : []);

function circle(centre: Point, metres: number): LonLat[] {
  return Array.from({ length: CIRCLE_SIDES + 1 }, (_, side) => {
    const angle = (2 * Math.PI * (side % CIRCLE_SIDES)) / CIRCLE_SIDES;
    return toLonLat(offsetPoint(centre, metres * Math.cos(angle), metres * Math.sin(angle)));
  });
}

/** In the order to draw them. */
export function routeShapes(route: RouteLines | undefined, colors: MapColors): Shape[] {
  const done = drawable(route?.done);
  const remaining = drawable(route?.remaining);
  return [
    { id: "route-done", lines: done, color: colors.routeDone, width: 4, dash: [1, 7] },
    { id: "route-edge", lines: remaining, color: colors.routeEdge, width: 8 },
    { id: "route-remaining", lines: remaining, color: colors.route, width: 5 },
  ];
}

export const searchShape = (selected: Pin | undefined, colors: MapColors): Shape => ({
  id: "search-circle",
  lines: selected?.searchRadiusMetres ? [circle(selected, selected.searchRadiusMetres)] : [],
  color: colors.search,
  width: 2,
  dash: [6, 6],
  fillOpacity: 0.14,
});

export const accuracyShape = (fix: Fix | null, colors: MapColors): Shape => ({
  id: "accuracy-circle",
  lines: fix?.accuracyMetres ? [circle(fix, fix.accuracyMetres)] : [],
  color: colors.user,
  width: 0.75,
  fillOpacity: 0.12,
});

/** About as wide as the real river, but never so wide that it seems to mark the banks. */
export const riverShape = (
  river: LonLat[] | undefined,
  camera: Camera,
  colors: MapColors,
): Shape => ({
  id: "river",
  lines: drawable(river),
  color: colors.river,
  width: clamp(RIVER_METRES / metresPerPoint(camera), 3, 96),
});

/** Squares fixed to the ground, which halve with each whole zoom. */
export function gridShape(viewport: Viewport, colors: MapColors): Shape {
  const [west, south, east, north] = visibleBox(viewport);
  const from = toWorld({ lon: west, lat: north });
  const to = toWorld({ lon: east, lat: south });
  const step = 2 ** -(wholeZoom(viewport.camera.zoom) + 4) * 1.5;
  const lines: LonLat[][] = [];
  for (let x = Math.ceil(from.x / step) * step; x <= to.x; x += step) {
    const { lon } = fromWorld({ x, y: 0 });
    lines.push([
      [lon, north],
      [lon, south],
    ]);
  }
  for (let y = Math.ceil(from.y / step) * step; y <= to.y; y += step) {
    const { lat } = fromWorld({ x: 0, y });
    lines.push([
      [west, lat],
      [east, lat],
    ]);
  }
  return { id: "grid", lines, color: colors.gridLine, width: 1 };
}
