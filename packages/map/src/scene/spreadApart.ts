import { fromWorld, toWorld } from "@statue-hunt/core/geo/mercator";
import { worldSize } from "../camera/projection";
import type { PinMarker } from "./markers";

/** Far enough apart, in points, for each stop's number to be read and tapped. */
const STOP_GAP = 28;
const SELECTED_STOP_GAP = 36;
const PASSES = 40;

/** Stops never cluster, so those that would cover each other step aside instead. */
export function spreadApart(stops: PinMarker[], zoom: number): PinMarker[] {
  const places = stops.map((stop) => ({ stop, ...toWorld(stop), moved: false }));
  for (let pass = 0, crowded = true; crowded && pass < PASSES; pass++) {
    crowded = false;
    for (const [index, a] of places.entries())
      for (const b of places.slice(index + 1)) {
        const gap =
          (a.stop.selected || b.stop.selected ? SELECTED_STOP_GAP : STOP_GAP) / worldSize(zoom);
        const apart = Math.hypot(b.x - a.x, b.y - a.y);
        if (apart >= gap * 0.99) continue;
        const angle = apart === 0 ? index : Math.atan2(b.y - a.y, b.x - a.x);
        const step = (gap - apart) / 2;
        a.x -= step * Math.cos(angle);
        a.y -= step * Math.sin(angle);
        b.x += step * Math.cos(angle);
        b.y += step * Math.sin(angle);
        crowded = a.moved = b.moved = true;
      }
  }
  return places.map((place) => (place.moved ? { ...place.stop, ...fromWorld(place) } : place.stop));
}
