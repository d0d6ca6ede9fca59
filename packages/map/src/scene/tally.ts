import { CATEGORIES } from "@statue-hunt/core/catalogue/kinds";
import type { Pin } from "../types";
import { kindOf, type PinKind, type Tally } from "./markers";

export const PIN_KINDS: readonly PinKind[] = [...CATEGORIES, "GONE"];

export function tallyOf(pin: Pin): Tally {
  const tally: Tally = {
    FAIRY_TALE: 0,
    HISTORY: 0,
    CULTURE: 0,
    POP_CULTURE: 0,
    GONE: 0,
    found: Number(pin.found),
    box: [pin.lon, pin.lat, pin.lon, pin.lat],
  };
  tally[kindOf(pin)] = 1;
  return tally;
}

export function addTally(sum: Tally, more: Readonly<Tally>): void {
  for (const kind of PIN_KINDS) sum[kind] += more[kind];
  sum.found += more.found;
  // A new array, since supercluster's copy of a tally shares the old one with its original.
  sum.box = [
    Math.min(sum.box[0], more.box[0]),
    Math.min(sum.box[1], more.box[1]),
    Math.max(sum.box[2], more.box[2]),
    Math.max(sum.box[3], more.box[3]),
  ];
}
