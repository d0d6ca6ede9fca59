import type { Category } from "@statue-hunt/core/catalogue/kinds";
import type { Box, Fix, LonLat, Point } from "@statue-hunt/core/geo/types";
import type { Ref } from "react";

/** Zoom counts 512-point tiles, as Mapbox does. */
export interface Camera extends Point {
  zoom: number;
}

export interface Pin extends Point {
  id: string;
  /** What a screen reader says: title, category and state. */
  label: string;
  category: Category;
  found: boolean;
  /** Removed or stolen: drawn grey. */
  gone: boolean;
  /** The search circle of an approximate pin, drawn while it is selected. */
  searchRadiusMetres: number | null;
  /** A walk's stops show their number and never cluster. */
  stopNumber?: number;
}

export interface RouteLines {
  done: LonLat[];
  remaining: LonLat[];
}

/** Lets the user's dot move without rendering the screen around the map again. */
export interface FixSource {
  get(): Fix | null;
  subscribe(onChange: () => void): () => void;
}

export type TileSource =
  | { kind: "none" }
  | { kind: "mapbox"; token: string }
  /** OpenMapTiles vector tiles, in the browser only. The template holds {z}, {x} and {y}. */
  | { kind: "own"; urlTemplate: string };

export interface Insets {
  top: number;
  bottom: number;
  /** A column of floating buttons, which framed pins keep clear of. */
  right?: number;
}

export type Background = "streets" | "grid";

export interface MapHandle {
  /** Centres a point in the part of the map that the insets leave clear. The zoom stays unless given. */
  flyTo(centre: Point, zoom?: number): void;
  fit(box: Box): void;
  zoomBy(steps: number): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  label: string;
  dark: boolean;
  start: Camera | { fit: Box };
  pins: readonly Pin[];
  selectedId?: string | null;
  route?: RouteLines;
  /** A schematic river, drawn on the grid only. */
  river?: LonLat[];
  user?: FixSource;
  tiles: TileSource;
  /** False forces the grid: offline, with the centre outside every finished pack. */
  tilesReachable: boolean;
  /** False gives a still picture that takes no gestures. Read once, when the map appears. */
  interactive?: boolean;
  /** Points covered by the screen's own controls; the scale and credits keep clear of them. */
  insets?: Insets;
  /** One id, or several that share a spot, nearest the tap first. Clusters open by themselves. */
  onPressPins?(ids: string[]): void;
  onPressBackground?(): void;
  /** The user, not the app, has begun to pan or zoom. */
  onUserMove?(): void;
  /** Called once the map is laid out, then whenever it comes to rest. */
  onCameraRest?(camera: Camera, visible: Box): void;
  onBackgroundChange?(background: Background): void;
}
