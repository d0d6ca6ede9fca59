import {
  type Filtered,
  isFiltering,
  NO_FILTERS,
  type Filters,
} from "@statue-hunt/core/filters/applyFilters";
import { useAfterPaint } from "@statue-hunt/map/afterPaint";
import { useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import { statues } from "@/catalogue/statues";
import { Copy } from "@/components/ui/Copy";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { space } from "@/theme/measures";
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
  // The pins and the control that was pressed answer first.
  const districtIds = useAfterPaint(filters.filterDistricts);
  const counts = useAfterPaint(filtered.counts.byCategory);
  return (
    <>
      <FilterChips districtIds={districtIds} counts={counts} onPickDistricts={openPicker} />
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
          onClose={closePicker}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: "space-between", paddingHorizontal: space.md },
  clear: { marginRight: -space.md, marginLeft: -space.xs },
});
