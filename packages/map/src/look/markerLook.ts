import { kindOf, type Marker, PIN_KINDS, type PinKind } from "../scene/markers";
import { hasTip, markerBox } from "./markerBox";

interface SharedLook {
  size: number;
  hasTip: boolean;
  found: boolean;
}

export interface PinLook extends SharedLook {
  kind: PinKind;
  selected: boolean;
  stopNumber: number | undefined;
}

export interface GroupLook extends SharedLook {
  count: number;
  /** Only the kinds that it holds. */
  parts: [kind: PinKind, count: number][];
}

/** All that a marker's picture depends on. Markers with equal looks can share one picture. */
export type MarkerLook = PinLook | GroupLook;

export function markerLook(marker: Marker): MarkerLook {
  const shared = { size: markerBox(marker).size, hasTip: hasTip(marker) };
  if (marker.type === "pin") {
    const { pin, selected } = marker;
    return { ...shared, found: pin.found, kind: kindOf(pin), selected, stopNumber: pin.stopNumber };
  }
  const { pins } = marker;
  const parts = PIN_KINDS.map((kind): [PinKind, number] => [
    kind,
    pins.filter((pin) => kindOf(pin) === kind).length,
  ]).filter(([, count]) => count > 0);
  return { ...shared, found: pins.every((pin) => pin.found), count: pins.length, parts };
}
