import { type Category, CATEGORY_NAMES } from "@statue-hunt/core/catalogue/kinds";
import { toggled } from "@statue-hunt/core/filters/applyFilters";
import { countOf } from "@statue-hunt/core/wording";
import { CATEGORY_LOOK } from "@statue-hunt/map/categoryLook";
import { memo } from "react";
import { Chip } from "@/components/ui/Chip";
import { useRecords } from "@/stores/records";
import { changeFilters, currentFilters } from "./useFilters";

interface CategoryChipProps {
  category: Category;
  count: number;
}

export const CategoryChip = memo(function CategoryChip({ category, count }: CategoryChipProps) {
  const chosen = useRecords(({ settings }) => settings.filterCategories.includes(category));
  const name = CATEGORY_NAMES[category];
  return (
    <Chip
      role="checkbox"
      aria-checked={chosen}
      label={`${name}, ${countOf(count, "statue")}`}
      text={name}
      count={count}
      chosen={chosen}
      badge={CATEGORY_LOOK[category]}
      onPress={() =>
        changeFilters({ filterCategories: toggled(currentFilters().filterCategories, [category]) })
      }
    />
  );
});
