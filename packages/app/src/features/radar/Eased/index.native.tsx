import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from "react-native-reanimated";
import { EASE_MS, type EasedProps } from "./types";

// No easing in: each new heading restarts the glide, which would then never get going.
const GLIDE = { duration: EASE_MS, easing: Easing.out(Easing.quad) };

export function Eased({ motion, to, children }: EasedProps) {
  const amount = useDerivedValue(() => withTiming(to, GLIDE));
  const moved = useAnimatedStyle(() => ({
    transform: [
      motion === "turn" ? { rotate: `${amount.get()}deg` } : { translateX: amount.get() },
    ],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, moved]}>{children}</Animated.View>;
}
