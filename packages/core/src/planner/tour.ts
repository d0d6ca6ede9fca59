/** Points are numbered: 0 is the start, and the rest are the stops to choose from. */
export interface TourProblem {
  /** Metres from each point to each other: finite, and the same both ways. */
  distances: readonly (readonly number[])[];
  back: boolean;
  /** Never true of a walk if it is false of a shorter one with no more stops. */
  fits(metres: number, stopCount: number): boolean;
}

export interface Tour {
  stops: number[];
  metres: number;
}

/** Rounding in a sum of legs must not pass for a shorter walk. */
export const SAME_METRES = 1e-6;

/** More stops, or as many and shorter. */
export const isBetter = (a: Tour, b: Tour): boolean =>
  a.stops.length === b.stops.length
    ? a.metres < b.metres - SAME_METRES
    : a.stops.length > b.stops.length;
