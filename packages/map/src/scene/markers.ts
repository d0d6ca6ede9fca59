import type { Category } from "@statue-hunt/core/catalogue/kinds";
import type { Box, Point } from "@statue-hunt/core/geo/types";
import type { Pin } from "../types";

/** What decides a pin's colour and symbol. */
export type PinKind = Category | "GONE";

export const kindOf = (pin: Pin): PinKind => (pin.gone ? "GONE" : pin.category);

interface Placed extends Point {
  key: string;
  label: string;
}

export interface PinMarker extends Placed {
  type: "pin";
  pin: Pin;
  selected: boolean;
}

/** What a group of pins holds. */
export type Tally = Record<PinKind, number> & { found: number; box: Box };

/** A cluster opens as the map zooms in. A spot holds statues too close together for that. */
export interface GroupMarker extends Placed {
  type: "cluster" | "spot";
  clusterId: number;
  count: number;
  tally: Tally;
}

export type Marker = PinMarker | GroupMarker;

export const pinMarker = (pin: Pin, selected = false): PinMarker => ({
  type: "pin",
  key: `pin ${pin.id}`,
  label: pin.label,
  lat: pin.lat,
  lon: pin.lon,
  pin,
  selected,
});

export const isSelected = (marker: Marker): boolean => marker.type === "pin" && marker.selected;
