import type { LonLat } from "../geo/types";

export const MANOEUVRES = [
  "depart",
  "straight",
  "slight-left",
  "left",
  "sharp-left",
  "slight-right",
  "right",
  "sharp-right",
  "turn-back",
  "steps",
  "bridge",
] as const;
export type Manoeuvre = (typeof MANOEUVRES)[number];

export interface WalkStep {
  manoeuvre: Manoeuvre;
  /** Without the distance: "Turn left onto Tárnok utca". */
  text: string;
  street: string | null;
  /** Where the step begins, measured along the whole route. */
  atMetres: number;
  lengthMetres: number;
}

/** Leg i leads from stop i to stop i + 1. */
export interface WalkLeg {
  lengthMetres: number;
  minutes: number;
  steps: WalkStep[];
  /** From stop i + 1 back to stop i, in walking order, so `atMetres` falls. */
  stepsBack: WalkStep[];
}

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
  legs: WalkLeg[];
}
