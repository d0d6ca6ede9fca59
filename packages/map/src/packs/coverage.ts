import type { Region } from "@statue-hunt/core/catalogue/types";
import { boxAround, boxesOverlap, boxHolds } from "@statue-hunt/core/geo/box";
import { tilesCovering } from "@statue-hunt/core/geo/tiles";
import type { Box, Point } from "@statue-hunt/core/geo/types";
import type { Pack } from "./types";

export const regionHolds = ({ boxes }: Region, point: Point): boolean =>
  boxes.some((box) => boxHolds(box, point));

/** The region under the middle of an area, or else the only one that the area touches. */
export function regionInView(regions: readonly Region[], area: Box): Region | undefined {
  const middle = { lon: (area[0] + area[2]) / 2, lat: (area[1] + area[3]) / 2 };
  const touched = regions.filter(({ boxes }) => boxes.some((box) => boxesOverlap(box, area)));
  return touched.length === 1 ? touched[0] : touched.find((region) => regionHolds(region, middle));
}

/** Those of a region's points that stand on a tile which its download did not get. */
export function withoutStreets<Place extends Point>(
  points: readonly Place[],
  region: Region,
  { gaps = [] }: Pack,
): Place[] {
  const [, closest] = region.zooms;
  return points.filter((point) => {
    if (!regionHolds(region, point)) return false;
    const [tile] = tilesCovering([boxAround([point])], [closest, closest]);
    return gaps.some(({ x, y }) => x === tile?.x && y === tile.y);
  });
}
