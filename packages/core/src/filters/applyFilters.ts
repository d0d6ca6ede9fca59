import type { Category } from "../catalogue/kinds";
import type { Statue } from "../catalogue/types";
import type { Records, Settings } from "../records/schema";

export type Filters = Pick<
  Settings,
  "filterCategories" | "filterDistricts" | "filterFound" | "filterStarred"
>;
export type FoundFilter = Filters["filterFound"];

export const NO_FILTERS: Filters = {
  filterCategories: [],
  filterDistricts: [],
  filterFound: "ALL",
  filterStarred: false,
};

export interface Filtered {
  shown: Statue[];
  /** What each choice would show, given the choices made in the other groups. */
  counts: {
    byCategory: Map<Category, number>;
    byDistrict: Map<string, number>;
  };
}

const countIn = <Key>(counts: Map<Key, number>, key: Key) =>
  counts.set(key, (counts.get(key) ?? 0) + 1);

/** Choices in a group combine with OR and the groups with AND. An empty group means all. */
export function applyFilters(
  statues: readonly Statue[],
  filters: Filters,
  { finds, starred }: Pick<Records, "finds" | "starred">,
): Filtered {
  const { filterFound, filterStarred } = filters;
  const categories = new Set(filters.filterCategories);
  const districts = new Set(filters.filterDistricts);
  const result: Filtered = { shown: [], counts: { byCategory: new Map(), byDistrict: new Map() } };

  for (const statue of statues) {
    if (filterFound !== "ALL" && !!finds[statue.id] !== (filterFound === "FOUND")) continue;
    if (filterStarred && !starred[statue.id]) continue;
    const inCategory = categories.size === 0 || categories.has(statue.category);
    const inDistrict = districts.size === 0 || districts.has(statue.districtId);
    if (inDistrict) countIn(result.counts.byCategory, statue.category);
    if (inCategory) countIn(result.counts.byDistrict, statue.districtId);
    if (inCategory && inDistrict) result.shown.push(statue);
  }
  return result;
}

export const isFiltering = (filters: Filters): boolean =>
  filters.filterCategories.length > 0 ||
  filters.filterDistricts.length > 0 ||
  filters.filterFound !== "ALL" ||
  filters.filterStarred;

/** Adds the items to a selection, or takes them out if all of them are in it already. */
export function toggled<Item>(selection: readonly Item[], items: readonly Item[]): Item[] {
  return items.every((item) => selection.includes(item))
    ? selection.filter((item) => !items.includes(item))
    : [...new Set([...selection, ...items])];
}
