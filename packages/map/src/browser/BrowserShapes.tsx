import type { Point } from "@statue-hunt/core/geo/types";
import { type ReactNode, useLayoutEffect, useMemo } from "react";
import type { MapColors } from "../look/colors";
import { USER_DOT_BOX, UserDot } from "../parts/UserDot";
import { accuracyShape, routeShapes, searchShape, shapesOn } from "../scene/shapes";
import type { Sheet } from "../scene/sheets";
import type { RendererProps } from "../scene/useScene";
import { useSource } from "../scene/useSource";
import type { BrowserMap } from "./BrowserMap";

interface BrowserShapesProps extends RendererProps {
  map: BrowserMap;
  colors: MapColors;
}

/** The route, the circles and the user's dot: all that a new position draws again. */
export function BrowserShapes(props: BrowserShapesProps) {
  const { map, route, user, heading, dark, colors } = props;
  const { sheets, selected } = props.scene;
  const fix = useSource(user);
  // A user's own tiles may be older than a bridge, or from a year when it was closed.
  const bridges = props.tiles.kind === "own" ? props.guide : null;
  const paint = useMemo(() => {
    const shapes = [
      searchShape(selected, colors),
      accuracyShape(fix, colors),
      ...routeShapes(route, colors),
    ];
    return (sheet: Sheet) => [
      ...(bridges?.bridgesOn(sheet, dark) ?? []),
      ...shapesOn(sheet, shapes),
    ];
  }, [bridges, dark, route, fix, selected, colors]);
  useLayoutEffect(() => map.shapes.show(sheets, paint), [map, sheets, paint]);
  return (
    fix && (
      <PinnedDot map={map} at={fix}>
        <UserDot color={colors.user} heading={heading} />
      </PinnedDot>
    )
  );
}

function PinnedDot({ map, at, children }: { map: BrowserMap; at: Point; children: ReactNode }) {
  function pin(element: HTMLDivElement) {
    map.pinned.pin(element, at, USER_DOT_BOX);
    return () => map.pinned.unpin(element);
  }
  return (
    <div ref={pin} className="map-pinned user">
      {children}
    </div>
  );
}
