import { useWatchPosition } from "@/stores/position";

/** A component of its own, so that the screen around it need not redraw as it gains or loses focus. */
export function PositionWatch() {
  useWatchPosition();
  return null;
}
