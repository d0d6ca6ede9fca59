import { MarkerView } from "@rnmapbox/maps";
import { toLonLat } from "@statue-hunt/core/geo/sphere";
import { shifted } from "../camera/projection";
import { mapColors } from "../look/colors";
import { markerBox } from "../look/markerBox";
import { LabelView } from "../parts/LabelView";
import { MapPressable } from "../parts/MapPressable";
import { MarkerButton } from "../parts/MarkerButton";
import { USER_DOT_SIZE, UserDot } from "../parts/UserDot";
import { isSelected, type Marker } from "../scene/markers";
import { accuracyShape, facingShape, routeShapes, searchShape } from "../scene/shapes";
import { markerBeneath } from "../scene/taps";
import { useSource } from "../scene/useSource";
import type { RendererProps } from "../scene/useScene";
import { MapboxShape } from "./MapboxShape";

/** The one Mapbox style is a light one. */
export const MAPBOX_COLORS = mapColors(false);

function anchorOf(marker: Marker) {
  const { left, top, width, height } = markerBox(marker);
  return { x: -left / width, y: -top / height };
}

/** No symbol layer is used: one whose font is not cached disappears whole when offline. */
export function MapboxContent({ scene, route, user, heading, interactive = true }: RendererProps) {
  const { viewport, markers, labels, selected, press } = scene;
  const shapes = [searchShape(selected, MAPBOX_COLORS), ...routeShapes(route, MAPBOX_COLORS)];
  const onPress = interactive ? press : undefined;
  return (
    <>
      {shapes.map((shape) => (
        <MapboxShape key={shape.id} shape={shape} />
      ))}
      {labels.map((label) => (
        // An anchor cannot lie outside its view, so a name beside a pin gets a place of its own.
        <MarkerView
          key={label.key}
          coordinate={toLonLat(
            shifted(label, label.offset.x, label.offset.y, viewport.camera.zoom),
          )}
          allowOverlap
        >
          <LabelView label={label} onPress={onPress} />
        </MarkerView>
      ))}
      {markers.map((marker) => (
        <MarkerView
          key={marker.key}
          coordinate={toLonLat(marker)}
          anchor={anchorOf(marker)}
          isSelected={isSelected(marker)}
          allowOverlap
        >
          <MarkerButton marker={marker} onPress={onPress} />
        </MarkerView>
      ))}
      <UserOnMapbox {...{ user, heading, scene, interactive }} />
    </>
  );
}

/** The app's own position, since Mapbox's puck would start a second location watch. */
function UserOnMapbox({
  user,
  heading,
  scene,
  interactive,
}: Pick<RendererProps, "user" | "heading" | "scene" | "interactive">) {
  const fix = useSource(user);
  const facing = facingShape(fix, useSource(heading), scene.viewport.camera.zoom, MAPBOX_COLORS);

  // The dot lies above the pins, and only Android's MarkerView has code to let a touch through.
  function passTapOn() {
    const marker = fix && markerBeneath(fix, USER_DOT_SIZE, scene.markers, scene.viewport);
    if (marker) scene.press(marker);
    else scene.pressBackground();
  }

  return (
    <>
      <MapboxShape shape={accuracyShape(fix, MAPBOX_COLORS)} />
      {/* As part of the dot, the cone would take the taps meant for pins near it. */}
      <MapboxShape shape={facing} />
      {fix && (
        <MarkerView coordinate={toLonLat(fix)} allowOverlap isSelected>
          <MapPressable
            accessible={false}
            tabIndex={-1}
            disabled={!interactive}
            onPress={passTapOn}
          >
            <UserDot color={MAPBOX_COLORS.user} />
          </MapPressable>
        </MarkerView>
      )}
    </>
  );
}
