import { CATEGORIES, type Category, CATEGORY_NAMES } from "@statue-hunt/core/catalogue/kinds";
import { type Filtered, toggled } from "@statue-hunt/core/filters/applyFilters";
import { summariseDistricts } from "@statue-hunt/core/filters/districtGroups";
import { countOf } from "@statue-hunt/core/wording";
import { CATEGORY_LOOK } from "@statue-hunt/map/categoryLook";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { districts } from "@/catalogue/statues";
import { Chip } from "@/components/ui/Chip";
import { Segmented } from "@/components/ui/Segmented";
import { frame, useMapTab } from "@/stores/mapTab";
import { useRecords } from "@/stores/records";
import { size, spacing } from "@/theme/tokens";
import { useIsWide } from "../layout";
import { usePanels } from "../usePanels";
import { changeFiltersInView, currentFilters, shownNow, useFilters } from "./useFilters";

export const FILTER_BAR_HEIGHT = 2 * size.touch;

const FOUND_OPTIONS = [
  { value: "ALL", text: "All" },
  { value: "FOUND", text: "Found" },
  { value: "NOT_FOUND", text: "Not found" },
] as const;

/** Fills the width, and scrolls only when enlarged text outgrows it. */
function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

interface CategoryChipProps {
  category: Category;
  count: number;
  isWide: boolean;
}

function CategoryChip({ category, count, isWide }: CategoryChipProps) {
  const chosen = useRecords(({ settings }) => settings.filterCategories.includes(category));
  const name = CATEGORY_NAMES[category];
  const look = CATEGORY_LOOK[category];
  return (
    <Chip
      floating
      role="checkbox"
      aria-checked={chosen}
      label={`${name}, ${countOf(count, "statue")}`}
      text={name}
      chosen={chosen}
      fill={look.color}
      badge={isWide ? look : undefined}
      onPress={() =>
        changeFiltersInView({
          filterCategories: toggled(currentFilters().filterCategories, [category]),
        })
      }
    />
  );
}

const openPicker = () => useMapTab.setState({ districtsBefore: currentFilters().filterDistricts });

function closePicker() {
  const { districtsBefore } = useMapTab.getState();
  const chosen = currentFilters().filterDistricts;
  useMapTab.setState({ districtsBefore: null });
  if (chosen.length > 0 && String(chosen) !== String(districtsBefore)) frame(shownNow());
}

export function FilterBar({ filtered }: { filtered: Filtered }) {
  const { filterDistricts, filterFound, filterStarred } = useFilters();
  const panels = usePanels();
  const isWide = useIsWide();
  const picking = useMapTab((tab) => tab.districtsBefore !== null);
  const where = summariseDistricts(districts, filterDistricts);

  return (
    <>
      <ChipRow>
        {CATEGORIES.map((category) => (
          <CategoryChip
            key={category}
            category={category}
            count={filtered.counts.byCategory.get(category) ?? 0}
            isWide={isWide}
          />
        ))}
      </ChipRow>
      <ChipRow>
        <Chip
          floating
          text={where ?? "Districts"}
          label={where ? `Districts: ${where}` : "Districts"}
          chosen={!!where}
          trailingIcon={isWide ? "chevron-down" : undefined}
          onPress={openPicker}
        />
        <Segmented
          label="Show"
          options={FOUND_OPTIONS}
          value={filterFound}
          onChange={(filterFound) => changeFiltersInView({ filterFound })}
        />
        <Chip
          floating
          role="checkbox"
          aria-checked={filterStarred}
          label="My list"
          text="My list"
          icon={isWide ? "star" : undefined}
          chosen={filterStarred}
          onPress={() => changeFiltersInView({ filterStarred: !filterStarred })}
        />
      </ChipRow>
      {picking && panels && (
        <panels.DistrictPicker filtered={filtered} chosen={filterDistricts} onClose={closePicker} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.sm },
});
