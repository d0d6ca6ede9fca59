import { GROUNDS } from "@statue-hunt/core/routing/leg";
import type { Path } from "@statue-hunt/core/routing/network";
import { decodeLine, encodeLine } from "@statue-hunt/core/routing/networkFile";
import { stringify } from "yaml";
import { z } from "zod/v3";
import { oneOf, optional, position, text } from "../content/fields";
import { writePosition } from "../walks/waypoints";

const HEADER = `# Written by \`npm run catalogue -- route\`: see docs/editing-walks.md.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
`;

const paths = z.array(
  z
    .object({
      street: optional(text),
      ground: optional(oneOf(GROUNDS)),
      line: text.transform(decodeLine).refine((line) => line.length > 1, "needs two points"),
      junctions: optional(text),
    })
    .transform(({ ground, junctions, ...path }): Path => ({
      ...path,
      ground: ground ?? "street",
      junctions: junctions?.split(" ").map(Number) ?? [],
    })),
);

const routeFile = z.object({
  /** The pins and via points as they were when the routes were worked out. */
  madeFor: z.array(text),
  /** Where each statue is seen from, by its id. */
  stops: z.record(position),
});

export const walkRouteSchema = routeFile.extend({ legs: z.array(z.object({ paths })) });

export const townRoutesSchema = routeFile.extend({
  /** Each holds only the paths that no route before it takes. */
  routes: z.array(z.object({ route: text, paths })),
});

export type WalkRoute = z.infer<typeof walkRouteSchema>;
export type TownRoutes = z.infer<typeof townRoutesSchema>;

export const routeFileOf = (walkId: string): string => `routes/${walkId}.yaml`;

export function townFileOf(town: string): string {
  const plain = town.normalize("NFD").replace(/\p{Mark}/gu, "");
  return `routes/towns/${plain.toLowerCase().replace(/\P{Letter}+/gu, "-")}.yaml`;
}

const writePath = ({ street, ground, line, junctions }: Path) => ({
  street: street ?? undefined,
  ground: ground === "street" ? undefined : ground,
  line: encodeLine(line),
  junctions: junctions.join(" ") || undefined,
});

export function writeRoutes(file: WalkRoute | TownRoutes): string {
  const stops = new Map(Object.entries(file.stops).map(([id, at]) => [id, writePosition(at)]));
  const writePaths = (key: unknown, value: Path[]) =>
    key === "paths" ? value.map(writePath) : value;
  return HEADER + stringify({ ...file, stops }, writePaths, { lineWidth: 0 });
}
