import type { Statue } from "../catalogue/types";
import { goneLast, nearestFirst } from "../filters/nearest";
import type { Point } from "../geo/types";

/** About a quarter of an hour on foot. */
const NEAR_A_PLACE_METRES = 800;

/** The statues near a place: nearest first, and those that are gone last. */
export const statuesNear = (
  statues: readonly Statue[],
  place: Point,
): { statue: Statue; metres: number }[] =>
  goneLast(nearestFirst(statues, place).filter(({ metres }) => metres <= NEAR_A_PLACE_METRES));
