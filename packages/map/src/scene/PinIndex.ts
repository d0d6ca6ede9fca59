import { boxHolds } from "@statue-hunt/core/geo/box";
import { toLonLat } from "@statue-hunt/core/geo/sphere";
import { clusterZoom, type Viewport, visibleBox } from "../camera/projection";
import { leanOf } from "../look/markerBox";
import type { Pin } from "../types";
import { ClusterLevel, type PinFeature } from "./ClusterLevel";
import { groupMarker, isStop, type Marker, pinMarker, pinsOf } from "./markers";
import { leaningClear, spreadApart, whereThereIsRoom } from "./makeRoom";

/** Taking the selected pin out of a marker, not out of the index, leaves the others in place. */
function withSelected(selected: Pin, markers: Marker[], zoom: number): Marker[] {
  const holder = markers.find((marker) => pinsOf(marker).includes(selected));
  const others = holder ? pinsOf(holder).filter((pin) => pin !== selected) : [];
  const shown = [
    ...markers.filter((marker) => marker !== holder),
    pinMarker(selected, true, zoom, holder && leanOf(holder)),
  ];
  const rest =
    holder && others.length > 1
      ? [groupMarker(others, holder, zoom)]
      : others.map((pin) => leaningClear(pin, shown, zoom));
  return spreadApart([...shown, ...rest], zoom);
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
    const near = level.markersAround(box).filter(isInView);
    const markers = selected && !isStop(selected) ? withSelected(selected, near, zoom) : near;
    const stops = this.stops.map((stop) => pinMarker(stop, stop === selected));
    const main = [
      ...markers.sort((a, b) => b.lat - a.lat),
      ...spreadApart(stops, viewport.camera.zoom),
    ];
    const quiet = this.quiet.filter((pin) => pin !== selected).map((pin) => pinMarker(pin));
    return [...whereThereIsRoom(quiet, main, viewport.camera.zoom), ...main].filter(isInView);
  }
}
