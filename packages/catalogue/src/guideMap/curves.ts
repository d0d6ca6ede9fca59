import { bearingDegrees, offsetPoint, RADIANS_PER_DEGREE } from "@statue-hunt/core/geo/sphere";
import type { Point } from "@statue-hunt/core/geo/types";

export interface SketchPoint extends Point {
  /** Zero except on a river. */
  widthMetres: number;
}

const PIECES = 4;

/** A Catmull-Rom curve through the points, since water and hills have no corners. */
export function smooth(points: SketchPoint[], isRing: boolean): SketchPoint[] {
  const at = (index: number) => (isRing ? points.at(index % points.length) : points[index]);
  return points.flatMap((b, index) => {
    const c = at(index + 1);
    if (!c) return [b];
    const [a = b, d = c] = [at(index - 1), at(index + 2)];
    // Weighing each tangent by length keeps a short span beside a long one from looping.
    const [before, span, after] = [apart(a, b), apart(b, c), apart(c, d)];
    return Array.from({ length: PIECES }, (_, piece) => {
      const t = piece / PIECES;
      const blend = (key: keyof SketchPoint) =>
        b[key] +
        (c[key] - b[key]) * t * t * (3 - 2 * t) +
        ((c[key] - a[key]) * span * t * (1 - t) ** 2) / (before + span) -
        ((d[key] - b[key]) * span * t * t * (1 - t)) / (span + after);
      return { lat: blend("lat"), lon: blend("lon"), widthMetres: blend("widthMetres") };
    });
  });
}

const apart = (a: Point, b: Point) => Math.hypot(a.lat - b.lat, a.lon - b.lon);

/** The ring down one bank of a river and up the other. */
export function banksOf(middle: SketchPoint[]): Point[] {
  const bank = (side: number) =>
    middle.map((point, index) => {
      const course = bearingDegrees(middle[index - 1] ?? point, middle[index + 1] ?? point);
      const [angle, reach] = [course * RADIANS_PER_DEGREE, (side * point.widthMetres) / 2];
      return offsetPoint(point, reach * Math.cos(angle), -reach * Math.sin(angle));
    });
  return [...bank(1), ...bank(-1).reverse()];
}

export function ringHolds(ring: Point[], { lat, lon }: Point): boolean {
  const crossings = ring.filter((a, index) => {
    const b = ring.at(index - 1) ?? a;
    return (
      a.lat > lat !== b.lat > lat &&
      lon < a.lon + ((b.lon - a.lon) * (lat - a.lat)) / (b.lat - a.lat)
    );
  });
  return crossings.length % 2 === 1;
}

/** A ring's centre of gravity, and its area in square degrees, which is negative when clockwise. */
export function measureRing(ring: Point[]): Point & { area: number } {
  let [area, lat, lon] = [0, 0, 0];
  for (const [index, b] of ring.entries()) {
    const a = ring.at(index - 1) ?? b;
    const share = (a.lon * b.lat - b.lon * a.lat) / 2;
    area += share;
    lat += (share * (a.lat + b.lat)) / 3;
    lon += (share * (a.lon + b.lon)) / 3;
  }
  return { area, lat: lat / area, lon: lon / area };
}
