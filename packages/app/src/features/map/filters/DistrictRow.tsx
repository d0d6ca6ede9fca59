import type { DistrictProgress } from "@statue-hunt/core/filters/districtGroups";
import { countOf } from "@statue-hunt/core/wording";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Copy } from "@/components/ui/Copy";
import { Icon } from "@/components/ui/Icon";
import { Grow } from "@/components/ui/Row";
import { Tappable } from "@/components/ui/Tappable";
import { space } from "@/theme/measures";

interface Choice {
  checked: boolean | "mixed";
  onPress(): void;
}

function CheckRow({
  label,
  checked,
  onPress,
  children,
}: Choice & { label: string; children: ReactNode }) {
  const box =
    checked === "mixed" ? "remove-circle" : checked ? "checkmark-circle" : "ellipse-outline";
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      label={label}
      onPress={onPress}
      style={styles.row}
    >
      {children}
      <Icon name={box} size={24} colour={checked ? "accent" : "outline"} />
    </Tappable>
  );
}

interface GroupRowProps {
  name: string;
  rows: DistrictProgress[];
  checked: Choice["checked"];
  onToggle(...districtIds: string[]): void;
}

export const GroupRow = memo(function GroupRow({ name, rows, checked, onToggle }: GroupRowProps) {
  return (
    <CheckRow
      checked={checked}
      onPress={() => onToggle(...rows.map((row) => row.district.id))}
      label={`${name}, all`}
    >
      <Grow>
        <Copy kind="overline" colour="inkQuiet">
          {name}
        </Copy>
      </Grow>
      <Copy kind="caption" colour="accentInk">
        All
      </Copy>
    </CheckRow>
  );
});

interface DistrictRowProps {
  progress: DistrictProgress;
  /** How many of its statues pass the other filters. */
  matches: number;
  checked: boolean;
  onToggle(districtId: string): void;
}

export const DistrictRow = memo(function DistrictRow({
  progress: { district, found, inPlace },
  matches,
  checked,
  onToggle,
}: DistrictRowProps) {
  const progress = inPlace > 0 ? `${found}/${inPlace} found` : "None left in place";
  return (
    <CheckRow
      checked={checked}
      onPress={() => onToggle(district.id)}
      label={`${district.name}, ${countOf(matches, "statue")}, ${progress}`}
    >
      <Grow>
        <Copy kind="strong" colour={matches > 0 ? "ink" : "inkQuiet"}>
          {district.name}
        </Copy>
        <Copy kind="caption" colour={found > 0 ? "accentInk" : "inkQuiet"}>
          {progress}
        </Copy>
      </Grow>
      <Copy colour="inkSoft">{matches}</Copy>
    </CheckRow>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.xs + space.hair,
  },
});
