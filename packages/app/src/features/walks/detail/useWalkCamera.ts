import type { Box } from "@statue-hunt/core/geo/types";
import { sightFor } from "@statue-hunt/core/guidance/sight";
import type { MapHandle } from "@statue-hunt/map/types";
import { type RefObject, useEffect } from "react";
import { statueById } from "@/catalogue/statues";
import { useGuidance } from "@/stores/guidance";
import type { Selection } from "./useStopSelection";

/** About 300 m across a phone: the next corner or two. */
const STREET_ZOOM = 16;

/** Moves the camera through the map's handle, so that following the walker renders nothing. */
export function useWalkCamera(
  map: RefObject<MapHandle | null>,
  route: Box,
  { framing, selectedId }: Selection,
): void {
  const stop = framing === "stop" ? statueById.get(selectedId ?? "") : undefined;
  useEffect(() => {
    if (stop) map.current?.flyTo(stop, STREET_ZOOM);
    if (framing === "route") map.current?.fit(route);
    if (framing !== "walker") return;

    function showWalker() {
      const { guidance } = useGuidance.getState();
      const sight = guidance && sightFor(guidance);
      if (sight && "centre" in sight) map.current?.flyTo(sight.centre, STREET_ZOOM);
      else map.current?.fit(sight?.box ?? route);
    }
    showWalker();
    return useGuidance.subscribe(showWalker);
  }, [map, route, framing, stop]);
}
