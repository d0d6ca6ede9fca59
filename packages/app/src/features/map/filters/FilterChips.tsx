import { CATEGORIES, type Category } from "@statue-hunt/core/catalogue/kinds";
import { countOf } from "@statue-hunt/core/wording";
import { ScrollView, StyleSheet } from "react-native";
import { districtById } from "@/catalogue/statues";
import { Chip } from "@/components/ui/Chip";
import { spacing } from "@/theme/tokens";
import { CategoryChip } from "./CategoryChip";

interface FilterChipsProps {
  districtIds: string[];
  counts: Map<Category, number>;
  onPickDistricts(): void;
}

function districtSummary([first, ...more]: string[]): string | undefined {
  if (more.length > 0) return countOf(more.length + 1, "district");
  return first && districtById.get(first)?.shortName;
}

export function FilterChips({ districtIds, counts, onPickDistricts }: FilterChipsProps) {
  const districts = districtSummary(districtIds);
  return (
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
        onPress={onPickDistricts}
      />
      {CATEGORIES.map((category) => (
        <CategoryChip key={category} category={category} count={counts.get(category) ?? 0} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { gap: spacing.sm, paddingHorizontal: spacing.md } });
