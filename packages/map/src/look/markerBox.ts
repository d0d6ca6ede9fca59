import type { XY } from "@statue-hunt/core/geo/types";
import { isSelected, isStop, type Marker } from "../scene/markers";

/** Every marker is drawn on a square of this many units. */
export const ART_SIZE = 44;
export const HEAD = { x: 22, y: 19 };
const TAIL_LENGTH = 22;
const LARGER_BY = 12;

/** A rectangle in points, measured from the place that it belongs to. */
export interface Placement {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Clusters, a walk's stops and quiet pins are discs. The rest point at their place. */
export const hasTip = (marker: Marker): boolean =>
  marker.type === "pin"
    ? !isStop(marker.pin) && (!marker.pin.quiet || marker.selected)
    : marker.type === "spot";

export const leanOf = (marker: Marker): number => (marker.type === "pin" ? marker.lean : 0);

function tipOf(marker: Marker): XY {
  if (!hasTip(marker)) return { x: ART_SIZE / 2, y: ART_SIZE / 2 };
  const angle = (leanOf(marker) * Math.PI) / 180;
  return { x: HEAD.x - TAIL_LENGTH * Math.sin(angle), y: HEAD.y + TAIL_LENGTH * Math.cos(angle) };
}

export function markerBox(marker: Marker): Placement {
  const steps = Number(isSelected(marker)) + Number(marker.type === "pin" && marker.showsEmblem);
  const size = ART_SIZE + steps * LARGER_BY;
  const { x, y } = tipOf(marker);
  return { left: (-x * size) / ART_SIZE, top: (-y * size) / ART_SIZE, width: size, height: size };
}

/** How far apart two markers' middles must be, across or down, to leave each 24 points to tap. */
export const leastGap = (a: Placement, b: Placement): number => Math.max(a.width, b.width) / 2 + 14;
