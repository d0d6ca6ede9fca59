import { toWorld } from "@statue-hunt/core/geo/mercator";
import type { Fix } from "@statue-hunt/core/geo/types";
import { StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { metresPerPoint } from "../camera/projection";
import type { MapColors } from "../look/colors";
import { accuracyShape } from "../scene/shapes";
import { carryTo, type Pose } from "./pose";

const RADIUS = 100;

interface AccuracyDiscProps {
  pose: SharedValue<Pose>;
  fix: Fix;
  colors: MapColors;
}

/** A stretched view. Drawn on the sheets, it would have Android paint them again at every fix. */
export function AccuracyDisc({ pose, fix, colors }: AccuracyDiscProps) {
  const { color, fillOpacity } = accuracyShape(null, colors);
  const { x, y } = toWorld(fix);
  const scaleAtZoomZero = (fix.accuracyMetres ?? 0) / metresPerPoint({ ...fix, zoom: 0 }) / RADIUS;
  const carried = useAnimatedStyle(
    () => ({
      transform: [
        ...carryTo({ x, y }, pose.get()),
        { scale: scaleAtZoomZero * 2 ** pose.get().zoom },
      ],
    }),
    [pose, x, y, scaleAtZoomZero],
  );
  return (
    <Animated.View
      testID="accuracy-disc"
      style={[styles.disc, { backgroundColor: color, opacity: fillOpacity }, carried]}
    />
  );
}

const styles = StyleSheet.create({
  disc: {
    position: "absolute",
    left: "50%",
    top: "50%",
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    marginLeft: -RADIUS,
    marginTop: -RADIUS,
    borderRadius: RADIUS,
    pointerEvents: "none",
  },
});
