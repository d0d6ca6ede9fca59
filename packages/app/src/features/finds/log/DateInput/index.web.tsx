import type { CSSProperties } from "react";
import { Copy } from "@/components/ui/Copy";
import { typeScale } from "@/theme/typeScale";
import { useInputBox } from "../Field";
import type { DateInputProps } from "./types";

export function DateInput({ label, day, latest, onChange }: DateInputProps) {
  const box = useInputBox();
  return (
    <Copy style={typeScale.field}>
      <input
        type="date"
        aria-label={label}
        value={day}
        max={latest}
        onChange={(event) => onChange(event.target.value)}
        style={{ ...box, ...likeCopy }}
      />
    </Copy>
  );
}

const likeCopy: CSSProperties = {
  width: "100%",
  boxSizing: "border-box",
  font: "inherit",
  color: "inherit",
};
