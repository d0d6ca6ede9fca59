import type { RegionType } from "@statue-hunt/core/catalogue/kinds";
import { type Filtered, toggled } from "@statue-hunt/core/filters/applyFilters";
import { groupDistricts } from "@statue-hunt/core/filters/districtGroups";
import { countOf } from "@statue-hunt/core/wording";
import { createContext, use, useCallback, useMemo } from "react";
import { View } from "react-native";
import { districts, statues } from "@/catalogue/statues";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { useRecords } from "@/stores/records";
import { DistrictRow, GroupRow } from "./DistrictRow";
import { currentFilters } from "./useFilters";

const GROUP_NAMES: Record<RegionType, string> = {
  CAPITAL: "Budapest districts",
  COUNTRYSIDE: "Countryside",
  ABROAD: "Abroad",
};

interface Choice {
  filtered: Filtered;
  chosen: string[];
  onChange(ids: string[]): void;
}

interface Closable {
  onClose(): void;
}

/** A choice reaches the rows and the footer without rendering the modal around them again. */
const ChoiceContext = createContext<Choice>(null!);

function Groups() {
  const { filtered, chosen, onChange } = use(ChoiceContext);
  const finds = useRecords((records) => records.finds);
  const groups = useMemo(() => groupDistricts(districts, statues, finds), [finds]);
  const toggle = useCallback(
    (...ids: string[]) => onChange(toggled(currentFilters().filterDistricts, ids)),
    [onChange],
  );
  return groups.map(({ regionType, rows }) => {
    const chosenHere = rows.filter((row) => chosen.includes(row.district.id)).length;
    return (
      <View key={regionType}>
        <GroupRow
          name={GROUP_NAMES[regionType]}
          rows={rows}
          checked={chosenHere === rows.length || (chosenHere > 0 && "mixed")}
          onToggle={toggle}
        />
        {rows.map((row) => (
          <DistrictRow
            key={row.district.id}
            progress={row}
            matches={filtered.counts.byDistrict.get(row.district.id) ?? 0}
            checked={chosen.includes(row.district.id)}
            onToggle={toggle}
          />
        ))}
      </View>
    );
  });
}

function Footer({ onClose }: Closable) {
  const { filtered, chosen, onChange } = use(ChoiceContext);
  return (
    <ButtonRow>
      <Button title="Any district" disabled={chosen.length === 0} onPress={() => onChange([])} />
      <Button
        title={`Show ${countOf(filtered.shown.length, "statue")}`}
        variant="primary"
        onPress={onClose}
      />
    </ButtonRow>
  );
}

function Sheet({ onClose }: Closable) {
  return (
    <ModalSheet title="Districts" footer={<Footer onClose={onClose} />} onClose={onClose}>
      <Groups />
    </ModalSheet>
  );
}

export function DistrictPicker({ onClose, ...choice }: Choice & Closable) {
  return (
    <ChoiceContext value={choice}>
      <Sheet onClose={onClose} />
    </ChoiceContext>
  );
}
