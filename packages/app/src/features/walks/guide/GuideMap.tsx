import { boxAround } from "@statue-hunt/core/geo/box";
import { toPoint } from "@statue-hunt/core/geo/sphere";
import type { Point } from "@statue-hunt/core/geo/types";
import { dashesOf, pathOf } from "@statue-hunt/core/guidance/drawing";
import { type Guidance, walkerOf } from "@statue-hunt/core/guidance/guidance";
import { type Itinerary, onwardLegs } from "@statue-hunt/core/guidance/itinerary";
import type { Leg } from "@statue-hunt/core/routing/leg";
import type { MapHandle, MapViewProps, RouteLines } from "@statue-hunt/map/types";
import { useEffect, useRef } from "react";
import { StatueMap } from "@/components/map/StatueMap";
import { openStatue } from "@/services/navigation";
import { STREET_ZOOM } from "../RouteMap";

/** The line is drawn again only when the walker has moved this far along it. */
const REDRAW_METRES = 10;
/** The end of a shorter dashed stretch is in view anyway. */
const LONG_DASHES_METRES = 80;

function linesOf(itinerary: Itinerary, leg: Leg | null, atMetres: number): RouteLines {
  const onward = onwardLegs(itinerary).filter((each) => each !== null);
  return {
    done: leg ? pathOf(leg, 0, atMetres) : [],
    remaining: leg ? pathOf(leg, atMetres) : [],
    later: onward.flatMap((each) => pathOf(each)),
    approaches: [
      ...(leg ? dashesOf(leg, atMetres) : []),
      ...onward.flatMap((each) => dashesOf(each)),
    ],
  };
}

function wholeRoute(itinerary: Itinerary, leg: Leg | null): MapViewProps["start"] {
  const line = [leg, ...onwardLegs(itinerary)].flatMap((each) => each?.line ?? []);
  return {
    fit: boxAround([...line.map(toPoint), ...itinerary.destinations]),
    maxZoom: STREET_ZOOM,
  };
}

/** The walker or the step reached by hand, and with it whatever they are crossing open ground to. */
function closeUp(guidance: Guidance): MapViewProps["start"] {
  const { leg, atMetres, arrived, destination } = guidance;
  const walker = walkerOf(guidance) ?? destination;
  const together = (others: Point[]) => ({
    fit: boxAround([walker, ...others]),
    maxZoom: STREET_ZOOM,
  });
  if (!leg && !arrived) return together([destination]);
  if (leg && leg.offPath.startMetres - atMetres > LONG_DASHES_METRES)
    return together(leg.line.slice(1, 2).map(toPoint));
  const { lat, lon } = arrived ? destination : walker;
  return { lat, lon, zoom: STREET_ZOOM };
}

/** What the map keeps in view. It is free once the user has moved it. */
export type CameraMode = "walker" | "route" | "free";

interface GuideMapProps extends Pick<
  MapViewProps,
  "label" | "pins" | "flag" | "insets" | "covered" | "onUserMove"
> {
  guidance: Guidance;
  camera: CameraMode;
  /** The map's own, since a change in it leaves the view off centre. */
  height: number;
}

export function GuideMap({ guidance, camera, height, ...props }: GuideMapProps) {
  const { itinerary, leg, destination } = guidance;
  const map = useRef<MapHandle>(null);
  const doneMetres = Math.round(guidance.atMetres / REDRAW_METRES) * REDRAW_METRES;
  const whole = wholeRoute(itinerary, leg);
  const view = camera === "route" ? whole : closeUp(guidance);
  const isFree = camera === "free";
  const top = props.insets?.top;
  useEffect(() => {
    if (isFree) return;
    if ("fit" in view) map.current?.fit(view.fit, view);
    else map.current?.flyTo(view, view.zoom);
  }, [isFree, view, height, top]);
  return (
    <StatueMap
      {...props}
      ref={map}
      start={view}
      selectedId={destination.id}
      route={linesOf(itinerary, leg, doneMetres)}
      onPressPins={([id]) => id && openStatue(id)}
    />
  );
}
