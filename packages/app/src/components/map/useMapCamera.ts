import { boxAround, boxHolds, circleBox } from "@statue-hunt/core/geo/box";
import type { Box, Point } from "@statue-hunt/core/geo/types";
import type { Camera, MapHandle } from "@statue-hunt/map/types";
import { useEffect, useMemo, useRef, useState } from "react";
import { create } from "zustand";
import { statueById } from "@/catalogue/statues";
import { screens } from "@/screens";
import { useMapTab } from "@/stores/mapTab";
import { updateSettings, useRecords } from "@/stores/records";

const CENTRAL_BUDAPEST: Camera = { lat: 47.5005, lon: 19.054, zoom: 12.3 };
const STREET_ZOOM = 15.5;
const AROUND_STATUE_METRES = 150;

/** The area on screen, kept apart so that a pan redraws only what depends on it. */
export const useVisibleArea = create<{ box: Box | null }>(() => ({ box: null }));

export const mapCentre = (): Camera => useRecords.getState().settings.mapCamera ?? CENTRAL_BUDAPEST;

/** Moves the Map tab's camera, and remembers where it was left. */
export function useMapCamera() {
  const map = useRef<MapHandle>(null);
  const [start] = useState(mapCentre);
  const flyingToId = useMapTab((tab) => tab.flyingToId);

  useEffect(() => {
    const statue = flyingToId && statueById.get(flyingToId);
    if (!statue) return;
    map.current?.fit(circleBox(statue, Math.max(AROUND_STATUE_METRES, statue.accuracyMetres)));
    useMapTab.setState({ flyingToId: null });
  }, [flyingToId]);

  const moves = useMemo(
    () => ({
      onRest(mapCamera: Camera, box: Box) {
        useVisibleArea.setState({ box });
        updateSettings({ mapCamera });
        screens.loadTheRest();
      },
      zoomBy: (steps: number) => map.current?.zoomBy(steps),
      closeInOn: (point: Point) =>
        map.current?.flyTo(point, Math.max(mapCentre().zoom, STREET_ZOOM)),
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
