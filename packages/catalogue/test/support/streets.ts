import { offsetPoint, toLonLat } from "@statue-hunt/core/geo/sphere";
import { buildNetwork } from "@statue-hunt/core/routing/network";
import { scenicLeg } from "@statue-hunt/core/routing/route";
import { wordStep } from "@statue-hunt/core/routing/wording";
import { routeWalk } from "../../src/route/routeWalk";
import { streetNetwork } from "../../src/route/streetNetwork";
import { toStreets } from "../../src/route/streets";
import { waypointsOf } from "../../src/walks/waypoints";

// Made-up streets, drawn in metres east and north of one point.
const ORIGIN = { lat: 47.5, lon: 19.04 };
export const at = ([east, north], origin = ORIGIN) => offsetPoint(origin, east, north);

const way = (properties, corners, origin) => ({
  properties,
  geometry: { type: "LineString", coordinates: corners.map((xy) => toLonLat(at(xy, origin))) },
});

/** Corners are written as text, "0,0 100,0", to keep each street on one line. */
const cornersIn = (path) => path.split(" ").map((corner) => corner.split(",").map(Number));
export const line = (properties, path) => way(properties, cornersIn(path));
export const street = (name, path) => line({ highway: "residential", name }, path);
export const footway = (path, more) => line({ highway: "footway", ...more }, path);

/** "Row 0" and "Column 0" meet at the origin. Ways cross at their middle vertices. */
export function grid(blocks, blockMetres, origin) {
  const offsets = Array.from({ length: blocks + 1 }, (_, index) => index * blockMetres);
  const named = (name, corners) => way({ highway: "residential", name }, corners, origin);
  return offsets.flatMap((fixed, index) => [
    named(
      `Row ${index}`,
      offsets.map((east) => [east, fixed]),
    ),
    named(
      `Column ${index}`,
      offsets.map((north) => [fixed, north]),
    ),
  ]);
}

export const stopAt = (xy, { via = [], standAt, accuracyMetres = 10 } = {}) => ({
  statue: { id: `statue-${xy.join("-")}`, ...at(xy), accuracyMetres },
  via: via.map((point) => at(point)),
  standAt: standAt ? at(standAt) : null,
});

export const streetsFor = (ways, waypoints) => streetNetwork(toStreets(ways), waypoints);

/** The legs of a walk through some stops, as the app would be given them. */
export function legsOn(ways, ...stops) {
  const waypoints = waypointsOf(stops);
  const route = routeWalk(streetsFor(ways, waypoints), waypoints);
  const ids = stops.map(({ statue }) => statue.id);
  const scenicLegs = route.legs.map((leg, index) => ({
    ...leg,
    walkId: "walk",
    fromId: ids[index],
    toId: ids[index + 1],
  }));
  const network = buildNetwork({
    paths: route.legs.flatMap(({ paths }) => paths),
    stops: Object.fromEntries(ids.map((id) => [id, toLonLat(route.stops[id])])),
    scenicLegs,
  });
  return scenicLegs.map(({ fromId, toId }) => scenicLeg(network, "walk", fromId, toId));
}

export const directions = (ways, ...stops) =>
  legsOn(ways, ...stops)
    .flatMap(({ steps }) => steps)
    .map((step) => `${wordStep(step)}, ${Math.round(step.lengthMetres)} m`);
