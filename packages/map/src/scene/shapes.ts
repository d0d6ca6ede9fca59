import { offsetPoint, RADIANS_PER_DEGREE, toLonLat } from "@statue-hunt/core/geo/sphere";
import type { Fix, LonLat, Point } from "@statue-hunt/core/geo/types";
import { metresPerPoint } from "../camera/projection";
import type { MapColors } from "../look/colors";
import type { Stroke } from "../look/drawing";
import type { Pin, RouteLines } from "../types";
import { type Line, painted, pathOn, projectLine, type Sheet } from "./sheets";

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
/** The cone that shows which way the phone faces: its length in points, and half its angle. */
export const CONE = { length: 40, degrees: 30 };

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
  const approaches = route?.approaches?.flatMap((line) => drawable(line)) ?? [];
  return [
    { id: "route-done", lines: done, color: colors.routeDone, width: 4, dash: [1, 7] },
    { id: "route-later", lines: drawable(route?.later), color: colors.routeLater, width: 4 },
    { id: "route-approach", lines: approaches, color: colors.route, width: 4, dash: [6, 9] },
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

export function facingShape(
  at: Point | null,
  heading: number | null,
  zoom: number,
  colors: MapColors,
): Shape {
  const shape = { id: "facing", color: colors.user, width: 0, fillOpacity: 0.35 };
  if (!at || heading === null) return { ...shape, lines: [] };
  const metres = CONE.length * metresPerPoint({ ...at, zoom });
  const rim = [-1, -0.5, 0, 0.5, 1].map((share) => {
    const angle = (heading + share * CONE.degrees) * RADIANS_PER_DEGREE;
    return offsetPoint(at, metres * Math.sin(angle), metres * Math.cos(angle));
  });
  return { ...shape, lines: [[at, ...rim, at].map(toLonLat)] };
}

const projected = new WeakMap<LonLat[], Line>();

/** Projects each line once, however many sheets it crosses. */
export const linesOf = ({ lines }: Shape): Line[] =>
  lines.map((positions) => {
    const line = projected.get(positions) ?? projectLine(positions);
    projected.set(positions, line);
    return line;
  });

export const shapesOn = (sheet: Sheet, shapes: Shape[]): Stroke[] =>
  shapes.flatMap((shape) => {
    const fill = shape.fillOpacity ? shape.color : undefined;
    return painted(pathOn(sheet, linesOf(shape), shape.width, !!fill), { ...shape, fill });
  });
