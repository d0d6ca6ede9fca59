import type { Fix } from "./types";

/** At walking pace, an older fix is some 40 m out. */
export const FIX_LIFETIME_MS = 30_000;
const PRECISE_WITHIN_METRES = 50;

export const isFresh = (fix: Pick<Fix, "takenAt">, now: number): boolean =>
  now - fix.takenAt < FIX_LIFETIME_MS;

/** Some devices report no accuracy, or zero, for a good fix. */
export const isPrecise = (fix: Pick<Fix, "accuracyMetres">): boolean =>
  (fix.accuracyMetres ?? 0) <= PRECISE_WITHIN_METRES;
