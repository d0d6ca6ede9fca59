import type { LonLat } from "../geo/types";

export interface WalkStop {
  statueId: string;
  /** Where the route passes the statue, measured along the whole route. */
  atMetres: number;
  story: string;
  lookFor: string;
}

/** What lists, totals and the walk state rules need: small enough to load with the map. */
export interface WalkOutline {
  id: string;
  title: string;
  stopIds: string[];
}

/** A themed walk. Its legs are in the network: see `scenicLeg`. */
export interface Walk extends WalkOutline {
  region: string;
  summary: string;
  introduction: string;
  startsAt: string;
  endsAt: string;
  routeGeoJson: { type: "LineString"; coordinates: LonLat[] };
  lengthKm: number;
  estMinutes: number;
  hasSteps: boolean;
  hasIndoorStop: boolean;
  stops: WalkStop[];
}
