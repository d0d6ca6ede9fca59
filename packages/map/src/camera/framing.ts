import { fromWorld, toWorld } from "@statue-hunt/core/geo/mercator";
import type { Box, Point } from "@statue-hunt/core/geo/types";
import type { Camera, Insets, ZoomLimits } from "../types";
import {
  clamp,
  MAX_ZOOM,
  MIN_ZOOM,
  projector,
  shifted,
  type Viewport,
  worldSize,
} from "./projection";

/** What the camera should show. It is worked out again when the room for it changes. */
export type Framing = (viewport: Viewport, insets: Insets) => Camera;

/** Room for a whole pin, which stands above its point, and for the credits below. */
const MARGIN = { side: 40, top: 64, bottom: 36 };
const CLOSEST_FIT = 17;
const LEAST_ROOM = 48;

const topMargin = ({ top, banner = 0 }: Insets) => top + banner + MARGIN.top;

export const centring =
  (point: Point, wantedZoom: number): Framing =>
  (_viewport, { top, bottom }) => {
    const zoom = clamp(wantedZoom, MIN_ZOOM, MAX_ZOOM);
    return { ...shifted(point, 0, (bottom - top) / 2, zoom), zoom };
  };

export const fitting =
  (
    [west, south, east, north]: Box,
    { minZoom = MIN_ZOOM, maxZoom = CLOSEST_FIT }: ZoomLimits = {},
  ): Framing =>
  (viewport, insets) => {
    const top = topMargin(insets);
    const bottom = insets.bottom + MARGIN.bottom;
    const right = insets.right ?? 0;
    const from = toWorld({ lon: west, lat: north });
    const to = toWorld({ lon: east, lat: south });
    const scale = Math.min(
      Math.max(LEAST_ROOM, viewport.width - 2 * MARGIN.side - right) / (to.x - from.x),
      Math.max(LEAST_ROOM, viewport.height - top - bottom) / (to.y - from.y),
    );
    const zoom = Math.max(minZoom, Math.min(maxZoom, Math.log2(scale / worldSize(0))));
    const middle = fromWorld({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 });
    const camera = centring(middle, zoom)(viewport, { top, bottom });
    return { ...camera, ...shifted(camera, right / 2, 0, camera.zoom) };
  };

/** The shortest pan that brings a pin out from under the screen's controls and edges. */
export const revealing =
  (point: Point): Framing =>
  (viewport, insets) => {
    const { camera, width, height } = viewport;
    const { x, y } = projector(viewport)(point);
    const right = x - clamp(x, MARGIN.side, width - MARGIN.side - (insets.right ?? 0));
    const down = y - clamp(y, topMargin(insets), height - insets.bottom - MARGIN.bottom);
    return { ...shifted(camera, right, down, camera.zoom), zoom: camera.zoom };
  };

/** Zooms about the middle of the part of the map that the insets leave clear. */
export const zoomed = (camera: Camera, steps: number, { top, bottom }: Insets): Framing =>
  centring(shifted(camera, 0, (top - bottom) / 2, camera.zoom), camera.zoom + steps);
