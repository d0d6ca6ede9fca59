import type { Point } from "@statue-hunt/core/geo/types";
import { useEffect } from "react";
import type { MapColors } from "../look/colors";
import { USER_DOT_SIZE, UserDot } from "../parts/UserDot";
import { accuracyShape, routeShapes, searchShape } from "../scene/shapes";
import { useFix } from "../scene/useFix";
import type { MapViewProps, Pin } from "../types";
import type { BrowserMap } from "./BrowserMap";

interface BrowserShapesProps extends Pick<MapViewProps, "route" | "user"> {
  map: BrowserMap;
  selected: Pin | undefined;
  colors: MapColors;
}

/** The route, the circles and the user's dot: all that a new position draws again. */
export function BrowserShapes({ map, route, user, selected, colors }: BrowserShapesProps) {
  const fix = useFix(user);
  useEffect(() => {
    const shapes = [
      searchShape(selected, colors),
      accuracyShape(fix, colors),
      ...routeShapes(route, colors),
    ];
    map.shapes.show(() => shapes);
  }, [map, route, fix, selected, colors]);
  return fix && <PinnedDot map={map} at={fix} color={colors.user} />;
}

function PinnedDot({ map, at, color }: { map: BrowserMap; at: Point; color: string }) {
  function pin(element: HTMLDivElement) {
    map.pinned.pin(element, at, { size: USER_DOT_SIZE, anchorY: 0.5 });
    return () => map.pinned.unpin(element);
  }
  return (
    <div ref={pin} className="map-pinned user">
      <UserDot color={color} />
    </div>
  );
}
