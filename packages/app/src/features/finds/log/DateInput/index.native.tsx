import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { calendarDay } from "@statue-hunt/core/records/findRules";
import dayjs from "dayjs";
import { Platform, StyleSheet } from "react-native";
import { Text } from "@/components/ui/Text";
import { Icon } from "@/components/ui/Icon";
import { Pressable } from "@/components/ui/Pressable";
import { size } from "@/theme/tokens";
import { typography } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";
import { formatDay } from "@/components/finds/formatDay";
import { useInputBox } from "../Field";
import type { DateInputProps } from "./types";

export function DateInput({ label, day, latest, onChange }: DateInputProps) {
  const box = useInputBox();
  const { primary } = useTheme().colors;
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
        accentColor={primary}
        style={styles.compact}
      />
    );
  return (
    <Pressable
      label={label}
      aria-valuetext={formatDay(day)}
      onPress={() => DateTimePickerAndroid.open(calendar)}
      style={[box, styles.opener]}
    >
      <Text style={typography.field}>{formatDay(day)}</Text>
      <Icon name="calendar-outline" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  compact: { alignSelf: "flex-start", minHeight: size.touch },
  opener: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
