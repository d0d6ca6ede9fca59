import { isSelected, isStop, type Marker } from "../scene/markers";

/** Every marker is drawn on a square of this many units. */
export const ART_SIZE = 44;
export const TIP_Y = 41;
const SELECTED_SIZE = 56;

/** Clusters and a walk's stops are discs. The rest point at their place. */
export const hasTip = (marker: Marker): boolean =>
  marker.type === "pin" ? !isStop(marker.pin) : marker.type === "spot";

/** The side of a marker's square in points, and how far down it the marker's place lies. */
export const markerBox = (marker: Marker) => ({
  size: isSelected(marker) ? SELECTED_SIZE : ART_SIZE,
  anchorY: hasTip(marker) ? TIP_Y / ART_SIZE : 0.5,
});
