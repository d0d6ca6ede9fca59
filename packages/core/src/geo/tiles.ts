import { RADIANS_PER_DEGREE } from "./sphere";
import type { Box } from "./types";

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** The Web Mercator tiles that the boxes touch, from `min` zoom to `max`, each once. */
export function tilesCovering(boxes: Box[], [min, max]: [min: number, max: number]): Tile[] {
  const tiles = new Map<string, Tile>();
  for (let z = min; z <= max; z++) {
    const count = 2 ** z;
    const index = (share: number) => Math.max(0, Math.min(count - 1, Math.floor(share * count)));
    const column = (lon: number) => index(lon / 360 + 0.5);
    const row = (lat: number) =>
      index(0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI));
    for (const [west, south, east, north] of boxes)
      for (let x = column(west); x <= column(east); x++)
        for (let y = row(north); y <= row(south); y++) tiles.set(`${z}/${x}/${y}`, { z, x, y });
  }
  return [...tiles.values()];
}
