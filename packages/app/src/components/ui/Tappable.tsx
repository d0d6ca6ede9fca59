import { StyleSheet } from "react-native";
import { size } from "@/theme/measures";
import { TouchTarget } from "./elements";
import type { TouchTargetProps } from "./elements/types";

export interface TappableProps extends TouchTargetProps {
  /** What a screen reader says. */
  label: string;
}

/** The one pressable: always labelled, large enough for a thumb, and visibly pressed. */
export function Tappable({ label, role = "button", style, ...rest }: TappableProps) {
  return (
    <TouchTarget
      {...rest}
      role={role}
      aria-label={label}
      style={[styles.target, style, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.touch, minHeight: size.touch },
  disabled: { opacity: 0.45 },
});
