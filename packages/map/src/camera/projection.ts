import { fromWorld, toWorld } from "@statue-hunt/core/geo/mercator";
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from "@statue-hunt/core/geo/sphere";
import type { Box, Point, XY } from "@statue-hunt/core/geo/types";
import type { Camera } from "../types";

export interface Size {
  width: number;
  height: number;
}

export interface Viewport extends Size {
  camera: Camera;
}

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 19;

export function clamp(value: number, least: number, most: number): number {
  "worklet";
  return Math.min(most, Math.max(least, value));
}

/** The width of the whole world, in points. */
export function worldSize(zoom: number): number {
  "worklet";
  return 512 * 2 ** zoom;
}

/** Renderers hand back a whole zoom with rounding errors. */
export const wholeZoom = (zoom: number): number => Math.floor(zoom + 1e-6);

/** Clusters are worked out at whole and half zooms. */
export const clusterZoom = (zoom: number): number => wholeZoom(2 * zoom) / 2;

/** Gives the function from a place to its position on the screen. */
export function projector({ camera, width, height }: Viewport): (point: Point) => XY {
  const centre = toWorld(camera);
  const scale = worldSize(camera.zoom);
  return (point) => {
    const { x, y } = toWorld(point);
    return { x: (x - centre.x) * scale + width / 2, y: (y - centre.y) * scale + height / 2 };
  };
}

/** The place that lies so many points to the right of another, and so many below it. */
export function shifted(point: Point, right: number, down: number, zoom: number): Point {
  const { x, y } = toWorld(point);
  const scale = worldSize(zoom);
  return fromWorld({ x: clamp(x + right / scale, 0, 1), y: clamp(y + down / scale, 0, 1) });
}

export function pointsApart(a: Point, b: Point, zoom: number): number {
  const [from, to] = [toWorld(a), toWorld(b)];
  return Math.hypot(to.x - from.x, to.y - from.y) * worldSize(zoom);
}

export const widened = ({ camera, width, height }: Viewport, margin: number): Viewport => ({
  camera,
  width: width + 2 * margin,
  height: height + 2 * margin,
});

export const looksSame = (a: Viewport, b: Viewport): boolean =>
  a.width === b.width &&
  a.height === b.height &&
  Math.abs(a.camera.zoom - b.camera.zoom) < 1e-6 &&
  pointsApart(a.camera, b.camera, a.camera.zoom) < 0.01;

export function visibleBox({ camera, width, height }: Viewport): Box {
  const southWest = shifted(camera, -width / 2, height / 2, camera.zoom);
  const northEast = shifted(camera, width / 2, -height / 2, camera.zoom);
  return [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
}

export const metresPerPoint = ({ lat, zoom }: Camera): number =>
  (360 * METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)) / worldSize(zoom);
