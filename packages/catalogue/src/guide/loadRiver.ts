import { toLonLat } from "@statue-hunt/core/geo/sphere";
import type { LonLat } from "@statue-hunt/core/geo/types";
import { z } from "zod/v3";
import type { ContentFolder } from "../content/ContentFolder";
import { position } from "../content/fields";

const riverSchema = z.object({ points: z.array(position).min(2, "needs two or more") }).strict();

export const loadRiver = (content: ContentFolder): LonLat[] =>
  content.readOne("river.yaml", riverSchema)?.value.points.map(toLonLat) ?? [];
