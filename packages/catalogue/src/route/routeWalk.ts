import type { Network, Path, Segment } from "@statue-hunt/core/routing/network";
import { findSegments } from "@statue-hunt/core/routing/route";
import { pathsAlong } from "../network/mergePaths";
import type { WalkRoute } from "../network/routeFiles";
import type { Waypoint } from "../walks/waypoints";
import { named } from "./naming";

/** A via point beside the route would otherwise be visited there and back. */
function withoutSpurs(segments: Segment[]): Segment[] {
  const kept: Segment[] = [];
  for (const segment of segments) {
    const earlier = kept.findIndex(({ from }) => from === segment.to);
    if (earlier < 0) kept.push(segment);
    else kept.length = earlier;
  }
  return kept;
}

export const namedPaths = (streets: Network, segments: Segment[]): Path[] =>
  pathsAlong(segments.map((segment) => named(streets, segment)));

/** Where each statue among the waypoints is seen from. */
export const stopsOf = (streets: Network, waypoints: Waypoint[]): WalkRoute["stops"] =>
  Object.fromEntries(
    waypoints.flatMap(({ name, isStatue, label }) => {
      const at = streets.stops.get(label)?.at;
      return isStatue && at ? [[name, at]] : [];
    }),
  );

/** The way through a walk's stops and via points, each of which is a stop of `streets`. */
export function routeWalk(streets: Network, waypoints: Waypoint[]): WalkRoute {
  const legs: Segment[][] = [];
  waypoints.forEach((to, index) => {
    const from = waypoints[index - 1];
    if (!from) return;
    if (from.isStatue) legs.push([]);
    legs.at(-1)?.push(...(findSegments(streets, from.label, to.label) ?? []));
  });
  return {
    madeFor: waypoints.map(({ label }) => label),
    stops: stopsOf(streets, waypoints),
    legs: legs.map((segments) => ({ paths: namedPaths(streets, withoutSpurs(segments)) })),
  };
}
