import type { Place } from "@statue-hunt/core/catalogue/place";
import { lazyData } from "./lazyData";

const NO_PLACES: Place[] = [];

const { load, useData } = lazyData(
  async () => (await import("@statue-hunt/catalogue/data/places.json")).default as Place[],
);

export const loadPlaces = load;

/** Empty until they have loaded. */
export const usePlaces = (): Place[] => useData() ?? NO_PLACES;
