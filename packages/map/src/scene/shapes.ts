import { fromWorld, toWorld } from "@statue-hunt/core/geo/mercator";
import { offsetPoint, toLonLat } from "@statue-hunt/core/geo/sphere";
import type { Fix, LonLat, Point } from "@statue-hunt/core/geo/types";
import { clamp, metresPerPoint, type Viewport, visibleBox, wholeZoom } from "../camera/projection";
import type { MapColours } from "../look/colours";
import type { Camera, Pin, RouteLines } from "../types";

/** Lines on the ground. Widths and dashes are in points. */
export interface Shape {
  id: string;
  lines: LonLat[][];
  colour: string;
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
export function routeShapes(route: RouteLines | undefined, colours: MapColours): Shape[] {
  const done = drawable(route?.done);
  const remaining = drawable(route?.remaining);
  return [
    { id: "route-done", lines: done, colour: colours.routeDone, width: 4, dash: [1, 7] },
    { id: "route-edge", lines: remaining, colour: colours.routeEdge, width: 8 },
    { id: "route-remaining", lines: remaining, colour: colours.route, width: 5 },
  ];
}

export const searchShape = (selected: Pin | undefined, colours: MapColours): Shape => ({
  id: "search-circle",
  lines: selected?.searchRadiusMetres ? [circle(selected, selected.searchRadiusMetres)] : [],
  colour: colours.search,
  width: 2,
  dash: [6, 6],
  fillOpacity: 0.14,
});

export const accuracyShape = (fix: Fix | null, colours: MapColours): Shape => ({
  id: "accuracy-circle",
  lines: fix?.accuracyMetres ? [circle(fix, fix.accuracyMetres)] : [],
  colour: colours.user,
  width: 0.75,
  fillOpacity: 0.12,
});

/** About as wide as the real river, but never so wide that it seems to mark the banks. */
export const riverShape = (
  river: LonLat[] | undefined,
  camera: Camera,
  colours: MapColours,
): Shape => ({
  id: "river",
  lines: drawable(river),
  colour: colours.river,
  width: clamp(RIVER_METRES / metresPerPoint(camera), 3, 96),
});

/** Squares fixed to the ground, which halve with each whole zoom. */
export function gridShape(viewport: Viewport, colours: MapColours): Shape {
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
  return { id: "grid", lines, colour: colours.gridLine, width: 1 };
}
