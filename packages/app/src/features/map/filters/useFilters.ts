import { applyFilters, type Filtered, type Filters } from "@statue-hunt/core/filters/applyFilters";
import { createSearch } from "@statue-hunt/core/search/searchIndex";
import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { districtById, statues } from "@/catalogue/statues";
import { clearPick, useMapTab } from "@/stores/mapTab";
import { updateSettings, useRecords } from "@/stores/records";

const { search, prepare } = createSearch(statues, districtById);

export { prepare as prepareSearch };

/** A district that has left the catalogue is dropped, since the picker could not undo it. */
const withKnownDistricts = (filters: Filters): Filters => ({
  ...filters,
  filterDistricts: filters.filterDistricts.filter((id) => districtById.has(id)),
});

export function useFilters(): Filters {
  const stored = useRecords(
    useShallow(({ settings: { filterCategories, filterDistricts, filterFound } }) => ({
      filterCategories,
      filterDistricts,
      filterFound,
    })),
  );
  return useMemo(() => withKnownDistricts(stored), [stored]);
}

export function useFiltered(filters: Filters): Filtered {
  const query = useMapTab((tab) => tab.query);
  const finds = useRecords((records) => records.finds);
  const matches = useMemo(() => search(query), [query]);
  return useMemo(() => applyFilters(matches, filters, finds), [matches, filters, finds]);
}

/** What would show after a change to the filters. */
export function shownWith(change: Partial<Filters> = {}) {
  const { settings, finds } = useRecords.getState();
  return applyFilters(
    search(useMapTab.getState().query),
    withKnownDistricts({ ...settings, ...change }),
    finds,
  ).shown;
}

export const currentFilters = (): Filters => withKnownDistricts(useRecords.getState().settings);

export function changeFilters(change: Partial<Filters>): void {
  clearPick();
  updateSettings(change);
}
