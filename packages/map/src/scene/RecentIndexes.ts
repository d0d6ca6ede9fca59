import type { Pin } from "../types";
import { PinIndex } from "./PinIndex";

const KEPT = 6;

const areSame = (a: readonly Pin[], b: readonly Pin[]) =>
  a.length === b.length && a.every((pin, place) => pin === b[place]);

/** Undoing a filter or deleting a letter brings back pins that were clustered a moment ago. */
export class RecentIndexes {
  private recent: { pins: readonly Pin[]; index: PinIndex }[] = [];

  of(pins: readonly Pin[]): PinIndex {
    const entry = this.recent.find((known) => areSame(known.pins, pins)) ?? {
      pins,
      index: new PinIndex(pins),
    };
    this.recent = [entry, ...this.recent.filter((other) => other !== entry)].slice(0, KEPT);
    return entry.index;
  }
}
