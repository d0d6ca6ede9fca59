import { isInPlace } from "../catalogue/statue";
import type { District, Statue } from "../catalogue/types";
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

export interface TownTotal {
  town: string;
  found: number;
  total: number;
}

/** The towns that have a find, with the most finds first. Only statues in place count. */
export function totalsByTown(
  finds: FindsByStatue,
  statues: readonly Pick<Statue, "id" | "status" | "districtId">[],
  districtById: ReadonlyMap<string, Pick<District, "town">>,
): TownTotal[] {
  const towns = new Map<string, TownTotal>();
  for (const { id, districtId } of statues.filter(isInPlace)) {
    const town = districtById.get(districtId)?.town ?? districtId;
    const { found = 0, total = 0 } = towns.get(town) ?? {};
    towns.set(town, { town, found: found + (finds[id] ? 1 : 0), total: total + 1 });
  }
  return [...towns.values()]
    .filter(({ found }) => found > 0)
    .sort((a, b) => b.found - a.found || b.total - a.total);
}
