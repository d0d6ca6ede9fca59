import { boxHolds } from "@statue-hunt/core/geo/box";
import { distanceMetres, toLonLat } from "@statue-hunt/core/geo/sphere";
import type { Box } from "@statue-hunt/core/geo/types";
import Supercluster, { type ClusterFeature } from "supercluster";
import {
  MAX_ZOOM,
  MIN_ZOOM,
  pointsApart,
  type Viewport,
  visibleBox,
  wholeZoom,
} from "../camera/projection";
import type { Pin } from "../types";
import { type GroupMarker, kindOf, type Marker, pinMarker, type Tally } from "./markers";
import { spreadApart } from "./spreadApart";
import { addTally, tallyOf } from "./tally";

/** Pins closer than this many points would cover each other. */
const CLUSTER_RADIUS = 46;
const SAME_SPOT_METRES = 12;

const isOneSpot = ([west, south, east, north]: Box) =>
  distanceMetres({ lon: west, lat: south }, { lon: east, lat: north }) <= SAME_SPOT_METRES;

/** Answers, for any viewport, which markers stand for a set of pins. */
export class PinIndex {
  private readonly pins: readonly Pin[];
  private readonly stops: Pin[];
  private readonly clusters = new Supercluster<{ pin: Pin }, Tally>({
    radius: CLUSTER_RADIUS,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    map: ({ pin }) => tallyOf(pin),
    reduce: addTally,
  });

  constructor(pins: readonly Pin[]) {
    this.pins = pins;
    this.stops = pins.filter((pin) => pin.stopNumber !== undefined);
    this.clusters.load(
      pins
        .filter((pin) => pin.stopNumber === undefined)
        .map((pin) => ({
          type: "Feature",
          properties: { pin },
          geometry: { type: "Point", coordinates: toLonLat(pin) },
        })),
    );
  }

  /** North to south, which is both the order to draw in and the order to read in. */
  markersIn(viewport: Viewport, selected?: Pin): Marker[] {
    const box = visibleBox(viewport);
    const { zoom } = viewport.camera;
    const loose = selected?.stopNumber === undefined ? selected : undefined;
    const markers = this.clusters.getClusters(box, wholeZoom(zoom)).flatMap((feature): Marker[] => {
      if (!("pin" in feature.properties))
        return [this.group({ ...feature, properties: feature.properties }, loose)];
      return feature.properties.pin === loose ? [] : [pinMarker(feature.properties.pin)];
    });
    if (loose) markers.push(pinMarker(loose, true));
    const stops = this.stops.map((stop) => pinMarker(stop, stop === selected));
    return [...markers.sort((a, b) => b.lat - a.lat), ...spreadApart(stops, zoom)].filter(
      (marker) => boxHolds(box, marker),
    );
  }

  openingZoom({ clusterId }: GroupMarker): number {
    return this.clusters.getClusterExpansionZoom(clusterId);
  }

  /** A spot's pins; or a pin, then those on its spot that it may cover. Stops cover nothing. */
  pinsUnder(marker: Marker, zoom: number): Pin[] {
    if (marker.type !== "pin") return this.members(marker.clusterId);
    const { pin } = marker;
    if (pin.stopNumber !== undefined) return [pin];
    const others = this.pins.filter(
      (other) =>
        other !== pin &&
        distanceMetres(pin, other) <= SAME_SPOT_METRES &&
        pointsApart(pin, other, zoom) < CLUSTER_RADIUS,
    );
    return [pin, ...others.sort((a, b) => distanceMetres(pin, a) - distanceMetres(pin, b))];
  }

  private members(clusterId: number): Pin[] {
    return this.clusters.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.pin);
  }

  /** Taking the selected pin out here, not from the index, leaves every other cluster in place. */
  private group({ properties, geometry }: ClusterFeature<Tally>, selected?: Pin): Marker {
    const { cluster_id: clusterId, point_count: size, box } = properties;
    const [lon = 0, lat = 0] = geometry.coordinates;
    const tally: Tally = properties;
    let count = size;
    const members = selected && boxHolds(box, selected) ? this.members(clusterId) : [];
    if (selected && members.includes(selected)) {
      const [other, third] = members.filter((pin) => pin !== selected);
      if (other && !third) return pinMarker(other);
      count -= 1;
      tally[kindOf(selected)] -= 1;
      tally.found -= Number(selected.found);
    }
    const type = isOneSpot(box) ? "spot" : "cluster";
    const label = `${count} statues${type === "spot" ? " on one spot, choose one" : ", zoom in"}`;
    return { type, key: `group ${lat} ${lon}`, label, lat, lon, clusterId, count, tally };
  }
}
