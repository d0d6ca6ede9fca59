import type { Statue } from "@statue-hunt/core/catalogue/types";
import { applyFilters, type Filtered, type Filters } from "@statue-hunt/core/filters/applyFilters";
import { boxHolds } from "@statue-hunt/core/geo/box";
import type { Area } from "@statue-hunt/core/search/types";
import { useShallow } from "zustand/react/shallow";
import { districtById, statues } from "@/catalogue/statues";
import { clearPick, frame, useMapTab } from "@/stores/mapTab";
import { updateSettings, useRecords } from "@/stores/records";
import { useSearch } from "@/stores/search";

/** A district that has left the catalogue is dropped, since the picker could not undo it. */
const withKnownDistricts = (filters: Filters): Filters => ({
  ...filters,
  filterDistricts: filters.filterDistricts.filter((id) => districtById.has(id)),
});

export const statuesIn = ({ districtIds }: Area, among: readonly Statue[]): Statue[] =>
  among.filter(({ districtId }) => districtIds.includes(districtId));

export function useFilters(): Filters {
  const stored = useRecords(
    useShallow(
      ({ settings: { filterCategories, filterDistricts, filterFound, filterStarred } }) => ({
        filterCategories,
        filterDistricts,
        filterFound,
        filterStarred,
      }),
    ),
  );
  return withKnownDistricts(stored);
}

export function useFiltered(among: readonly Statue[]): Filtered {
  const filters = useFilters();
  const finds = useRecords((records) => records.finds);
  const starred = useRecords((records) => records.starred);
  return applyFilters(among, filters, { finds, starred });
}

/** Every statue, or those of the area that a search led to. */
export function useStatuesInScope(): readonly Statue[] {
  const area = useMapTab(({ destination }) =>
    destination && "districtIds" in destination ? destination : null,
  );
  return area ? statuesIn(area, statues) : statues;
}

export const currentFilters = (): Filters => withKnownDistricts(useRecords.getState().settings);

/** For event handlers, which may have changed the filters since the last render. */
export const passingFilters = (among: readonly Statue[], change?: Partial<Filters>): Statue[] =>
  applyFilters(among, { ...currentFilters(), ...change }, useRecords.getState()).shown;

export const shownNow = (change?: Partial<Filters>): Statue[] =>
  passingFilters(useSearch.getState().results?.statues ?? statues, change);

export function changeFilters(change: Partial<Filters>): void {
  clearPick();
  updateSettings(change);
}

/** Districts and "My list" say where to look, so the map goes there rather than stand empty. */
export function changeFiltersInView(change: Partial<Filters>): void {
  changeFilters(change);
  const { filterDistricts, filterStarred } = currentFilters();
  const { visible } = useMapTab.getState();
  if (!visible || (filterDistricts.length === 0 && !filterStarred)) return;
  const shown = shownNow();
  if (change.filterStarred || !shown.some((statue) => boxHolds(visible, statue))) frame(shown);
}
