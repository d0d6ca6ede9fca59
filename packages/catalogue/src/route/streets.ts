import { readFileSync } from "node:fs";
import type { Point } from "@statue-hunt/core/geo/types";
import { z } from "zod/v3";

const tag = z.string().nullish();
const position = z.tuple([z.number(), z.number()]).rest(z.number());

const wayFeature = z.object({
  properties: z.object({
    highway: z.string(),
    name: tag,
    bridge: tag,
    tunnel: tag,
    service: tag,
    foot: tag,
    access: tag,
  }),
  geometry: z.object({ type: z.literal("LineString"), coordinates: z.array(position) }),
});

export type Way = z.infer<typeof wayFeature>;
export type Tags = Way["properties"];

/** OpenStreetMap also writes `bridge=viaduct`, and sometimes `bridge=no`. */
export const isSet = (value: Tags["bridge"]): boolean => value != null && value !== "no";

const featureCollection = z.object({ features: z.array(z.unknown()) });

/** The streets and paths of a GeoJSON file. Exports also hold points and areas: left out. */
export function readStreets(path: string): Way[] | { fault: string } {
  let geoJson: unknown;
  try {
    geoJson = JSON.parse(new TextDecoder().decode(readFileSync(path)));
  } catch (error) {
    const isUnreadable = !(error instanceof SyntaxError);
    return { fault: isUnreadable ? `cannot be read: ${error}` : "is not whole, UTF-8 GeoJSON" };
  }
  const ways = (featureCollection.safeParse(geoJson).data?.features ?? []).flatMap(
    (feature) => wayFeature.safeParse(feature).data ?? [],
  );
  return ways.length > 0 ? ways : { fault: 'holds no LineString with a "highway" property' };
}

export const pointsOf = ({ geometry }: Way): Point[] =>
  geometry.coordinates.map(([lon, lat]) => ({ lat, lon }));
