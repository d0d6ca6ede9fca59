import type { Statue } from "./types";

const EXACT_WITHIN_METRES = 30;

export const GONE_LABEL = "Removed/Stolen";

export const isInPlace = (statue: Pick<Statue, "status">): boolean => statue.status === "ACTIVE";

export const isApproximate = (statue: Pick<Statue, "accuracyMetres">): boolean =>
  statue.accuracyMetres > EXACT_WITHIN_METRES;
