import type { Place } from "@statue-hunt/core/catalogue/place";
import { nearestOnSegment, planeAround } from "@statue-hunt/core/geo/plane";
import {
  type Landmark,
  type Network,
  type Path,
  segmentsAlong,
} from "@statue-hunt/core/routing/network";
import { segmentsNear } from "./segmentsNear";

const BRIDGE_HALF_WIDTH_METRES = 30;
const STREET_WIDTH_METRES = 35;
const FURTHEST_VIEW_METRES = 130;

function runsOver(path: Path, bridge: Place): boolean {
  const toPlane = planeAround(bridge);
  return segmentsAlong([path]).some(
    ({ from, to }) =>
      nearestOnSegment(toPlane(from), toPlane(to), toPlane(bridge)).metres <=
      BRIDGE_HALF_WIDTH_METRES,
  );
}

/** Directions call a bridge what the map calls it. */
export const withBridgeNames = (paths: Path[], bridges: Place[]): Path[] =>
  paths.map((path) => {
    const isIt = (bridge: Place) =>
      (path.street !== null && bridge.localName === path.street) ||
      (path.ground === "bridge" && runsOver(path, bridge));
    return { ...path, street: bridges.find(isIt)?.name ?? path.street };
  });

/** The further the paths keep from a landmark's middle, the larger it is and the further it shows. */
export const landmarksBeside = (routes: Network, places: Place[]): Landmark[] =>
  places
    .filter(({ kind }) => kind === "landmark")
    .flatMap(({ name, lat, lon }) => {
      const near = segmentsNear(routes, { lat, lon }, FURTHEST_VIEW_METRES);
      // A famous street is walked along, not passed.
      if (near.length === 0 || near.some(({ segment }) => segment.path.street === name)) return [];
      const view = 1.5 * Math.min(...near.map(({ metres }) => metres)) + STREET_WIDTH_METRES;
      return { name, lat, lon, viewMetres: Math.round(Math.min(FURTHEST_VIEW_METRES, view)) };
    });
