import type { Point } from "../geo/types";
import type { PlaceKind } from "./place";

export const AREA_KINDS = ["town", "lake", "island", "park", "hill", "square", "building"] as const;
export const LINE_KINDS = ["river", "avenue", "street", "bridge", "railway"] as const;

/** A river is its middle line, which carries the name; "water" is the area between its banks. */
export type FeatureKind =
  (typeof AREA_KINDS)[number] | (typeof LINE_KINDS)[number] | "water" | "land" | "border";

export const SIGHT_SYMBOLS = ["dome", "church", "castle", "hall", "baths", "monument"] as const;
export type SightSymbol = (typeof SIGHT_SYMBOLS)[number];

export interface GuideFeature {
  kind: FeatureKind;
  name?: string;
  /** The Web Mercator square is 2 ** bits steps wide. */
  bits: number;
  /** Steps right and down, in turn, from each point to the next, starting at the top left corner. */
  steps: number[];
}

export type NameKind = PlaceKind | "country" | "town" | "district" | "lake";

/** A name written at a point. Of two that would overlap, the earlier in its list wins. */
export interface GuideName extends Point {
  kind: NameKind;
  name: string;
  /** Metro lines, such as "M2". */
  lines?: string[];
  symbol?: SightSymbol;
  /** Belongs to a wider view than others of its kind. */
  major?: boolean;
}

export interface GuideMapData {
  features: GuideFeature[];
  names: GuideName[];
}
