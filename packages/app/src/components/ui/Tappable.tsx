import type { KeyboardEvent } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { size } from "@/theme/measures";

export interface TappableProps extends Omit<PressableProps, "style"> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** react-native-web answers the space bar on buttons only, not on checkboxes, radios or tabs. */
function clickOnSpace(event: KeyboardEvent<HTMLElement>) {
  if (event.key !== " ") return;
  event.preventDefault();
  event.currentTarget.click();
}

/** The one pressable: always labelled, large enough for a thumb, and visibly pressed. */
export function Tappable({ label, role = "button", style, ...rest }: TappableProps) {
  return (
    <Pressable
      {...rest}
      {...(Platform.OS === "web" && role !== "button" && { onKeyDown: clickOnSpace })}
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.touch, minHeight: size.touch },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
