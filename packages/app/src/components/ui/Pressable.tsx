import type { ReactNode } from "react";
import {
  type GestureResponderEvent,
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { isDoubleTap } from "@/services/doubleTap";
import { size } from "@/theme/tokens";

export interface PressableProps extends NativePressableProps {
  /** What a screen reader says. */
  label: string;
  /** Every tap counts, however quick: for zooming and stepping. Otherwise a double tap is one. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  onPress(): void;
}

/** React Native's Pressable: always labelled, large enough for a thumb, and visibly pressed. */
export function Pressable({
  label,
  role = "button",
  repeatable,
  style,
  onPress,
  ...rest
}: PressableProps) {
  function press({ nativeEvent, timeStamp }: GestureResponderEvent) {
    const { pageX, pageY, timestamp } = nativeEvent;
    if (repeatable || !isDoubleTap({ pageX, pageY, timestamp: timestamp ?? timeStamp })) onPress();
  }
  return (
    <NativePressable
      {...rest}
      role={role}
      aria-label={label}
      onPress={press}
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
