import { memo, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";
import { mapColors, type MapColors } from "../look/colors";
import { markerBox } from "../look/markerBox";
import { GRID_CREDITS } from "../parts/credits";
import { LabelView } from "../parts/LabelView";
import { MapFooter } from "../parts/MapFooter";
import { MapPressable } from "../parts/MapPressable";
import { MarkerButton } from "../parts/MarkerButton";
import { USER_DOT_BOX, UserDot } from "../parts/UserDot";
import { type Label, labelBox } from "../scene/labels";
import { isSelected, type Marker } from "../scene/markers";
import { routeShapes, searchShape, shapesOn } from "../scene/shapes";
import { type Sheet, sheetKey } from "../scene/sheets";
import { footerArea } from "../scene/useLabels";
import type { RendererProps } from "../scene/useScene";
import { useSource } from "../scene/useSource";
import { AccuracyDisc } from "./AccuracyDisc";
import { Grounded } from "./Grounded";
import type { Pose } from "./pose";
import { SheetView } from "./SheetView";
import { useGridCamera } from "./useGridCamera";

/** The phone's map when there are no streets to show. It needs no token, network or map library. */
export function GridMap(props: RendererProps) {
  const { scene, dark, guide, route, user, heading, interactive = true } = props;
  const { viewport, sheets, markers, labels, selected, press, pressBackground } = scene;
  const { pose, moves, doubleTap } = useGridCamera(scene, interactive);
  const colors = mapColors(dark);
  const onPress = interactive ? press : undefined;
  const ground = useCallback((sheet: Sheet) => guide?.groundOn(sheet, dark) ?? [], [guide, dark]);
  const shapes = useCallback(
    (sheet: Sheet) =>
      shapesOn(sheet, [searchShape(selected, colors), ...routeShapes(route, colors)]),
    [selected, route, colors],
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
          {sheets.map((sheet) => (
            <SheetView key={sheetKey(sheet)} {...sheet} {...{ pose, ground, shapes }} />
          ))}
          <UserOnGrid {...{ pose, user, heading, colors }} />
          {labels.map((label) => (
            <GridLabel key={label.key} {...{ pose, label, onPress }} />
          ))}
          {markers.map((marker) => (
            <GridMarker key={marker.key} {...{ pose, marker, onPress }} />
          ))}
        </View>
      </GestureDetector>
      <MapFooter
        camera={viewport.camera}
        credits={GRID_CREDITS}
        colors={colors}
        bottom={footerArea(props).bottom}
      />
    </>
  );
}

interface OnGrid {
  pose: SharedValue<Pose>;
  onPress: ((marker: Marker) => void) | undefined;
}

// React Compiler does not skip the unchanged items of a list, and a pan changes few of them.

const GridMarker = memo(function GridMarker({
  pose,
  marker,
  onPress,
}: OnGrid & { marker: Marker }) {
  return (
    <Grounded pose={pose} at={marker} box={markerBox(marker)} zIndex={Number(isSelected(marker))}>
      <MarkerButton marker={marker} onPress={onPress} />
    </Grounded>
  );
});

const GridLabel = memo(function GridLabel({ pose, label, onPress }: OnGrid & { label: Label }) {
  return (
    <Grounded pose={pose} at={label} box={labelBox(label)} zIndex={0}>
      <LabelView label={label} onPress={onPress} />
    </Grounded>
  );
});

interface UserOnGridProps extends Pick<RendererProps, "user" | "heading"> {
  pose: SharedValue<Pose>;
  colors: MapColors;
}

function UserOnGrid({ pose, user, heading, colors }: UserOnGridProps) {
  const fix = useSource(user);
  return (
    fix && (
      <>
        <AccuracyDisc pose={pose} fix={fix} colors={colors} />
        <Grounded pose={pose} at={fix} box={USER_DOT_BOX} zIndex={2}>
          <UserDot color={colors.user} heading={heading} />
        </Grounded>
      </>
    )
  );
}

const styles = StyleSheet.create({ surface: { position: "absolute", inset: 0, zIndex: 0 } });
