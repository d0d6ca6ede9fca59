import type { RegionType } from "@statue-hunt/core/catalogue/kinds";
import { type Filtered, toggled } from "@statue-hunt/core/filters/applyFilters";
import { groupDistricts } from "@statue-hunt/core/filters/districtGroups";
import { countOf } from "@statue-hunt/core/wording";
import { useCallback, useMemo } from "react";
import { districts, statues } from "@/catalogue/statues";
import { AfterPaint } from "@/components/ui/AfterPaint";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Frame } from "@/components/ui/elements";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { useRecords } from "@/stores/records";
import { DistrictRow, GroupRow } from "./DistrictRow";
import { currentFilters } from "./useFilters";

const GROUP_NAMES: Record<RegionType, string> = {
  CAPITAL: "Budapest districts",
  COUNTRYSIDE: "Countryside",
  ABROAD: "Abroad",
};

interface DistrictPickerProps {
  filtered: Filtered;
  chosen: string[];
  onChange(ids: string[]): void;
  onClose(): void;
}

export function DistrictPicker({ filtered, chosen, onChange, onClose }: DistrictPickerProps) {
  const finds = useRecords((records) => records.finds);
  const groups = useMemo(() => groupDistricts(districts, statues, finds), [finds]);
  const toggle = useCallback(
    (...ids: string[]) => onChange(toggled(currentFilters().filterDistricts, ids)),
    [onChange],
  );
  const [capital, ...beyond] = groups.map(({ regionType, rows }) => {
    const ids = rows.map((row) => row.district.id);
    const chosenHere = ids.filter((id) => chosen.includes(id)).length;
    return (
      <Frame key={regionType}>
        <GroupRow
          name={GROUP_NAMES[regionType]}
          checked={chosenHere === ids.length || (chosenHere > 0 && "mixed")}
          onPress={() => toggle(...ids)}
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
      </Frame>
    );
  });
  const footer = (
    <ButtonRow>
      <Button title="Any district" disabled={chosen.length === 0} onPress={() => onChange([])} />
      <Button
        title={`Show ${countOf(filtered.shown.length, "statue")}`}
        look="main"
        onPress={onClose}
      />
    </ButtonRow>
  );
  return (
    <ModalSheet title="Districts" footer={footer} onClose={onClose}>
      {capital}
      <AfterPaint>{beyond}</AfterPaint>
    </ModalSheet>
  );
}
