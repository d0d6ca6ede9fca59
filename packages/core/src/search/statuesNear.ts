import { isInPlace } from "../catalogue/statue";
import type { Statue } from "../catalogue/types";
import { nearestFirst } from "../filters/nearest";
import type { Point } from "../geo/types";

/** About a quarter of an hour on foot. */
const NEAR_A_PLACE_METRES = 800;

/** The statues near a place: nearest first, and those that are gone last. */
export const statuesNear = (
  statues: readonly Statue[],
  place: Point,
): { statue: Statue; metres: number }[] =>
  nearestFirst(statues, place)
    .filter(({ metres }) => metres <= NEAR_A_PLACE_METRES)
    .sort((a, b) => Number(isInPlace(b.statue)) - Number(isInPlace(a.statue)));
