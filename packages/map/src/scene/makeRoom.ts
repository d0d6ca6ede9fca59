import { fromWorld, toWorld } from "@statue-hunt/core/geo/mercator";
import { worldSize } from "../camera/projection";
import { leastGap, markerBox } from "../look/markerBox";
import { type Marker, pinMarker, type PinMarker } from "./markers";

const PASSES = 200;
const LEANS = [0, -35, 35, -65, 65];
const MOST_FANNED = 3;

/** A marker with its box, its place and its middle, in points from the world's corner. */
function laidOut<Kind extends Marker>(marker: Kind, zoom: number) {
  const box = markerBox(marker);
  const { x, y } = toWorld(marker);
  const [right, down] = [box.left + box.width / 2, box.top + box.height / 2];
  return { marker, box, right, down, x: x * worldSize(zoom), y: y * worldSize(zoom) };
}

type LaidOut = ReturnType<typeof laidOut>;

/** Across or down, whichever is more, since touch targets are squares. */
const gapBetween = (a: LaidOut, b: LaidOut, scale = 1) =>
  Math.max(
    Math.abs((b.x - a.x) * scale + b.right - a.right),
    Math.abs((b.y - a.y) * scale + b.down - a.down),
  );

/** Clusters hold for half a zoom, so the gap must too. */
const areClear = (a: LaidOut, b: LaidOut) =>
  Math.min(gapBetween(a, b), gapBetween(a, b, Math.SQRT2)) >= leastGap(a.box, b.box);

/** Stops never cluster, so those that would cover each other step aside instead. */
export function spreadApart(stops: PinMarker[], zoom: number): PinMarker[] {
  const places = stops.map((stop) => ({ ...laidOut(stop, zoom), moved: false }));
  for (let pass = 0, crowded = true; crowded && pass < PASSES; pass++) {
    crowded = false;
    for (const [index, a] of places.entries())
      for (const b of places.slice(index + 1)) {
        const shortfall = leastGap(a.box, b.box) - gapBetween(a, b);
        if (shortfall <= 0) continue;
        const angle = gapBetween(a, b) < 0.01 ? index : Math.atan2(b.y - a.y, b.x - a.x);
        const step = shortfall / 2 + 0.25;
        a.x -= step * Math.cos(angle);
        a.y -= step * Math.sin(angle);
        b.x += step * Math.cos(angle);
        b.y += step * Math.sin(angle);
        crowded = a.moved = b.moved = true;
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

/** One choice from each list, all clear of each other, with the least lean. */
function leastLeaning([choices, ...rest]: LaidOut[][], chosen: LaidOut[] = []): LaidOut[] | undefined {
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
    const near = others.filter((other) => gapBetween(cluster, other) < 4 * cluster.box.width);
    const fan = leastLeaning(
      marker.pins.map((pin) =>
        LEANS.map((lean) => laidOut(pinMarker(pin, false, zoom, lean), zoom)).filter((choice) =>
          near.every((other) => areClear(choice, other)),
        ),
      ),
    );
    if (fan) standing = [...others, ...fan];
  }
  return standing.map(({ marker }) => marker);
}
