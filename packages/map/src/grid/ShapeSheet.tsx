import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { Path, Svg } from "react-native-svg";

import type { Viewport } from "../camera/projection";
import { SHEET_OVERSCAN } from "../scene/sheet";
import { shapePath } from "../scene/shapePath";
import type { Shape } from "../scene/shapes";
import { carryTo, type Pose, poseOf } from "./pose";

interface ShapeSheetProps {
  pose: SharedValue<Pose>;
  sheet: Viewport;
  shapes: Shape[];
}

/** Shapes drawn once for one camera, then slid and stretched to follow the live one. */
export const ShapeSheet = memo(function ShapeSheet(props: ShapeSheetProps) {
  const { lat, lon, zoom } = props.sheet.camera;
  // A mounted view would get its new transform a frame after its new drawing, and would jump.
  return (
    props.shapes.some((shape) => shape.lines.length > 0) && (
      <Sheet key={[lat, lon, zoom].join()} {...props} />
    )
  );
});

function Sheet({ pose, sheet, shapes }: ShapeSheetProps) {
  const { x, y, zoom } = poseOf(sheet.camera);
  const carried = useAnimatedStyle(
    () => ({
      transform: [...carryTo({ x, y }, pose.get()), { scale: 2 ** (pose.get().zoom - zoom) }],
    }),
    [pose, x, y, zoom],
  );
  return (
    <Animated.View style={[styles.sheet, carried]}>
      <Svg width={sheet.width} height={sheet.height}>
        {shapes.map((shape) => (
          <Path
            key={shape.id}
            d={shapePath(shape, sheet)}
            stroke={shape.color}
            strokeWidth={shape.width}
            strokeDasharray={shape.dash}
            strokeLinecap="round"
            strokeLinejoin="round"
            fill={shape.fillOpacity ? shape.color : "none"}
            fillOpacity={shape.fillOpacity}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: "absolute",
    left: -SHEET_OVERSCAN,
    top: -SHEET_OVERSCAN,
    pointerEvents: "none",
  },
});
