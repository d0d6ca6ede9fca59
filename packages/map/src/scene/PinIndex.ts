import { boxHolds } from "@statue-hunt/core/geo/box";
import { toLonLat } from "@statue-hunt/core/geo/sphere";
import { clusterZoom, type Viewport, visibleBox } from "../camera/projection";
import type { Pin } from "../types";
import { ClusterLevel, type PinFeature } from "./ClusterLevel";
import { groupMarker, isStop, type Marker, pinMarker } from "./markers";
import { spreadApart } from "./spreadApart";

/** Taking the selected pin out of a marker, not out of the index, leaves the others in place. */
function without(selected: Pin, marker: Marker, zoom: number): Marker[] {
  if (marker.type === "pin") return marker.pin === selected ? [] : [marker];
  if (!marker.pins.includes(selected)) return [marker];
  const others = marker.pins.filter((pin) => pin !== selected);
  return others.length > 1
    ? [groupMarker(others, marker, zoom)]
    : others.map((pin) => pinMarker(pin));
}

/** Answers, for any viewport, which markers stand for a set of pins. */
export class PinIndex {
  private readonly stops: Pin[];
  private readonly features: PinFeature[];
  private readonly levels = new Map<number, ClusterLevel>();

  constructor(pins: readonly Pin[]) {
    this.stops = pins.filter(isStop);
    this.features = pins
      .filter((pin) => !isStop(pin))
      .map((pin) => ({
        type: "Feature",
        properties: { pin },
        geometry: { type: "Point", coordinates: toLonLat(pin) },
      }));
  }

  /** North to south, which is the order both to draw and to read them in; then a walk's stops. */
  markersIn(viewport: Viewport, selected?: Pin): Marker[] {
    const box = visibleBox(viewport);
    const zoom = clusterZoom(viewport.camera.zoom);
    const level = this.levels.get(zoom) ?? new ClusterLevel(this.features, zoom);
    this.levels.set(zoom, level);
    let markers = level.markersIn(box);
    if (selected && !isStop(selected))
      markers = [
        ...markers.flatMap((marker) => without(selected, marker, zoom)),
        pinMarker(selected, true),
      ];
    const stops = this.stops.map((stop) => pinMarker(stop, stop === selected));
    return [
      ...markers.sort((a, b) => b.lat - a.lat),
      ...spreadApart(stops, viewport.camera.zoom),
    ].filter((marker) => boxHolds(box, marker));
  }
}
