import type { Statue } from "./types";

const EXACT_WITHIN_METRES = 30;

export const GONE_LABEL = "Removed/Stolen";

export const isInPlace = (statue: Pick<Statue, "status">): boolean => statue.status === "ACTIVE";

/** Whether it gets a search circle. Where a statue has gone there is nothing to search for. */
export const isApproximate = (statue: Pick<Statue, "accuracyMetres" | "status">): boolean =>
  isInPlace(statue) && statue.accuracyMetres > EXACT_WITHIN_METRES;
