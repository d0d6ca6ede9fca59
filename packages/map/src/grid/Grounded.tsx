import { toWorld } from "@statue-hunt/core/geo/mercator";
import type { Point } from "@statue-hunt/core/geo/types";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { carryTo, type Pose } from "./pose";

interface GroundedProps {
  pose: SharedValue<Pose>;
  at: Point;
  size: number;
  anchorY: number;
  zIndex: number;
  children: ReactNode;
}

/** A square that stays on its place as the grid moves. */
export function Grounded({ pose, at, size, anchorY, zIndex, children }: GroundedProps) {
  const { x, y } = toWorld(at);
  const carried = useAnimatedStyle(
    () => ({ transform: carryTo({ x, y }, pose.get()) }),
    [pose, x, y],
  );
  return (
    <Animated.View
      style={[
        styles.centred,
        { marginLeft: -size / 2, marginTop: -size * anchorY, zIndex },
        carried,
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  centred: { position: "absolute", left: "50%", top: "50%", pointerEvents: "box-none" },
});
