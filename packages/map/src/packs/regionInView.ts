import type { Region } from "@statue-hunt/core/catalogue/types";
import { boxesOverlap, boxHolds } from "@statue-hunt/core/geo/box";
import type { Box } from "@statue-hunt/core/geo/types";

/** The region under the middle of an area, or else the only one that the area touches. */
export function regionInView(regions: readonly Region[], area: Box): Region | undefined {
  const middle = { lon: (area[0] + area[2]) / 2, lat: (area[1] + area[3]) / 2 };
  const touched = regions.filter(({ boxes }) => boxes.some((box) => boxesOverlap(box, area)));
  if (touched.length === 1) return touched[0];
  return touched.find(({ boxes }) => boxes.some((box) => boxHolds(box, middle)));
}
