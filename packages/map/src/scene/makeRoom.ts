import { fromWorld, toWorld } from "@statue-hunt/core/geo/mercator";
import { worldSize } from "../camera/projection";
import { hasTip, leastGap, markerBox } from "../look/markerBox";
import type { Pin } from "../types";
import { type Marker, pinMarker, type PinMarker } from "./markers";

const PASSES = 200;
const NEIGHBOURHOOD = 160;
const LEANS = [0, -35, 35, -65, 65];
const MOST_FANNED = 3;

/** A marker with its box, its place and its middle, in points from the world's corner. */
function laidOut(marker: Marker, zoom: number) {
  const box = markerBox(marker);
  const { x, y } = toWorld(marker);
  const [right, down] = [box.left + box.width / 2, box.top + box.height / 2];
  return { marker, box, right, down, x: x * worldSize(zoom), y: y * worldSize(zoom) };
}

type LaidOut = ReturnType<typeof laidOut>;

const leansOf = (pin: Pin, zoom: number) =>
  LEANS.map((lean) => laidOut(pinMarker(pin, false, zoom, lean), zoom));

/** Across or down, whichever is more, since touch targets are squares. */
const gapBetween = (a: LaidOut, b: LaidOut, scale = 1) =>
  Math.max(
    Math.abs((b.x - a.x) * scale + b.right - a.right),
    Math.abs((b.y - a.y) * scale + b.down - a.down),
  );

const areNear = (a: LaidOut, b: LaidOut) =>
  (a.x - b.x) * (a.x - b.x) + (a.y - b.y) * (a.y - b.y) < NEIGHBOURHOOD * NEIGHBOURHOOD;

/** Clusters hold for half a zoom, so the gap must too. */
const areClear = (a: LaidOut, b: LaidOut) =>
  Math.min(gapBetween(a, b), gapBetween(a, b, Math.SQRT2)) >= leastGap(a.box, b.box);

/** Stops and clusters point at nothing, so those that would cover another marker step aside. */
export function spreadApart(markers: Marker[], zoom: number): Marker[] {
  const places = markers.map((marker) => ({ ...laidOut(marker, zoom), moved: false }));
  const loose = places
    .filter(({ marker }) => !hasTip(marker))
    .map((a) => ({ a, near: places.filter((b) => b !== a && areNear(a, b)) }));
  for (let pass = 0, crowded = true; crowded && pass < PASSES; pass++) {
    crowded = false;
    for (const [index, { a, near }] of loose.entries())
      for (const b of near) {
        const gap = gapBetween(a, b);
        const shortfall = leastGap(a.box, b.box) - gap;
        if (shortfall <= 0) continue;
        const away = Math.atan2(a.y + a.down - b.y - b.down, a.x + a.right - b.x - b.right);
        // A little askew, or three in a row would only ever push along their line.
        const angle = gap < 0.01 ? index : away + 0.1;
        a.x += (shortfall / 2 + 0.5) * Math.cos(angle);
        a.y += (shortfall / 2 + 0.5) * Math.sin(angle);
        crowded = a.moved = true;
      }
  }
  const scale = worldSize(zoom);
  return places.map(({ marker, moved, x, y }) =>
    moved ? { ...marker, ...fromWorld({ x: x / scale, y: y / scale }) } : marker,
  );
}

/** Those of `extras` that cover neither a marker nor each other. */
export function whereThereIsRoom(extras: PinMarker[], markers: Marker[], zoom: number): Marker[] {
  const standing = markers.map((marker) => laidOut(marker, zoom));
  return extras.filter((marker) => {
    const extra = laidOut(marker, zoom);
    return standing.every((other) => areClear(extra, other)) && standing.push(extra);
  });
}

/** A pin that leans as little as it takes to clear some markers, or else as best it can. */
export function leaningClear(pin: Pin, markers: Marker[], zoom: number): Marker {
  const others = markers.map((marker) => laidOut(marker, zoom));
  const shortfall = (a: LaidOut) =>
    Math.max(0, ...others.map((b) => leastGap(a.box, b.box) - gapBetween(a, b)));
  return leansOf(pin, zoom).reduce((a, b) => (shortfall(b) < shortfall(a) ? b : a)).marker;
}

/** One choice from each list, all clear of each other, with the least lean. */
function leastLeaning(
  [choices, ...rest]: LaidOut[][],
  chosen: LaidOut[] = [],
): LaidOut[] | undefined {
  if (!choices) return chosen;
  const effort = (fan: LaidOut[]) => fan.reduce((sum, { right }) => sum + right * right, 0);
  return choices
    .filter((choice) => chosen.every((other) => areClear(choice, other)))
    .map((choice) => leastLeaning(rest, [...chosen, choice]))
    .filter((fan) => fan !== undefined)
    .sort((a, b) => effort(a) - effort(b))[0];
}

/** Shows a small cluster as its own pins, where they can lean apart with their tips in place. */
export function fanOut(markers: Marker[], zoom: number): Marker[] {
  let standing: LaidOut[] = markers.map((marker) => laidOut(marker, zoom));
  for (const cluster of [...standing]) {
    const { marker } = cluster;
    if (marker.type !== "cluster" || marker.pins.length > MOST_FANNED) continue;
    const others = standing.filter((other) => other !== cluster);
    const near = others.filter((other) => areNear(cluster, other));
    const fan = leastLeaning(
      marker.pins.map((pin) =>
        leansOf(pin, zoom).filter((choice) => near.every((other) => areClear(choice, other))),
      ),
    );
    if (fan) standing = [...others, ...fan];
  }
  return standing.map(({ marker }) => marker);
}
