import { memo, useMemo } from "react";
import { StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { Path, Svg } from "react-native-svg";
import { worldSize } from "../camera/projection";
import type { Stroke } from "../look/drawing";
import { type Sheet, SHEET_SIZE, UNITS_PER_POINT } from "../scene/sheets";
import { carryTo, type Pose } from "./pose";

/** Each sheet overlaps the next by a point, so that no hairline shows between them. */
const SIDE = SHEET_SIZE + 1;
const VIEW_BOX = `0 0 ${SIDE * UNITS_PER_POINT} ${SIDE * UNITS_PER_POINT}`;

interface SheetViewProps extends Sheet {
  pose: SharedValue<Pose>;
  ground(sheet: Sheet): Stroke[];
  /** Apart from the ground, as a route changes with every step. */
  shapes(sheet: Sheet): Stroke[];
}

/** A path that has not changed is left alone, and Android then keeps the sheet's bitmap. */
const SteadyPath = memo(Path);

const paths = (strokes: Stroke[]) =>
  strokes.map((stroke, place) => <SteadyPath key={place} {...stroke} />);

/** One sheet, painted once and then slid and stretched on the UI thread to follow the camera. */
export const SheetView = memo(function SheetView(props: SheetViewProps) {
  const { pose, ground, shapes, zoom, column, row } = props;
  const x = (column * SHEET_SIZE + SIDE / 2) / worldSize(zoom);
  const y = (row * SHEET_SIZE + SIDE / 2) / worldSize(zoom);
  const carried = useAnimatedStyle(
    () => ({
      transform: [...carryTo({ x, y }, pose.get()), { scale: 2 ** (pose.get().zoom - zoom) }],
    }),
    [pose, x, y, zoom],
  );
  const below = useMemo(() => paths(ground({ zoom, column, row })), [ground, zoom, column, row]);
  const above = paths(shapes({ zoom, column, row }));
  return (
    <Animated.View aria-hidden testID="map-sheet" style={[styles.sheet, carried]}>
      {below.length + above.length > 0 && (
        <Svg width={SIDE} height={SIDE} viewBox={VIEW_BOX} strokeLinejoin="round">
          {below}
          {above}
        </Svg>
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  sheet: {
    position: "absolute",
    left: "50%",
    top: "50%",
    width: SIDE,
    height: SIDE,
    marginLeft: -SIDE / 2,
    marginTop: -SIDE / 2,
    pointerEvents: "none",
  },
});
