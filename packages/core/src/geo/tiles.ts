import { toWorld } from "./mercator";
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
    for (const [west, south, east, north] of boxes) {
      const first = toWorld({ lat: north, lon: west });
      const last = toWorld({ lat: south, lon: east });
      for (let x = index(first.x); x <= index(last.x); x++)
        for (let y = index(first.y); y <= index(last.y); y++)
          tiles.set(`${z}/${x}/${y}`, { z, x, y });
    }
  }
  return [...tiles.values()];
}
