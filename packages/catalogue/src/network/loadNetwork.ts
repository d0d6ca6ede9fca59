import { existsSync } from "node:fs";
import { join } from "node:path";
import type { Place } from "@statue-hunt/core/catalogue/place";
import { distanceMetres, toLonLat } from "@statue-hunt/core/geo/sphere";
import type { LonLat } from "@statue-hunt/core/geo/types";
import { buildNetwork, type Path } from "@statue-hunt/core/routing/network";
import { type NetworkFile, writeNetwork } from "@statue-hunt/core/routing/networkFile";
import type { ContentFolder, Entry } from "../content/ContentFolder";
import type { WalkPlan } from "../walks/readWalkPlans";
import { waypointsOf } from "../walks/waypoints";
import { landmarksBeside, withBridgeNames } from "./landmarks";
import { mergePaths } from "./mergePaths";
import {
  routeFileOf,
  townFileOf,
  townRoutesSchema,
  type WalkRoute,
  walkRouteSchema,
} from "./routeFiles";
import type { Town } from "./towns";

const COMMAND = "npm run catalogue -- route <streets.geojson>";

function mismatch(plan: WalkPlan, { madeFor, legs }: WalkRoute): string | null {
  const wanted = waypointsOf(plan.stops).map(({ label }) => label);
  const added = wanted.find((waypoint) => !madeFor.includes(waypoint));
  if (added) return `it was not made for ${added}`;
  const dropped = madeFor.find((waypoint) => !wanted.includes(waypoint));
  if (dropped) return `it still goes by ${dropped}`;
  if (wanted.join() !== madeFor.join()) return "the order has changed";
  return legs.length === plan.stops.length - 1 ? null : "it has the wrong number of legs";
}

/** A walk cannot ship without its route, so a stale one is a mistake. */
function loadWalkRoute(content: ContentFolder, { value: plan, complain }: Entry<WalkPlan>) {
  const file = routeFileOf(plan.id);
  const refuse = (cause: string) => void complain(`${cause}. Run: ${COMMAND} ${plan.id}`, "stops");
  if (!existsSync(join(content.path, file))) return refuse("has no route yet");
  const route = content.readOne(file, walkRouteSchema)?.value;
  if (!route) return undefined;
  const change = mismatch(plan, route);
  if (change) return refuse(`its route is out of date: ${change}`);

  const idAt = (index: number) => plan.stops[index]?.statue.id ?? "";
  return {
    stops: Object.entries(route.stops),
    legs: route.legs.map(({ paths }, index) => ({
      walkId: plan.id,
      fromId: idAt(index),
      toId: idAt(index + 1),
      paths,
    })),
  };
}

/** A statue may be added or moved with no street file at hand. No route then leads to its old spot. */
export function loadTownRoutes(content: ContentFolder, town: Town) {
  const file = townFileOf(town.name);
  const exists = existsSync(join(content.path, file));
  const made = exists ? content.readOne(file, townRoutesSchema)?.value : undefined;
  if (!made) return undefined;

  const stops = Object.entries(made.stops).filter(([id, at]) =>
    town.statues.some((pin) => pin.name === id && distanceMetres(pin, at) <= pin.reachMetres + 1),
  );
  const notices = town.statues
    .filter(({ label }) => !made.madeFor.includes(label))
    .map(({ name, label }) => {
      const effect = stops.some(([id]) => id === name)
        ? "They still end near enough to it"
        : '"Take me there" has no route to it';
      return `content/${file} is out of date: its routes were not made for ${label}. ${effect}. Run: ${COMMAND}`;
    });
  return { stops, paths: made.routes.flatMap(({ paths }) => paths), notices };
}

/** Merges the committed routes into the network that ships. Mistakes go to `content.problems`. */
export function loadNetwork(
  content: ContentFolder,
  { towns, places, rivers }: { towns: Town[]; places: Place[]; rivers: LonLat[][] },
): { network: NetworkFile; notices: string[] } {
  const ofTowns = towns.flatMap((town) => loadTownRoutes(content, town) ?? []);
  const ofWalks = towns
    .flatMap(({ walks }) => walks)
    .flatMap((walk) => loadWalkRoute(content, walk) ?? []);

  const spots = [...ofWalks, ...ofTowns].flatMap(({ stops }) => stops);
  const stops = Object.fromEntries(spots.map(([id, at]) => [id, toLonLat(at)]));
  // Routes from different street files may reach one statue a few metres apart.
  const joins = spots.map(([id, at]): Path => ({
    line: [toLonLat(at), stops[id] ?? toLonLat(at)],
    street: null,
    ground: "street",
    junctions: [],
  }));

  const bridges = places.filter(({ kind }) => kind === "bridge");
  const scenicLegs = ofWalks
    .flatMap(({ legs }) => legs)
    .map((leg) => ({ ...leg, paths: withBridgeNames(leg.paths, bridges) }));
  const paths = [
    ...scenicLegs.flatMap((leg) => leg.paths),
    ...ofTowns.flatMap((town) => withBridgeNames(town.paths, bridges)),
    ...joins,
  ];
  const routes = buildNetwork({ paths, stops, scenicLegs });
  const landmarks = landmarksBeside(routes, places);
  return {
    network: writeNetwork({ ...mergePaths(routes), stops, rivers, landmarks }),
    notices: ofTowns.flatMap(({ notices }) => notices),
  };
}
