import { CATEGORIES } from "@statue-hunt/core/catalogue/kinds";
import {
  type Filtered,
  isFiltering,
  NO_FILTERS,
  type Filters,
} from "@statue-hunt/core/filters/applyFilters";
import { countOf } from "@statue-hunt/core/wording";
import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { districtById, statues } from "@/catalogue/statues";
import { Chip } from "@/components/ui/Chip";
import { Copy } from "@/components/ui/Copy";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { space } from "@/theme/measures";
import { CategoryChip } from "./CategoryChip";
import { DistrictPicker } from "./DistrictPicker";
import { FoundToggle } from "./FoundToggle";
import { changeFilters } from "./useFilters";

function districtSummary([first, ...more]: string[]): string | undefined {
  if (more.length > 0) return countOf(more.length + 1, "district");
  return first && districtById.get(first)?.shortName;
}

interface FilterBarProps {
  filters: Filters;
  filtered: Filtered;
  onChooseDistricts(ids: string[]): void;
}

export function FilterBar({ filters, filtered, onChooseDistricts }: FilterBarProps) {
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
        {CATEGORIES.map((category) => (
          <CategoryChip
            key={category}
            category={category}
            count={filtered.counts.byCategory.get(category) ?? 0}
            chosen={filters.filterCategories.includes(category)}
          />
        ))}
      </ScrollView>
      <Row wrap gap="xs" style={styles.summary}>
        <FoundToggle value={filters.filterFound} />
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
