import type { Tile } from "../../../packages/core/src/geo/tiles";
import { LAST_VECTOR_ZOOM } from "../../../packages/map/src/ownTileServer";

/** A folder or archive of tiles. */
export interface TileSet {
  /** A tile's usual file extension, such as "pbf" or "png". */
  format: string;
  maxZoom: number;
  /** The names of its vector layers, which tell its schema. */
  layers: string[];
  /** Plain or gzipped. Undefined for a tile that the set lacks. */
  read(tile: Tile): Promise<Uint8Array | undefined>;
}

export const isGzipped = (bytes: Uint8Array): boolean => bytes[0] === 0x1f && bytes[1] === 0x8b;

export const isVectorFormat = (format: string): boolean => format === "pbf" || format === "mvt";

/** Each common schema has a name of its own for the layer of streets. */
const OTHER_SCHEMAS = [
  ["roads", "Protomaps"],
  ["streets", "Shortbread"],
  ["road", "Mapbox Streets"],
] as const;

/** Why the app cannot draw a set of tiles. Undefined when it can. */
export function whyUnusable({ format, maxZoom, layers }: TileSet): string | undefined {
  if (!isVectorFormat(format)) return `holds ${format} tiles`;
  if (!layers.includes("transportation")) {
    const [, schema] = OTHER_SCHEMAS.find(([layer]) => layers.includes(layer)) ?? [];
    if (schema) return `is in the ${schema} schema`;
    return `is in an unknown schema (its layers: ${layers.join(", ") || "none listed"})`;
  }
  if (maxZoom < LAST_VECTOR_ZOOM) return `stops at zoom ${maxZoom}`;
}
