import { boxAround } from "@statue-hunt/core/geo/box";
import { distanceMetres } from "@statue-hunt/core/geo/sphere";
import type { Point } from "@statue-hunt/core/geo/types";
import { fitting, type Framing } from "../camera/framing";
import { pointsApart, projector, type Viewport } from "../camera/projection";
import { markerBox } from "../look/markerBox";
import type { Pin } from "../types";
import { CLUSTER_RADIUS, CROWDED_RADIUS } from "./ClusterLevel";
import { type GroupMarker, isStop, type Marker, pinsOf, SAME_SPOT_METRES } from "./markers";

/** Shows all of a cluster's pins, and comes close enough to part them even on a small map. */
export function opening({ pins }: GroupMarker): Framing {
  const box = boxAround(pins);
  const [west, south, east, north] = box;
  const widest = Math.max(
    pointsApart({ lon: west, lat: south }, { lon: east, lat: south }, 0),
    pointsApart({ lon: west, lat: south }, { lon: west, lat: north }, 0),
  );
  return fitting(box, { minZoom: Math.floor(Math.log2((2 * CROWDED_RADIUS) / widest)) + 1 });
}

/** The pins that a tap may have meant, nearest first. Stops step apart, so they cover nothing. */
export function pinsUnder(marker: Marker, pins: readonly Pin[], zoom: number): Pin[] {
  const own = pinsOf(marker);
  if (own.some(isStop)) return own;
  const away = (pin: Pin) => distanceMetres(marker, pin);
  const covered = pins.filter(
    (pin) => away(pin) <= SAME_SPOT_METRES && pointsApart(marker, pin, zoom) < CLUSTER_RADIUS,
  );
  return [...new Set([...own, ...covered])].sort((a, b) => away(a) - away(b));
}

/** The nearest marker that a dot of this size, at this place, lies on. */
export function markerBeneath(
  place: Point,
  dotSize: number,
  markers: readonly Marker[],
  viewport: Viewport,
): Marker | undefined {
  const project = projector(viewport);
  const dot = project(place);
  function gapTo(marker: Marker) {
    const { left, top, width: size } = markerBox(marker);
    const { x, y } = project(marker);
    return (
      Math.hypot(x + left + size / 2 - dot.x, y + top + size / 2 - dot.y) - (size + dotSize) / 2
    );
  }
  return markers.filter((marker) => gapTo(marker) < 0).sort((a, b) => gapTo(a) - gapTo(b))[0];
}
