import { isInPlace } from "../catalogue/statue";
import type { Statue } from "../catalogue/types";
import type { FindsByStatue } from "./schema";

interface Totals {
  /** Found statues that are still in place. */
  found: number;
  /** Statues that are still in place. */
  total: number;
  /** Finds of removed or stolen statues. */
  noLongerInPlace: number;
  /** Finds of statues that have left the catalogue. */
  archived: number;
  /** On every find, whatever became of its statue. */
  photos: number;
}

export function totalsOf(
  finds: FindsByStatue,
  statues: readonly Pick<Statue, "id" | "status">[],
): Totals {
  const all = Object.values(finds);
  const listed = statues.filter(({ id }) => finds[id]);
  const found = listed.filter(isInPlace).length;
  return {
    found,
    total: statues.filter(isInPlace).length,
    noLongerInPlace: listed.length - found,
    archived: all.length - listed.length,
    photos: all.reduce((sum, find) => sum + find.photos.length, 0),
  };
}
