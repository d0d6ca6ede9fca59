import { typeScale } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";
import { useInputBox } from "../Field";
import type { DateInputProps } from "./types";

export function DateInput({ label, day, latest, onChange }: DateInputProps) {
  const box = useInputBox();
  const color = usePalette().ink;
  return (
    <input
      type="date"
      aria-label={label}
      value={day}
      max={latest}
      onChange={(event) => onChange(event.target.value)}
      style={{ ...box, ...typeScale.field, color, fontFamily: "system-ui, sans-serif" }}
    />
  );
}
