import { BANKS, type RegionType } from "@statue-hunt/core/catalogue/kinds";
import { type Filtered, toggled } from "@statue-hunt/core/filters/applyFilters";
import {
  type DistrictProgress,
  districtsOnBank,
  groupDistricts,
  visitorNames,
} from "@statue-hunt/core/filters/districtGroups";
import { countOf } from "@statue-hunt/core/wording";
import { StyleSheet, View } from "react-native";
import { districts, statues } from "@/catalogue/statues";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { Pressable } from "@/components/ui/Pressable";
import { Grow, Row } from "@/components/ui/Row";
import { Heading, Text } from "@/components/ui/Text";
import { useRecords } from "@/stores/records";
import { spacing } from "@/theme/tokens";
import { changeFilters, currentFilters } from "./useFilters";

const GROUP_NAMES: Record<RegionType, string> = {
  CAPITAL: "Budapest districts",
  COUNTRYSIDE: "Countryside",
  ABROAD: "Abroad",
};

const toggle = (ids: string[]) =>
  changeFilters({ filterDistricts: toggled(currentFilters().filterDistricts, ids) });

const useChosen = (ids: string[]) =>
  useRecords(({ settings }) => ids.every((id) => settings.filterDistricts.includes(id)));

/** Chooses several districts at once. */
function GroupChip({ text, name, ids }: { text: string; name: string; ids: string[] }) {
  const chosen = useChosen(ids);
  return (
    <Chip
      role="checkbox"
      aria-checked={chosen}
      label={`${name}, all`}
      text={text}
      chosen={chosen}
      onPress={() => toggle(ids)}
    />
  );
}

function GroupHeader({ regionType, rows }: { regionType: RegionType; rows: DistrictProgress[] }) {
  const name = GROUP_NAMES[regionType];
  return (
    <Row wrap style={styles.header}>
      <Heading variant="overline" color="textMuted" aria-level={3}>
        {name}
      </Heading>
      <Row gap="xs" wrap style={styles.chips}>
        {regionType === "CAPITAL" &&
          BANKS.map((bank) => (
            <GroupChip key={bank} text={bank} name={bank} ids={districtsOnBank(districts, bank)} />
          ))}
        <GroupChip text="All" name={name} ids={rows.map(({ district }) => district.id)} />
      </Row>
    </Row>
  );
}

interface DistrictRowProps {
  progress: DistrictProgress;
  /** How many of its statues pass the other filters. */
  matches: number;
}

function DistrictRow({ progress: { district, found, inPlace }, matches }: DistrictRowProps) {
  const chosen = useChosen([district.id]);
  const { title, also } = visitorNames(district);
  const progress = inPlace > 0 ? `${found}/${inPlace} found` : "None left in place";
  return (
    <Pressable
      role="checkbox"
      aria-checked={chosen}
      label={[title, ...also, countOf(matches, "statue"), progress].join(", ")}
      onPress={() => toggle([district.id])}
      style={styles.row}
    >
      <Grow>
        <Text variant="strong" color={matches > 0 ? "text" : "textMuted"}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {[...also, progress.replaceAll(" ", "\u00a0")].join(" · ")}
        </Text>
      </Grow>
      <Text color="textSecondary">{matches}</Text>
      <Icon
        name={chosen ? "checkmark-circle" : "ellipse-outline"}
        size={24}
        color={chosen ? "primary" : "borderStrong"}
      />
    </Pressable>
  );
}

interface DistrictPickerProps {
  filtered: Filtered;
  chosen: string[];
  onClose(): void;
}

function useGroups() {
  const finds = useRecords((records) => records.finds);
  return groupDistricts(districts, statues, finds);
}

export function DistrictPicker({ filtered, chosen, onClose }: DistrictPickerProps) {
  const groups = useGroups();
  const footer = (
    <ButtonRow>
      <Button
        title="Any district"
        disabled={chosen.length === 0}
        onPress={() => changeFilters({ filterDistricts: [] })}
      />
      <Button
        title={`Show ${countOf(filtered.shown.length, "statue")}`}
        variant="primary"
        onPress={onClose}
      />
    </ButtonRow>
  );
  return (
    <ModalSheet title="Districts" footer={footer} onClose={onClose}>
      {groups.map(({ regionType, rows }) => (
        <View key={regionType}>
          <GroupHeader regionType={regionType} rows={rows} />
          {rows.map((row) => (
            <DistrictRow
              key={row.district.id}
              progress={row}
              matches={filtered.counts.byDistrict.get(row.district.id) ?? 0}
            />
          ))}
        </View>
      ))}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: "space-between" },
  chips: { flexShrink: 1 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
  },
});
