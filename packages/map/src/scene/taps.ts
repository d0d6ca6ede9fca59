import { boxAround } from "@statue-hunt/core/geo/box";
import { distanceMetres } from "@statue-hunt/core/geo/sphere";
import { fitting, type Framing } from "../camera/framing";
import { pointsApart } from "../camera/projection";
import type { Pin } from "../types";
import { CLUSTER_RADIUS, CROWDED_RADIUS } from "./ClusterLevel";
import { type GroupMarker, isStop, type Marker, SAME_SPOT_METRES } from "./markers";

/** Shows all of a cluster's pins, and comes close enough to part them even on a small map. */
export function opening({ pins }: GroupMarker): Framing {
  const box = boxAround(pins);
  const [west, south, east, north] = box;
  const widest = Math.max(
    pointsApart({ lon: west, lat: south }, { lon: east, lat: south }, 0),
    pointsApart({ lon: west, lat: south }, { lon: west, lat: north }, 0),
  );
  return fitting(box, Math.floor(Math.log2((2 * CROWDED_RADIUS) / widest)) + 1);
}

/** The pins that a tap may have meant, nearest first. Stops step apart, so they cover nothing. */
export function pinsUnder(marker: Marker, pins: readonly Pin[], zoom: number): Pin[] {
  const own = marker.type === "pin" ? [marker.pin] : marker.pins;
  if (own.some(isStop)) return own;
  const away = (pin: Pin) => distanceMetres(marker, pin);
  const covered = pins.filter(
    (pin) => away(pin) <= SAME_SPOT_METRES && pointsApart(marker, pin, zoom) < CLUSTER_RADIUS,
  );
  return [...new Set([...own, ...covered])].sort((a, b) => away(a) - away(b));
}
