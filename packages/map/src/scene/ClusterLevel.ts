import type { Box } from "@statue-hunt/core/geo/types";
import Supercluster, { type PointFeature } from "supercluster";
import { MAX_ZOOM } from "../camera/projection";
import type { Pin } from "../types";
import { groupMarker, type Marker, pinMarker, STREET_ZOOM } from "./markers";
import { fanOut, spreadApart } from "./makeRoom";

/** Pins closer than this many points would cover each other. */
export const CLUSTER_RADIUS = 48;
/** Enough pins to fill the screen with markers are gathered more widely: clearer, and faster. */
export const CROWDED_RADIUS = 68;
const CROWD = 200;
/** Pins with emblems are larger. */
const STREET_RADIUS = 58;
/** Further out, a pin that leans would stand over another part of town. */
const FAN_ZOOM = 12.5;

export type PinFeature = PointFeature<{ pin: Pin }>;

/** The clusters at one zoom. A filter then pays for the zoom in view, not for all of them. */
export class ClusterLevel {
  private readonly clusters: Supercluster<{ pin: Pin }, object>;
  private readonly groups = new Map<number, Marker>();
  private readonly zoom: number;
  private readonly arranged: Marker[] | undefined;

  constructor(features: PinFeature[], zoom: number) {
    this.zoom = zoom;
    // Supercluster knows only whole zooms, so the fraction goes into the radius.
    const whole = Math.floor(zoom);
    const isCrowd = features.length > CROWD;
    const usual = zoom >= STREET_ZOOM ? STREET_RADIUS : CLUSTER_RADIUS;
    const radius = (isCrowd && zoom < MAX_ZOOM ? CROWDED_RADIUS : usual) / 2 ** (zoom - whole);
    this.clusters = new Supercluster({ radius, minZoom: whole, maxZoom: whole });
    this.clusters.load(features);
    if (isCrowd) return;
    const all = this.clustered([-180, -90, 180, 90]);
    this.arranged = spreadApart(zoom >= FAN_ZOOM ? fanOut(all, zoom) : all, zoom);
  }

  /** The same marker is always the same object, which lets a renderer skip it during a pan. */
  markersAround(box: Box): Marker[] {
    return this.arranged ?? this.clustered(box);
  }

  private clustered(box: Box): Marker[] {
    return this.clusters
      .getClusters(box, this.zoom)
      .map(({ properties, geometry }) =>
        "pin" in properties
          ? pinMarker(properties.pin, false, this.zoom)
          : this.group(properties.cluster_id, geometry.coordinates),
      );
  }

  private group(id: number, [lon = 0, lat = 0]: number[]): Marker {
    const pins = () => this.clusters.getLeaves(id, Infinity).map((leaf) => leaf.properties.pin);
    const marker = this.groups.get(id) ?? groupMarker(pins(), { lat, lon }, this.zoom);
    this.groups.set(id, marker);
    return marker;
  }
}
