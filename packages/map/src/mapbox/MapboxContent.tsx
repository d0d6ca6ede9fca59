import { MarkerView } from "@rnmapbox/maps";
import { toLonLat } from "@statue-hunt/core/geo/sphere";
import { useMemo } from "react";
import { mapColours } from "../look/colours";
import { markerBox } from "../look/markerBox";
import { MarkerButton } from "../parts/MarkerButton";
import { UserDot } from "../parts/UserDot";
import { isSelected } from "../scene/markers";
import { accuracyShape, routeShapes, searchShape } from "../scene/shapes";
import { useFix } from "../scene/useFix";
import type { RendererProps } from "../scene/useScene";
import type { FixSource } from "../types";
import { MapboxShape } from "./MapboxShape";

/** The one Mapbox style is a light one. */
export const MAPBOX_COLOURS = mapColours(false);

/** No symbol layer is used: one whose font is not cached disappears whole when offline. */
export function MapboxContent({ scene, route, user, interactive = true }: RendererProps) {
  const { markers, selected, press } = scene;
  const shapes = useMemo(
    () => [searchShape(selected, MAPBOX_COLOURS), ...routeShapes(route, MAPBOX_COLOURS)],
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
      <UserOnMapbox user={user} />
    </>
  );
}

/** The app's own position, since Mapbox's puck would start a second location watch. */
function UserOnMapbox({ user }: { user: FixSource | undefined }) {
  const fix = useFix(user);
  return (
    <>
      <MapboxShape shape={accuracyShape(fix, MAPBOX_COLOURS)} />
      {fix && (
        <MarkerView coordinate={toLonLat(fix)} allowOverlap isSelected pointerEvents="none">
          <UserDot colour={MAPBOX_COLOURS.user} />
        </MarkerView>
      )}
    </>
  );
}
