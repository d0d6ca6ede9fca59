import type { Place } from "@statue-hunt/core/catalogue/place";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import { toLonLat } from "@statue-hunt/core/geo/sphere";
import type { LonLat } from "@statue-hunt/core/geo/types";
import { z } from "zod/v3";
import type { ContentFolder } from "../content/ContentFolder";
import { position } from "../content/fields";
import type { DistrictsById } from "../statues/loadDistricts";

const riverSchema = z.object({ points: z.array(position).min(2, "needs two or more") }).strict();

interface LoadedGuideMap {
  /** What to write to the data folder, by file name without ".json". */
  files: Record<string, object>;
  /** The middle of each river, which a route crosses only on a bridge. */
  rivers: LonLat[][];
}

export function loadGuideMap(
  content: ContentFolder,
  _known: { districts: DistrictsById; statues: Statue[]; places: Place[] },
): LoadedGuideMap {
  const river = content.readOne("river.yaml", riverSchema)?.value.points.map(toLonLat) ?? [];
  return { files: { river }, rivers: [river] };
}
