import type { Place } from "../catalogue/place";
import type { Statue } from "../catalogue/types";
import type { Point } from "../geo/types";

export const MAX_QUERY_CHARACTERS = 100;

/** A district, a bank of the Danube, a town or a country. */
export interface Area {
  name: string;
  districtIds: string[];
}

export interface SearchResults {
  /** What the query most likely names. */
  first: "statue" | "place" | "area";
  /** Best first. After a place they are the statues near it, and after an area those in it. */
  statues: Statue[];
  places: Place[];
  area: Area | null;
}

/** Of equal matches, the one nearest to `near` comes first. */
export type Search = (query: string, near: Point | null) => SearchResults;
