import { isStation, type Place } from "@statue-hunt/core/catalogue/place";
import { toLonLat } from "@statue-hunt/core/geo/sphere";
import { buildNetwork, type Network, type Segment } from "@statue-hunt/core/routing/network";
import { distancesFrom, findSegments } from "@statue-hunt/core/routing/route";
import type { TownRoutes } from "../network/routeFiles";
import { placeWaypoint, type Waypoint } from "../walks/waypoints";
import { namedPaths, stopsOf } from "./routeWalk";
import { segmentKey } from "./streetNetwork";

/** A route is added only when the routes so far make the way this much longer. */
const WORTH_ADDING = { ratio: 1.15, metres: 30 };
/** Nobody sets out on foot from a place further than this from a statue, but for a railway station. */
const CENTRAL_METRES = 2000;
/** A station leads to its few nearest statues, so that a walker can leave it in any direction. */
const STATUES_PER_STATION = 8;

/** The best way between two waypoints over all of a town's streets. */
export interface Trip {
  from: Waypoint;
  to: Waypoint;
  stepFree: boolean;
  segments: Segment[];
  metres: number;
}

const shortestFirst = (trips: Trip[]) => trips.toSorted((a, b) => a.metres - b.metres);

const tripsFrom = (streets: Network, from: Waypoint, targets: Waypoint[], stepFree: boolean) =>
  targets.flatMap((to): Trip | [] => {
    const segments = findSegments(streets, from.label, to.label, { stepFree });
    if (!segments) return [];
    const metres = segments.reduce((sum, segment) => sum + segment.metres, 0);
    return { from, to, stepFree, segments, metres };
  });

export const tripsBetween = (streets: Network, statues: Waypoint[], stepFree: boolean): Trip[] =>
  statues.flatMap((from, index) => tripsFrom(streets, from, statues.slice(index + 1), stepFree));

function tripsFromPlace(streets: Network, place: Place, statues: Waypoint[], stepFree: boolean) {
  return shortestFirst(tripsFrom(streets, placeWaypoint(place), statues, stepFree))
    .slice(0, isStation(place) ? STATUES_PER_STATION : 1)
    .filter(({ metres }, rank) => metres <= CENTRAL_METRES || (place.kind === "station" && !rank));
}

/** The fewest routes that join a town's statues and places with no long detour, with or without steps. */
export function routeTown(streets: Network, statues: Waypoint[], places: Place[]): TownRoutes {
  const trips = [false, true].flatMap((stepFree) => [
    ...shortestFirst(tripsBetween(streets, statues, stepFree)),
    ...shortestFirst(places.flatMap((place) => tripsFromPlace(streets, place, statues, stepFree))),
  ]);
  const stops = Object.fromEntries([...streets.stops].map(([id, { at }]) => [id, toLonLat(at)]));
  const routes: TownRoutes["routes"] = [];
  const taken = new Set<string>();
  let soFar = buildNetwork({ paths: [], stops });

  for (const { from, to, stepFree, segments, metres } of trips) {
    const [known = Infinity] = distancesFrom(soFar, from.label, [to.label], { stepFree });
    const unknown = segments.filter((segment) => !taken.has(segmentKey(segment)));
    if (known <= metres * WORTH_ADDING.ratio + WORTH_ADDING.metres || !unknown.length) continue;
    for (const segment of unknown) taken.add(segmentKey(segment));
    const route = `${from.name} to ${to.name}${stepFree ? ", without steps" : ""}`;
    routes.push({ route, paths: namedPaths(streets, unknown) });
    soFar = buildNetwork({ paths: routes.flatMap(({ paths }) => paths), stops });
  }
  return { madeFor: statues.map(({ label }) => label), stops: stopsOf(streets, statues), routes };
}
