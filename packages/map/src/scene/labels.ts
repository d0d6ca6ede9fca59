import type { Point, XY } from "@statue-hunt/core/geo/types";
import type { Viewport } from "../camera/projection";
import type { Drawing } from "../look/drawing";
import type { Placement } from "../look/markerBox";
import type { CoveredArea, Flag } from "../types";
import type { Marker } from "./markers";
import type { Line } from "./sheets";

/** A name or symbol that keeps its size as the map zooms. */
export interface Label extends Point {
  key: string;
  drawing: Drawing;
  /** From its place to its middle, in points. */
  offset: XY;
  /** Degrees clockwise. */
  angle: number;
  /** The pin that it names, which a tap on it selects. */
  marker?: Marker;
}

/** Street tiles bring names of their own: Mapbox's of everything, a user's own of the streets. */
export type LabelScope = "everything" | "places" | "pins";

export interface LabelRequest {
  viewport: Viewport;
  dark: boolean;
  scope: LabelScope;
  markers: readonly Marker[];
  covered: readonly CoveredArea[];
  flag?: Flag | null;
  /** The lines of the route, and the user's dot, which names keep off. */
  routeLines?: readonly Line[];
  user?: Point | null;
}

export const labelBox = ({ drawing: { width, height }, offset }: Label): Placement => ({
  left: offset.x - width / 2,
  top: offset.y - height / 2,
  width,
  height,
});
