import { MarkerView } from "@rnmapbox/maps";
import { toLonLat } from "@statue-hunt/core/geo/sphere";
import { useMemo } from "react";
import { mapColors } from "../look/colors";
import { markerBox } from "../look/markerBox";
import { MapPressable } from "../parts/MapPressable";
import { MarkerButton } from "../parts/MarkerButton";
import { USER_DOT_SIZE, UserDot } from "../parts/UserDot";
import { isSelected } from "../scene/markers";
import { accuracyShape, routeShapes, searchShape } from "../scene/shapes";
import { markerBeneath } from "../scene/taps";
import { useFix } from "../scene/useFix";
import type { RendererProps } from "../scene/useScene";
import { MapboxShape } from "./MapboxShape";

/** The one Mapbox style is a light one. */
export const MAPBOX_COLORS = mapColors(false);

/** No symbol layer is used: one whose font is not cached disappears whole when offline. */
export function MapboxContent({ scene, route, user, interactive = true }: RendererProps) {
  const { markers, selected, press } = scene;
  const shapes = useMemo(
    () => [searchShape(selected, MAPBOX_COLORS), ...routeShapes(route, MAPBOX_COLORS)],
    [selected, route],
  );
  return (
    <>
      {shapes.map((shape) => (
        <MapboxShape key={shape.id} shape={shape} />
      ))}
      {markers.map((marker) => (
        <MarkerView
          key={marker.key}
          coordinate={toLonLat(marker)}
          anchor={{ x: 0.5, y: markerBox(marker).anchorY }}
          isSelected={isSelected(marker)}
          allowOverlap
        >
          <MarkerButton marker={marker} onPress={interactive ? press : undefined} />
        </MarkerView>
      ))}
      <UserOnMapbox user={user} scene={scene} interactive={interactive} />
    </>
  );
}

/** The app's own position, since Mapbox's puck would start a second location watch. */
function UserOnMapbox({
  user,
  scene,
  interactive,
}: Pick<RendererProps, "user" | "scene" | "interactive">) {
  const fix = useFix(user);

  // A MarkerView takes touches whatever its `pointerEvents`.
  function passTapOn() {
    const marker = fix && markerBeneath(fix, USER_DOT_SIZE, scene.markers, scene.viewport);
    if (marker) scene.press(marker);
    else scene.pressBackground();
  }

  return (
    <>
      <MapboxShape shape={accuracyShape(fix, MAPBOX_COLORS)} />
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
