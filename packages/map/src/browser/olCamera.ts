import type { Coordinate } from "ol/coordinate";
import type { FrameState } from "ol/Map";
import { fromLonLat, toLonLat } from "ol/proj";
import { HALF_SIZE } from "ol/proj/epsg3857";
import type { State } from "ol/View";
import { type Viewport, worldSize } from "../camera/projection";
import type { Camera } from "../types";

export const resolutionAt = (zoom: number): number => (2 * HALF_SIZE) / worldSize(zoom);

export const centreOf = ({ lat, lon }: Camera): Coordinate => fromLonLat([lon, lat]);

export function cameraOf({ center, zoom }: State): Camera {
  const [lon = 0, lat = 0] = toLonLat(center);
  return { lat, lon, zoom };
}

export const viewportOf = ({ viewState, size: [width = 0, height = 0] }: FrameState): Viewport => ({
  camera: cameraOf(viewState),
  width,
  height,
});
