import type { Point } from "@statue-hunt/core/geo/types";
import { type CSSProperties, type ReactNode, useCallback } from "react";
import type { PinnedLayer } from "./PinnedLayer";

interface PinnedProps extends Point {
  layer: PinnedLayer;
  size: number;
  anchorY: number;
  style?: CSSProperties;
  children: ReactNode;
}

/** A square that stays on its place as the map moves. */
export function Pinned({ layer, lat, lon, size, anchorY, style, children }: PinnedProps) {
  const hold = useCallback(
    (element: HTMLDivElement) => layer.pin(element, { lat, lon }),
    [layer, lat, lon],
  );
  return (
    <div
      ref={hold}
      className="map-pinned"
      style={{ left: -size / 2, top: -Math.round(size * anchorY), ...style }}
    >
      {children}
    </div>
  );
}
