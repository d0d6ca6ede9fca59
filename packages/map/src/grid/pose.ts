import { fromWorld, toWorld } from "@statue-hunt/core/geo/mercator";
import type { XY } from "@statue-hunt/core/geo/types";
import { clamp, MAX_ZOOM, MIN_ZOOM, worldSize } from "../camera/projection";
import type { Camera } from "../types";

/** The camera in world units, which the UI thread can move with plain arithmetic. */
export type Pose = { x: number; y: number; zoom: number };

export const poseOf = (camera: Camera): Pose => ({ ...toWorld(camera), zoom: camera.zoom });

export const cameraOf = (pose: Pose): Camera => ({ ...fromWorld(pose), zoom: pose.zoom });

/** The pose after the ground is dragged by so many points. */
export function dragged({ x, y, zoom }: Pose, right: number, down: number): Pose {
  "worklet";
  const scale = worldSize(zoom);
  return { x: clamp(x - right / scale, 0, 1), y: clamp(y - down / scale, 0, 1), zoom };
}

/** Zooms, keeping still the ground at `focus`, which is measured from the map's centre. */
export function zoomedAbout(pose: Pose, steps: number, focus: XY): Pose {
  "worklet";
  const zoom = clamp(pose.zoom + steps, MIN_ZOOM, MAX_ZOOM);
  const drift = 1 / worldSize(pose.zoom) - 1 / worldSize(zoom);
  return {
    x: clamp(pose.x + focus.x * drift, 0, 1),
    y: clamp(pose.y + focus.y * drift, 0, 1),
    zoom,
  };
}

/** The transform that carries a view from the map's centre to a place. */
export function carryTo(place: XY, pose: Pose) {
  "worklet";
  const scale = worldSize(pose.zoom);
  return [{ translateX: (place.x - pose.x) * scale }, { translateY: (place.y - pose.y) * scale }];
}
