import type { Camera as MapboxCamera, MapState } from "@rnmapbox/maps";
import { toLonLat } from "@statue-hunt/core/geo/sphere";
import { type ComponentRef, useEffect, useRef, useState } from "react";
import type { Scene } from "../scene/useScene";
import type { Camera } from "../types";

/** Mapbox's own idle event also waits for tiles, which may never come. */
const REST_AFTER_MS = 200;

const stopAt = (camera: Camera, animationDuration = 0) =>
  ({
    centerCoordinate: toLonLat(camera),
    zoomLevel: camera.zoom,
    animationDuration,
    animationMode: animationDuration > 0 ? "easeTo" : "none",
  }) as const;

const cameraOf = ({ properties: { center, zoom } }: MapState): Camera => ({
  lon: center[0] ?? 0,
  lat: center[1] ?? 0,
  zoom,
});

/** A map on show drives the camera. One under the grid follows it, to fetch the right tiles. */
export function useMapboxCamera(
  { controller, viewport }: Scene,
  isShown: boolean,
  hasStyle: boolean,
) {
  const camera = useRef<ComponentRef<typeof MapboxCamera>>(null);
  const isGrabbed = useRef(false);
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [start] = useState(() => stopAt(controller.camera()));

  useEffect(() => {
    if (!isShown) return;
    const detach = controller.attach((to, duration) =>
      camera.current?.setCamera(stopAt(to, duration)),
    );
    return () => {
      detach();
      clearTimeout(restTimer.current);
      isGrabbed.current = false;
    };
  }, [controller, isShown]);

  useEffect(() => {
    if (hasStyle && !isShown) camera.current?.setCamera(stopAt(viewport.camera));
  }, [hasStyle, isShown, viewport.camera]);

  function onMoved(state: MapState) {
    if (!isShown) return;
    if (state.gestures.isGestureActive && !isGrabbed.current) controller.grabbed();
    isGrabbed.current = state.gestures.isGestureActive;
    controller.moved(cameraOf(state));
    clearTimeout(restTimer.current);
    restTimer.current = setTimeout(() => {
      isGrabbed.current = false;
      controller.rested(controller.camera());
    }, REST_AFTER_MS);
  }

  return { camera, start, onMoved };
}
