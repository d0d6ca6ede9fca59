import type { Point } from "@statue-hunt/core/geo/types";
import { useCallback } from "react";
import type { PinnedLayer } from "./PinnedLayer";

/** The props that hold a square element to its place as the map moves. */
export function usePinned(
  layer: PinnedLayer,
  { lat, lon }: Point,
  { size, anchorY }: { size: number; anchorY: number },
  zIndex?: number,
) {
  return {
    ref: useCallback(
      (element: HTMLElement | null) => (element ? layer.pin(element, { lat, lon }) : undefined),
      [layer, lat, lon],
    ),
    className: "map-pinned",
    style: { left: -size / 2, top: -Math.round(size * anchorY), width: size, height: size, zIndex },
  };
}
