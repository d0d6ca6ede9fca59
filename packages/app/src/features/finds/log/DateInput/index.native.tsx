import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { calendarDay } from "@statue-hunt/core/records/findRules";
import dayjs from "dayjs";
import { Platform, StyleSheet } from "react-native";
import { Copy } from "@/components/ui/Copy";
import { Icon } from "@/components/ui/Icon";
import { Tappable } from "@/components/ui/Tappable";
import { size } from "@/theme/measures";
import { typeScale } from "@/theme/typeScale";
import { usePalette } from "@/theme/usePalette";
import { formatDay } from "@/components/finds/formatDay";
import { useInputBox } from "../Field";
import type { DateInputProps } from "./types";

export function DateInput({ label, day, latest, onChange }: DateInputProps) {
  const box = useInputBox();
  const { accent } = usePalette();
  // dayjs reads a bare day as local midnight; Date would read it as UTC, and slip a day westwards.
  const calendar = {
    value: dayjs(day).toDate(),
    maximumDate: dayjs(latest).endOf("day").toDate(),
    onValueChange: (_event: unknown, date: Date) => onChange(calendarDay(date)),
  };

  if (Platform.OS === "ios")
    return (
      <DateTimePicker
        {...calendar}
        display="compact"
        accessibilityLabel={label}
        accentColor={accent}
        style={styles.compact}
      />
    );
  return (
    <Tappable
      label={label}
      aria-valuetext={formatDay(day)}
      onPress={() => DateTimePickerAndroid.open(calendar)}
      style={[box, styles.opener]}
    >
      <Copy style={typeScale.field}>{formatDay(day)}</Copy>
      <Icon name="calendar-outline" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  compact: { alignSelf: "flex-start", minHeight: size.touch },
  opener: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
