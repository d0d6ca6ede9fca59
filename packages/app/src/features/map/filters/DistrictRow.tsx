import type { DistrictProgress } from "@statue-hunt/core/filters/districtGroups";
import { countOf } from "@statue-hunt/core/wording";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/components/ui/Text";
import { Icon } from "@/components/ui/Icon";
import { Grow } from "@/components/ui/Row";
import { Pressable } from "@/components/ui/Pressable";
import { spacing } from "@/theme/tokens";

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
    <Pressable
      role="checkbox"
      aria-checked={checked}
      label={label}
      onPress={onPress}
      style={styles.row}
    >
      {children}
      <Icon name={box} size={24} color={checked ? "primary" : "borderStrong"} />
    </Pressable>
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
        <Text variant="overline" color="textMuted">
          {name}
        </Text>
      </Grow>
      <Text variant="caption" color="primaryText">
        All
      </Text>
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
        <Text variant="strong" color={matches > 0 ? "text" : "textMuted"}>
          {district.name}
        </Text>
        <Text variant="caption" color={found > 0 ? "primaryText" : "textMuted"}>
          {progress}
        </Text>
      </Grow>
      <Text color="textSecondary">{matches}</Text>
    </CheckRow>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
  },
});
