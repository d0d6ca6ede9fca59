import { boxAround, boxHolds, growBox } from "@statue-hunt/core/geo/box";
import type { Point } from "@statue-hunt/core/geo/types";
import type { Route } from "../walks/routeFile";
import type { Waypoint } from "../walks/waypoints";
import { directionsFor } from "./directions";
import { pieceNamer } from "./naming";
import { buildNetwork, type Segment } from "./network";
import { gap, toPlane, type XY } from "./plane";
import { pointsOf, type Way } from "./streets";

/** How far beyond its waypoints a route may go, to find a bridge for instance. */
const DETOUR_METRES = 2000;

function segmentsAround(ways: Way[], waypoints: Waypoint[], origin: Point): Segment[] {
  const area = growBox(boxAround(waypoints), DETOUR_METRES);
  return ways.flatMap((way) => {
    const points = pointsOf(way);
    if (!points.some((point) => boxHolds(area, point))) return [];
    const corners = points.map((point) => toPlane(origin, point));
    return corners.flatMap((to, index) => {
      const from = corners[index - 1];
      return from && gap(from, to) > 0 ? { from, to, tags: way.properties } : [];
    });
  });
}

/** The route through a walk's stops and via points, or those of them that no way comes near. */
export function planRoute(
  ways: Way[],
  waypoints: Waypoint[],
): { route: Route } | { outOfReach: Waypoint[] } {
  const [origin] = waypoints;
  if (!origin) return { outOfReach: [] };
  const segments = segmentsAround(ways, waypoints, origin);
  const network = buildNetwork(segments);

  const outOfReach: Waypoint[] = [];
  const pointsByLeg: XY[][] = [];
  for (const waypoint of waypoints) {
    const point = network.join(toPlane(origin, waypoint), waypoint);
    if (!point) outOfReach.push(waypoint);
    else {
      pointsByLeg.at(-1)?.push(point);
      if (waypoint.isStop) pointsByLeg.push([point]);
    }
  }
  if (outOfReach.length > 0) return { outOfReach };

  const toPieces = pieceNamer(segments);
  const piecesByLeg = pointsByLeg.slice(0, -1).map((points) => toPieces(network.route(points)));
  const legs = directionsFor(piecesByLeg, origin);
  const hasSteps = piecesByLeg.flat().some(({ ground }) => ground === "steps");
  return { route: { madeFor: waypoints.map(({ label }) => label), hasSteps, legs } };
}
