import { CATEGORIES } from "@statue-hunt/core/catalogue/kinds";
import { boxAround } from "@statue-hunt/core/geo/box";
import { distanceMetres } from "@statue-hunt/core/geo/sphere";
import type { Point } from "@statue-hunt/core/geo/types";
import { MAX_ZOOM } from "../camera/projection";
import type { Pin } from "../types";

/** What decides a pin's colour and symbol. */
export const PIN_KINDS = [...CATEGORIES, "GONE"] as const;
export type PinKind = (typeof PIN_KINDS)[number];

export const kindOf = (pin: Pin): PinKind => (pin.gone ? "GONE" : pin.category);

export const SAME_SPOT_METRES = 12;
/** From this zoom a pin shows its emblem and its name. */
export const STREET_ZOOM = 15;

interface Placed extends Point {
  key: string;
  label: string;
}

export interface PinMarker extends Placed {
  type: "pin";
  pin: Pin;
  selected: boolean;
  /** Degrees clockwise that it leans from its tip, to make room for a neighbour. */
  lean: number;
  showsEmblem: boolean;
}

/** A cluster opens as the map zooms in. A spot holds statues too close together for that. */
export interface GroupMarker extends Placed {
  type: "cluster" | "spot";
  pins: Pin[];
}

export type Marker = PinMarker | GroupMarker;

const knownMarkers = new WeakMap<Pin, Map<string, PinMarker>>();

/** The same marker each time, so that a pin which outlasts a filter or a zoom is left alone. */
export function pinMarker(pin: Pin, selected = false, zoom = 0, lean = 0): PinMarker {
  const showsEmblem =
    zoom >= STREET_ZOOM && !!pin.emblem && !isStop(pin) && (selected || !pin.quiet);
  const known = knownMarkers.get(pin) ?? new Map<string, PinMarker>();
  const look = `${selected} ${showsEmblem} ${lean}`;
  const { id, label, lat, lon } = pin;
  const marker = known.get(look) ?? {
    type: "pin",
    key: `pin ${id}`,
    ...{ label, lat, lon, pin, selected, lean, showsEmblem },
  };
  knownMarkers.set(pin, known.set(look, marker));
  return marker;
}

export function groupMarker(pins: Pin[], { lat, lon }: Point, zoom: number): GroupMarker {
  const [west, south, east, north] = boxAround(pins);
  const across = distanceMetres({ lon: west, lat: south }, { lon: east, lat: north });
  const type = across <= SAME_SPOT_METRES || zoom >= MAX_ZOOM ? "spot" : "cluster";
  const label = `${pins.length} statues${type === "spot" ? " on one spot, choose one" : ", zoom in"}`;
  return { type, key: `group ${pins[0]?.id}`, label, lat, lon, pins };
}

export const pinsOf = (marker: Marker): Pin[] =>
  marker.type === "pin" ? [marker.pin] : marker.pins;

export const isSelected = (marker: Marker): boolean => marker.type === "pin" && marker.selected;

export const isStop = (pin: Pin): boolean => pin.stopNumber !== undefined;
