import { existsSync } from "node:fs";
import { join } from "node:path";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import type { Walk } from "@statue-hunt/core/catalogue/walk";
import type { ContentFolder } from "../content/ContentFolder";
import { assembleWalk } from "./assembleWalk";
import { readWalkPlans, type WalkPlan } from "./readWalkPlans";
import { type Route, routeFileOf, routeSchema } from "./routeFile";
import { waypointsOf } from "./waypoints";

function mismatch(plan: WalkPlan, { madeFor, legs }: Route): string | null {
  const wanted = waypointsOf(plan.stops).map(({ label }) => label);
  const added = wanted.find((waypoint) => !madeFor.includes(waypoint));
  if (added) return `it was not made for ${added}`;
  const dropped = madeFor.find((waypoint) => !wanted.includes(waypoint));
  if (dropped) return `it still goes by ${dropped}`;
  if (wanted.join() !== madeFor.join()) return "the order has changed";
  return legs.length === plan.stops.length - 1 ? null : "it has the wrong number of legs";
}

/** Joins each walk to its committed route. Mistakes go to `content.problems`. */
export function loadWalks(content: ContentFolder, statueById: Map<string, Statue>): Walk[] {
  return readWalkPlans(content, statueById).flatMap(({ value: plan, complain }) => {
    const file = routeFileOf(plan.id);
    const refuse = (cause: string) => {
      complain(`${cause}. Run: npm run catalogue -- route <streets.geojson> ${plan.id}`, "stops");
      return [];
    };
    if (!existsSync(join(content.path, file))) return refuse("has no route yet");
    const route = content.readOne(file, routeSchema)?.value;
    if (!route) return [];
    const change = mismatch(plan, route);
    return change ? refuse(`its route is out of date: ${change}`) : assembleWalk(plan, route);
  });
}
