import type { CSSProperties } from "react";
import { Text } from "@/components/ui/Text";
import { typography } from "@/theme/typography";
import { useInputBox } from "../Field";
import type { DateInputProps } from "./types";

export function DateInput({ label, day, latest, onChange }: DateInputProps) {
  const box = useInputBox();
  return (
    <Text style={typography.field}>
      <input
        type="date"
        aria-label={label}
        value={day}
        max={latest}
        onChange={(event) => onChange(event.target.value)}
        style={{ ...box, ...likeText }}
      />
    </Text>
  );
}

const likeText: CSSProperties = {
  width: "100%",
  boxSizing: "border-box",
  font: "inherit",
  color: "inherit",
};
