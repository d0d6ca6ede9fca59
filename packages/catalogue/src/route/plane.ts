import {
  METRES_PER_DEGREE,
  normaliseAngle,
  RADIANS_PER_DEGREE,
} from "@statue-hunt/core/geo/sphere";
import type { Point } from "@statue-hunt/core/geo/types";

/** Metres east and north of a walk's first stop. */
export interface XY {
  x: number;
  y: number;
}

export interface Span {
  from: XY;
  to: XY;
}

export const toPlane = (origin: Point, { lat, lon }: Point): XY => ({
  x: (lon - origin.lon) * METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE),
  y: (lat - origin.lat) * METRES_PER_DEGREE,
});

export const gap = (a: XY, b: XY): number => Math.hypot(b.x - a.x, b.y - a.y);

export const lengthOf = (spans: Span[]): number =>
  spans.reduce((sum, { from, to }) => sum + gap(from, to), 0);

export const cornersOf = (spans: Span[]): XY[] =>
  spans.flatMap(({ from, to }, index) => (index === 0 ? [from, to] : [to]));

/** The direction from the start of consecutive spans to their end, clockwise from north. */
export function headingOf(spans: Span[]): number {
  const east = spans.reduce((sum, { from, to }) => sum + to.x - from.x, 0);
  const north = spans.reduce((sum, { from, to }) => sum + to.y - from.y, 0);
  return normaliseAngle(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

export const partWay = ({ from, to }: Span, share: number): XY => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

export function nearestOn(span: Span, point: XY): XY {
  const { from, to } = span;
  const along = (point.x - from.x) * (to.x - from.x) + (point.y - from.y) * (to.y - from.y);
  const share = along / gap(from, to) ** 2;
  if (share <= 0) return from;
  return share >= 1 ? to : partWay(span, share);
}
