import { RADIANS_PER_DEGREE } from "./sphere";
import type { Point, XY } from "./types";

/** Web Mercator, from (0, 0) in the north-west to (1, 1) in the south-east. */
export function toWorld({ lat, lon }: Point): XY {
  const y = 0.5 - Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
  return { x: lon / 360 + 0.5, y: Math.min(1, Math.max(0, y)) };
}

export const fromWorld = ({ x, y }: XY): Point => ({
  lon: (x - 0.5) * 360,
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
});
