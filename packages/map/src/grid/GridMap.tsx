import { memo, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";
import { mapColors, type MapColors } from "../look/colors";
import { markerBox } from "../look/markerBox";
import { GRID_CREDITS } from "../parts/credits";
import { MapFooter } from "../parts/MapFooter";
import { MapPressable } from "../parts/MapPressable";
import { MarkerButton, type MarkerButtonProps } from "../parts/MarkerButton";
import { USER_DOT_SIZE, UserDot } from "../parts/UserDot";
import { isSelected } from "../scene/markers";
import { gridShape, riverShape, routeShapes, searchShape } from "../scene/shapes";
import { sheetFor, sheetServes } from "../scene/sheet";
import { useFix } from "../scene/useFix";
import type { RendererProps } from "../scene/useScene";
import type { FixSource } from "../types";
import { AccuracyDisc } from "./AccuracyDisc";
import { Grounded } from "./Grounded";
import type { Pose } from "./pose";
import { ShapeSheet } from "./ShapeSheet";
import { useGridCamera } from "./useGridCamera";

/** The phone's map when there are no streets to show. It needs no token, network or map library. */
export function GridMap({
  scene,
  dark,
  river,
  route,
  user,
  insets,
  interactive = true,
}: RendererProps) {
  const { viewport, markers, selected, press, pressBackground } = scene;
  const { pose, moves, doubleTap } = useGridCamera(scene, interactive);
  const colors = mapColors(dark);
  const [sheet, setSheet] = useState(() => sheetFor(viewport));
  if (!sheetServes(sheet, viewport)) setSheet(sheetFor(viewport));
  const shapes = useMemo(
    () => [
      riverShape(river, sheet.camera, colors),
      gridShape(sheet, colors),
      searchShape(selected, colors),
      ...routeShapes(route, colors),
    ],
    [sheet, river, selected, route, colors],
  );
  return (
    <>
      <GestureDetector gesture={moves}>
        <View collapsable={false} style={[styles.surface, { backgroundColor: colors.ground }]}>
          <GestureDetector gesture={doubleTap}>
            <View collapsable={false} style={StyleSheet.absoluteFill}>
              {/* Not a tap gesture: on Android that would also hear a tap on a marker above it. */}
              {interactive && (
                <MapPressable
                  testID="grid-ground"
                  accessible={false}
                  tabIndex={-1}
                  onPress={pressBackground}
                  style={StyleSheet.absoluteFill}
                />
              )}
            </View>
          </GestureDetector>
          <ShapeSheet pose={pose} sheet={sheet} shapes={shapes} />
          <UserOnGrid pose={pose} user={user} colors={colors} />
          {markers.map((marker) => (
            <GridMarker
              key={marker.key}
              pose={pose}
              marker={marker}
              onPress={interactive ? press : undefined}
            />
          ))}
        </View>
      </GestureDetector>
      <MapFooter
        camera={viewport.camera}
        credits={GRID_CREDITS}
        colors={colors}
        bottom={insets?.bottom ?? 0}
      />
    </>
  );
}

const GridMarker = memo(function GridMarker({
  pose,
  ...button
}: MarkerButtonProps & { pose: SharedValue<Pose> }) {
  const { marker } = button;
  return (
    <Grounded pose={pose} at={marker} {...markerBox(marker)} zIndex={Number(isSelected(marker))}>
      <MarkerButton {...button} />
    </Grounded>
  );
});

interface UserOnGridProps {
  pose: SharedValue<Pose>;
  user: FixSource | undefined;
  colors: MapColors;
}

const UserOnGrid = memo(function UserOnGrid({ pose, user, colors }: UserOnGridProps) {
  const fix = useFix(user);
  return (
    fix && (
      <>
        <AccuracyDisc pose={pose} fix={fix} colors={colors} />
        <Grounded pose={pose} at={fix} size={USER_DOT_SIZE} anchorY={0.5} zIndex={2}>
          <UserDot color={colors.user} />
        </Grounded>
      </>
    )
  );
});

const styles = StyleSheet.create({ surface: { position: "absolute", inset: 0, zIndex: 0 } });
