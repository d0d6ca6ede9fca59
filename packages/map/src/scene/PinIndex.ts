import { boxHolds } from "@statue-hunt/core/geo/box";
import { toLonLat } from "@statue-hunt/core/geo/sphere";
import { clusterZoom, type Viewport, visibleBox } from "../camera/projection";
import { leanOf } from "../look/markerBox";
import type { Pin } from "../types";
import { ClusterLevel, type PinFeature } from "./ClusterLevel";
import { groupMarker, isStop, type Marker, pinMarker } from "./markers";
import { spreadApart, whereThereIsRoom } from "./makeRoom";

/** Taking the selected pin out of a marker, not out of the index, leaves the others in place. */
function without(selected: Pin, marker: Marker, zoom: number): Marker[] {
  if (marker.type === "pin") return marker.pin === selected ? [] : [marker];
  if (!marker.pins.includes(selected)) return [marker];
  const others = marker.pins.filter((pin) => pin !== selected);
  return others.length > 1
    ? [groupMarker(others, marker, zoom)]
    : others.map((pin) => pinMarker(pin, false, zoom));
}

/** Answers, for any viewport, which markers stand for a set of pins. */
export class PinIndex {
  private readonly stops: Pin[];
  private readonly quiet: Pin[];
  private readonly features: PinFeature[];
  private readonly levels = new Map<number, ClusterLevel>();

  constructor(pins: readonly Pin[]) {
    this.stops = pins.filter(isStop);
    this.quiet = pins.filter((pin) => !isStop(pin) && pin.quiet);
    this.features = pins
      .filter((pin) => !isStop(pin) && !pin.quiet)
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
    const isInView = (marker: Marker) => boxHolds(box, marker);
    let markers = level.markersAround(box);
    if (selected && !isStop(selected)) {
      const own = markers.find((marker) => marker.type === "pin" && marker.pin === selected);
      markers = [
        ...markers.flatMap((marker) => without(selected, marker, zoom)),
        pinMarker(selected, true, zoom, own && leanOf(own)),
      ];
    }
    const stops = this.stops.map((stop) => pinMarker(stop, stop === selected));
    const main = [
      ...markers.filter(isInView).sort((a, b) => b.lat - a.lat),
      ...spreadApart(stops, viewport.camera.zoom),
    ];
    const quiet = this.quiet.filter((pin) => pin !== selected).map((pin) => pinMarker(pin));
    return [...whereThereIsRoom(quiet, main, viewport.camera.zoom), ...main].filter(isInView);
  }
}
