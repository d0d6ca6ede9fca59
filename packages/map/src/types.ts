import type { Category } from "@statue-hunt/core/catalogue/kinds";
import type { Box, Fix, LonLat, Point } from "@statue-hunt/core/geo/types";
import type { Ref } from "react";
import type { ImageSourcePropType } from "react-native";
import type { GuideMap } from "./guide/GuideMap";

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
  /** On the user's list. */
  starred?: boolean;
  /** Near a route but no stop of it: drawn small, and left out where there is no room. */
  quiet?: boolean;
  /** Written beside the pin at street zoom. */
  name?: string;
  /** Shown in the pin at street zoom. */
  emblem?: ImageSourcePropType;
}

/** Marks where a route starts, or a place that was searched for. */
export interface Flag extends Point {
  name: string;
}

export interface RouteLines {
  done: LonLat[];
  remaining: LonLat[];
  /** The legs after the one being followed, drawn paler. */
  later?: LonLat[];
  /** Stretches that follow no known path, drawn dashed. */
  approaches?: LonLat[][];
}

/** Lets the user's dot move and turn without rendering the screen around the map again. */
export interface Source<Value> {
  get(): Value | null;
  subscribe(onChange: () => void): () => void;
}

export type FixSource = Source<Fix>;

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
  /** A banner below the top inset. Pins are framed clear of it, but its coming moves nothing. */
  banner?: number;
}

/** A control that floats over the map, placed like an absolutely positioned view. */
export type CoveredArea = { width: number; height: number } & (
  { left: number } | { right: number }
) &
  ({ top: number } | { bottom: number });

export interface ZoomLimits {
  minZoom?: number;
  /** 17 unless given. */
  maxZoom?: number;
}

/** "grid" is the guide map, and squared paper beyond its towns. */
export type Background = "streets" | "grid";

export interface MapHandle {
  /** Centres a point in the part of the map that the insets leave clear. The zoom stays unless given. */
  flyTo(centre: Point, zoom?: number): void;
  fit(box: Box, limits?: ZoomLimits): void;
  zoomBy(steps: number): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  label: string;
  dark: boolean;
  start: Camera | ({ fit: Box } & ZoomLimits);
  pins: readonly Pin[];
  selectedId?: string | null;
  route?: RouteLines;
  /** The ground and every name. Until it has loaded, pins stand on a plain ground. */
  guide?: GuideMap | null;
  flag?: Flag | null;
  user?: FixSource;
  /** Which way the phone faces, in degrees clockwise from north. */
  heading?: Source<number>;
  tiles: TileSource;
  /** False forces the grid: offline, with no finished pack in view. */
  tilesReachable: boolean;
  /** False gives a still picture that takes no gestures. Read once, when the map appears. */
  interactive?: boolean;
  /** Points covered by the screen's own controls, which the camera keeps clear of. */
  insets?: Insets;
  /** How far up the scale and credits stand. The bottom inset unless given. */
  footerBottom?: number;
  /** Controls that reach beyond the top and bottom insets. No name is written under either. */
  covered?: readonly CoveredArea[];
  /** False while another screen hides the map. The camera then jumps, as a flight may be cancelled. */
  inFront?: boolean;
  /** One id, or several that share a spot, nearest the tap first. Clusters open by themselves. */
  onPressPins?(ids: string[]): void;
  onPressBackground?(): void;
  /** The user, not the app, has begun to pan or zoom. */
  onUserMove?(): void;
  /** Called once the map is laid out, then whenever it comes to rest. */
  onCameraRest?(camera: Camera, visible: Box): void;
  onBackgroundChange?(background: Background): void;
}
