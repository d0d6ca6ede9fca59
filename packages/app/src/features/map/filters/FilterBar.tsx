import {
  type Filtered,
  isFiltering,
  NO_FILTERS,
  type Filters,
} from "@statue-hunt/core/filters/applyFilters";
import { useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import { statues } from "@/catalogue/statues";
import { Text } from "@/components/ui/Text";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { spacing } from "@/theme/tokens";
import { DistrictPicker } from "./DistrictPicker";
import { FilterChips } from "./FilterChips";
import { FoundToggle } from "./FoundToggle";
import { changeFilters } from "./useFilters";

interface FilterBarProps {
  filters: Filters;
  filtered: Filtered;
  onChooseDistricts(ids: string[]): void;
}

export function FilterBar({ filters, filtered, onChooseDistricts }: FilterBarProps) {
  const [picking, setPicking] = useState(false);
  const openPicker = useCallback(() => setPicking(true), []);
  const closePicker = useCallback(() => setPicking(false), []);
  return (
    <>
      <FilterChips
        districtIds={filters.filterDistricts}
        counts={filtered.counts.byCategory}
        onPickDistricts={openPicker}
      />
      <Row wrap gap="xs" style={styles.summary}>
        <FoundToggle value={filters.filterFound} />
        <Row gap="xxs">
          <Text variant="caption" color="textSecondary" aria-live="polite">
            {`${filtered.shown.length} of ${statues.length} shown`}
          </Text>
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
          onClose={closePicker}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: "space-between", paddingHorizontal: spacing.md },
  clear: { marginRight: -spacing.md, marginLeft: -spacing.xs },
});
