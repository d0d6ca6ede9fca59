import { readFileSync } from "node:fs";
import type { Ground } from "@statue-hunt/core/routing/leg";
import type { Path } from "@statue-hunt/core/routing/network";
import { isSquareName } from "@statue-hunt/core/routing/stretches";
import { z } from "zod/v3";
import { effortOf, isForWalkers, isSet } from "./effort";

const tag = z.string().nullish();
const position = z.tuple([z.number(), z.number()]).rest(z.number());

const wayFeature = z.object({
  properties: z.object({
    highway: z.string(),
    name: tag,
    "name:en": tag,
    bridge: tag,
    tunnel: tag,
    service: tag,
    foot: tag,
    access: tag,
  }),
  geometry: z.object({ type: z.literal("LineString"), coordinates: z.array(position) }),
});
const featureCollection = z.object({ features: z.array(z.unknown()) });

type Way = z.infer<typeof wayFeature>;
export type Tags = Way["properties"];

/** A way of the street file that may be walked. */
export interface Street extends Required<Path> {
  isRoad: boolean;
}

/** What the street sign says, or its English form where a visitor could not read that. */
function nameOf({ name, "name:en": english, highway }: Tags): string | null {
  // Nobody finds the name of a tram stop or a cycle route on a street sign.
  if (!name || highway === "platform" || /EuroVelo|kerékpárút/.test(name)) return null;
  return /\p{Script=Cyrillic}/u.test(name) && english ? english : name;
}

/** A road round a square has the square's name, but only the part for walkers can be crossed. */
function groundOf(tags: Tags): Ground {
  if (tags.highway === "steps") return "steps";
  if (isSet(tags.tunnel)) return "passage";
  if (isSet(tags.bridge)) return "bridge";
  return isForWalkers(tags) && isSquareName(nameOf(tags)) ? "square" : "street";
}

export const toStreets = (ways: Way[]): Street[] =>
  ways.flatMap(({ properties: tags, geometry }): Street | [] => {
    const effort = effortOf(tags);
    if (effort === null) return [];
    return {
      line: geometry.coordinates.map(([lon, lat]) => [lon, lat]),
      street: nameOf(tags),
      ground: groundOf(tags),
      junctions: [],
      effort,
      isRoad: !isForWalkers(tags),
    };
  });

/** The streets and paths of a GeoJSON file. Exports also hold points and areas: left out. */
export function readStreets(path: string): Street[] | { fault: string } {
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
  if (ways.length === 0) return { fault: 'holds no LineString with a "highway" property' };
  return toStreets(ways);
}
