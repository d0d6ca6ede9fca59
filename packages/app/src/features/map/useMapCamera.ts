import { statuesToOpenOn } from "@statue-hunt/core/filters/nearest";
import { distanceMetres } from "@statue-hunt/core/geo/sphere";
import type { Box } from "@statue-hunt/core/geo/types";
import type { Camera, MapHandle } from "@statue-hunt/map/types";
import { type RefObject, useEffect } from "react";
import { statues } from "@/catalogue/statues";
import { frame, useMapTab } from "@/stores/mapTab";
import { usePosition } from "@/stores/position";
import { updateSettings, useRecords } from "@/stores/records";

const CENTRAL_BUDAPEST: Camera = { lat: 47.5025, lon: 19.0475, zoom: 13.2 };
/** Close enough for a pin's emblem and name, with a few streets around it. */
const CLOSE_ZOOM = 15.5;

const storedCamera = () => useRecords.getState().settings.mapCamera;

export const mapCamera = (): Camera => storedCamera() ?? CENTRAL_BUDAPEST;

/** The opening view is not stored, so that a later first fix can still improve on it. */
export function rememberCamera(camera: Camera, visible: Box): void {
  useMapTab.setState({ visible });
  const last = mapCamera();
  if (distanceMetres(last, camera) > 0.01 || Math.abs(last.zoom - camera.zoom) > 0.001)
    updateSettings({ mapCamera: camera });
}

function openNearUser() {
  const { fix } = usePosition.getState();
  const { framed, pickedIds } = useMapTab.getState();
  if (!fix || storedCamera() || framed || pickedIds.length > 0) return;
  const around = statuesToOpenOn(statues, fix, CENTRAL_BUDAPEST);
  if (around.length > 0) frame([fix, ...around]);
}

/** Moves the map to whatever the tab is asked to frame. */
export function useMapCamera(map: RefObject<MapHandle | null>): void {
  const framed = useMapTab((tab) => tab.framed);
  const hasFix = usePosition(({ fix }) => fix !== null);
  useEffect(() => {
    if (framed) map.current?.fit(framed, { maxZoom: Math.max(CLOSE_ZOOM, mapCamera().zoom) });
  }, [map, framed]);
  useEffect(() => {
    if (hasFix) openNearUser();
  }, [hasFix]);
}
