import { toWorld } from "@statue-hunt/core/geo/mercator";
import type { Point } from "@statue-hunt/core/geo/types";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import type { Placement } from "../look/markerBox";
import { carryTo, type Pose } from "./pose";

interface GroundedProps {
  pose: SharedValue<Pose>;
  at: Point;
  box: Placement;
  zIndex: number;
  children: ReactNode;
}

/** A view that stays on its place as the grid moves. */
export function Grounded({ pose, at, box, zIndex, children }: GroundedProps) {
  const { x, y } = toWorld(at);
  const carried = useAnimatedStyle(
    () => ({ transform: carryTo({ x, y }, pose.get()) }),
    [pose, x, y],
  );
  return (
    <Animated.View
      style={[
        styles.centred,
        { marginLeft: box.left, marginTop: box.top, width: box.width, height: box.height, zIndex },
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
