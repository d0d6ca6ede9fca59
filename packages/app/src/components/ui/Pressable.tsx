import type { KeyboardEvent, ReactNode } from "react";
import {
  type GestureResponderEvent,
  Platform,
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
  // react-native-web gives the space bar to buttons only.
  const needsSpaceKey = Platform.OS === "web" && role !== "button";
  function pressOnSpace(event: KeyboardEvent) {
    if (event.key !== " ") return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }
  return (
    <NativePressable
      {...rest}
      {...(needsSpaceKey && { onKeyDown: pressOnSpace })}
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
