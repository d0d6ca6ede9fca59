import { boxAround, boxHolds } from "@statue-hunt/core/geo/box";
import type { Entry } from "../content/ContentFolder";
import type { WalkPlan } from "../walks/readWalkPlans";
import type { Route } from "../walks/routeFile";
import { waypointsOf } from "../walks/waypoints";
import { planRoute } from "./planRoute";
import { pointsOf, type Way } from "./streets";

/** The walks that have a stop in the area of a street file. */
export function walksWithin(ways: Way[], walks: Entry<WalkPlan>[]): Entry<WalkPlan>[] {
  const area = boxAround(ways.flatMap(pointsOf));
  return walks.filter(({ value }) => value.stops.some(({ statue }) => boxHolds(area, statue)));
}

/** Routes by walk id. A walk that cannot be routed is complained about and left out. */
export function routeWalks(ways: Way[], walks: Entry<WalkPlan>[]): Map<string, Route> {
  const routes = new Map<string, Route>();
  for (const { value, complain } of walks) {
    const result = planRoute(ways, waypointsOf(value.stops));
    if ("route" in result) routes.set(value.id, result.route);
    else
      for (const waypoint of result.outOfReach) {
        const cause = `the street file has no way to walk within ${waypoint.reachMetres} m of`;
        complain(`${cause} ${waypoint.label}`, "stops");
      }
  }
  return routes;
}
