import type { WalkOutline } from "../catalogue/walk";
import type { ProgressByWalk } from "../records/schema";
import { isAvailable, type StatusById } from "./stops";

const PLACE_IN_LIST = { ACTIVE: 0, NOT_STARTED: 1, COMPLETED: 2 };

/** The active walk first and completed ones last, otherwise as the catalogue has them. */
export function listWalks<W extends WalkOutline>(
  all: readonly W[],
  walks: ProgressByWalk,
  statues: StatusById,
): W[] {
  const place = ({ id }: W) => PLACE_IN_LIST[walks[id]?.state ?? "NOT_STARTED"];
  return all.filter((walk) => isAvailable(walk, statues)).sort((a, b) => place(a) - place(b));
}
