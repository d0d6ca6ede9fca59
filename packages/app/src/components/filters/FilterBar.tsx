import { CATEGORIES, CATEGORY_NAMES } from "@statue-hunt/core/catalogue/kinds";
import {
  type Filtered,
  isFiltering,
  NO_FILTERS,
  toggled,
} from "@statue-hunt/core/filters/applyFilters";
import { countOf } from "@statue-hunt/core/wording";
import { CATEGORY_LOOK } from "@statue-hunt/map/categoryLook";
import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { districtById, statues } from "@/catalogue/statues";
import { Chip } from "@/components/ui/Chip";
import { Copy } from "@/components/ui/Copy";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Segmented } from "@/components/ui/Segmented";
import { space } from "@/theme/measures";
import { DistrictPicker } from "./DistrictPicker";
import { changeFilters, useFilters } from "./useFilters";

const FOUND_OPTIONS = [
  { value: "ALL", text: "All" },
  { value: "FOUND", text: "Found" },
  { value: "NOT_FOUND", text: "Not found" },
] as const;

function districtSummary([first, ...more]: string[]): string | undefined {
  if (more.length > 0) return countOf(more.length + 1, "district");
  return first && districtById.get(first)?.shortName;
}

interface FilterBarProps {
  filtered: Filtered;
  onChooseDistricts(ids: string[]): void;
}

export function FilterBar({ filtered, onChooseDistricts }: FilterBarProps) {
  const filters = useFilters();
  const [picking, setPicking] = useState(false);
  const districts = districtSummary(filters.filterDistricts);
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip
          text={districts ?? "Districts"}
          label={districts ? `Districts: ${districts}` : "Districts"}
          chosen={!!districts}
          trailingIcon="chevron-down"
          onPress={() => setPicking(true)}
        />
        {CATEGORIES.map((category) => {
          const count = filtered.counts.byCategory.get(category) ?? 0;
          const chosen = filters.filterCategories.includes(category);
          return (
            <Chip
              key={category}
              role="checkbox"
              aria-checked={chosen}
              label={`${CATEGORY_NAMES[category]}, ${countOf(count, "statue")}`}
              text={CATEGORY_NAMES[category]}
              count={count}
              chosen={chosen}
              badge={CATEGORY_LOOK[category]}
              onPress={() =>
                changeFilters({ filterCategories: toggled(filters.filterCategories, [category]) })
              }
            />
          );
        })}
      </ScrollView>
      <Row wrap gap="xs" style={styles.summary}>
        <Segmented
          label="Show"
          options={FOUND_OPTIONS}
          value={filters.filterFound}
          onChange={(filterFound) => changeFilters({ filterFound })}
        />
        <Row gap="hair">
          <Copy kind="caption" colour="inkSoft" aria-live="polite">
            {`${filtered.shown.length} of ${statues.length} shown`}
          </Copy>
          {isFiltering(filters) && (
            <IconButton
              icon="close-circle-outline"
              label="Clear filters"
              style={styles.clear}
              onPress={() => changeFilters(NO_FILTERS)}
            />
          )}
        </Row>
      </Row>
      {picking && (
        <DistrictPicker
          filtered={filtered}
          chosen={filters.filterDistricts}
          onChange={onChooseDistricts}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { gap: space.sm, paddingHorizontal: space.md },
  summary: { justifyContent: "space-between", paddingHorizontal: space.md },
  clear: { marginRight: -space.md, marginLeft: -space.xs },
});
