import type { LonLat, Point } from "../geo/types";

export type Side = "left" | "right";
export type Turn = "straight" | `slight-${Side}` | Side | `sharp-${Side}` | "turn-back";

export const GROUNDS = ["street", "square", "steps", "bridge", "passage"] as const;
export type Ground = (typeof GROUNDS)[number];

/** A landmark that a leg passes. */
export interface Sight {
  name: string;
  /** Null where the line leads up to it, or through it. */
  side: Side | null;
  atMetres: number;
}

/** One instruction, as data: `wordStep` says it. Distances are measured along the leg's line. */
export interface Step {
  /** "depart" goes by the compass, because the walker may be facing any way. */
  turn: Turn | "depart";
  /** A second corner that comes too soon for a step of its own: "left, then right". */
  secondTurn: { side: Side; afterMetres: number } | null;
  /** "off-path" is a straight line to or from the network, where the way is not known. */
  ground: Ground | "off-path";
  street: string | null;
  /** The next step's street. */
  leadsTo: string | null;
  /** The way to go once round the corner, or both corners, clockwise from north. */
  bearing: number;
  /** Whether the step before it was on the same street. */
  staysOn: boolean;
  sight: Sight | null;
  atMetres: number;
  lengthMetres: number;
}

/** The way from one place to the next. */
export interface Leg {
  /** Two points or more, with the stretches off the path at either end. */
  line: LonLat[];
  lengthMetres: number;
  /** One or more, which cover the line from end to end. */
  steps: Step[];
  /** How much of the line's start, and of its end, is off the path and should be dashed. */
  offPath: { startMetres: number; endMetres: number };
  /** Whether there are stairs on it, as far as the map data knows. */
  hasSteps: boolean;
  sights: Sight[];
  /** The way the walker is heading at its end. */
  arrivalBearing: number;
}

/** A statue's id, which stands for the spot it is seen from, or any position. */
export type Endpoint = string | Point;

export interface RouteOptions {
  stepFree?: boolean;
}

export interface NoRoute {
  reason:
    | "no-path" // No path leads to that statue from anywhere
    | "too-far" // The position is out of reach of the paths that lead there
    | "steps-only"; // There is a route, but not without steps
}
