import { isApproximate } from "@statue-hunt/core/catalogue/statue";
import { boxAround, boxHolds, circleBox } from "@statue-hunt/core/geo/box";
import type { Box, Point } from "@statue-hunt/core/geo/types";
import type { Camera, MapHandle } from "@statue-hunt/map/types";
import { useEffect, useMemo, useRef, useState } from "react";
import { create } from "zustand";
import { statueById } from "@/catalogue/statues";
import { useMapTab } from "@/stores/mapTab";
import { updateSettings, useRecords } from "@/stores/records";

const CENTRAL_BUDAPEST: Camera = { lat: 47.5005, lon: 19.054, zoom: 12.3 };
const STREET_ZOOM = 15.5;

/** The area on screen, kept apart so that a pan redraws only what depends on it. */
export const useVisibleArea = create<{ box: Box | null }>(() => ({ box: null }));

export const mapCentre = (): Camera => useRecords.getState().settings.mapCamera ?? CENTRAL_BUDAPEST;

const closeZoom = () => Math.max(mapCentre().zoom, STREET_ZOOM);

/** Moves the Map tab's camera, and remembers where it was left. */
export function useMapCamera() {
  const map = useRef<MapHandle>(null);
  const [start] = useState(mapCentre);
  const flyingToId = useMapTab((tab) => tab.flyingToId);

  useEffect(() => {
    const statue = flyingToId && statueById.get(flyingToId);
    if (!statue) return;
    if (isApproximate(statue)) map.current?.fit(circleBox(statue, statue.accuracyMetres));
    else map.current?.flyTo(statue, closeZoom());
    useMapTab.setState({ flyingToId: null });
  }, [flyingToId]);

  const moves = useMemo(
    () => ({
      onRest(mapCamera: Camera, box: Box) {
        useVisibleArea.setState({ box });
        updateSettings({ mapCamera });
      },
      zoomBy: (steps: number) => map.current?.zoomBy(steps),
      closeInOn: (point: Point) => map.current?.flyTo(point, closeZoom()),
      /** Moves only when some of the points are off screen. */
      reveal(points: readonly Point[]) {
        const { box } = useVisibleArea.getState();
        if (box && points.some((point) => !boxHolds(box, point)))
          map.current?.fit(boxAround(points));
      },
    }),
    [],
  );
  return { map, start, moves };
}

export type CameraMoves = ReturnType<typeof useMapCamera>["moves"];
