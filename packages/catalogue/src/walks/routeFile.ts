import { MANOEUVRES } from "@statue-hunt/core/catalogue/walk";
import { stringify } from "yaml";
import { z } from "zod/v3";
import { oneOf, optional, position, text, wholeNumber } from "../content/fields";
import { writePosition } from "./waypoints";

const HEADER = `# Written by \`npm run catalogue -- route\`. To change the way, add via points to the walk.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
`;

const instruction = z.object({ manoeuvre: oneOf(MANOEUVRES), text, street: optional(text) });

const leg = z.object({
  /** Each step's line begins where the one before it ends. */
  steps: z.array(instruction.extend({ line: z.array(position).min(2, "needs two points") })),
  /** The same line walked the other way, with how far along each step begins. */
  stepsBack: z.array(instruction.extend({ afterMetres: wholeNumber(0, 1_000_000) })),
});

export const routeSchema = z.object({
  /** The stops and via points as they were when the route was worked out. */
  madeFor: z.array(text),
  hasSteps: oneOf(["true", "false"]).transform((word) => word === "true"),
  legs: z.array(leg),
});

export type Route = z.infer<typeof routeSchema>;

export const routeFileOf = (walkId: string): string => `routes/${walkId}.yaml`;

export function writeRoute(route: Route): string {
  const legs = route.legs.map(({ steps, stepsBack }) => ({
    steps: steps.map((step) => ({ ...step, line: step.line.map(writePosition) })),
    stepsBack,
  }));
  const withoutNulls = (_key: unknown, value: unknown) => value ?? undefined;
  return HEADER + stringify({ ...route, legs }, withoutNulls, { lineWidth: 0 });
}
