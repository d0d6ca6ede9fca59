import { METRES_PER_DEGREE, normaliseAngle, RADIANS_PER_DEGREE } from "./sphere";
import type { Point, XY } from "./types";

/** Gives metres east and north of an origin, which is good for a few kilometres. */
export function planeAround(origin: Point): (point: Point) => XY {
  const metresPerLon = METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return ({ lat, lon }) => ({
    x: (lon - origin.lon) * metresPerLon,
    y: (lat - origin.lat) * METRES_PER_DEGREE,
  });
}

export const gap = (a: XY, b: XY): number => Math.sqrt((b.x - a.x) ** 2 + (b.y - a.y) ** 2);

/** Clockwise from north. */
export const headingOf = (from: XY, to: XY): number =>
  normaliseAngle(Math.atan2(to.x - from.x, to.y - from.y) / RADIANS_PER_DEGREE);

/** Where a segment comes nearest to a point, from 0 at its start to 1 at its end, and how near. */
export function nearestOnSegment(from: XY, to: XY, point: XY): { share: number; metres: number } {
  const east = to.x - from.x;
  const north = to.y - from.y;
  const along = (point.x - from.x) * east + (point.y - from.y) * north;
  const share = Math.max(0, Math.min(1, along / (east * east + north * north || 1)));
  return { share, metres: gap({ x: from.x + east * share, y: from.y + north * share }, point) };
}

export const partWay = (from: Point, to: Point, share: number): Point => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lon: from.lon + (to.lon - from.lon) * share,
});

const isLeftOf = (from: Point, to: Point, { lat, lon }: Point): boolean =>
  (to.lon - from.lon) * (lat - from.lat) > (to.lat - from.lat) * (lon - from.lon);

/** Whether the straight way between two points crosses a line. */
export const crossesLine = (from: Point, to: Point, line: readonly Point[]): boolean =>
  line.some((end, index) => {
    const start = line[index - 1] ?? end;
    return (
      isLeftOf(from, to, start) !== isLeftOf(from, to, end) &&
      isLeftOf(start, end, from) !== isLeftOf(start, end, to)
    );
  });
