import type { Statue } from "../catalogue/types";
import type { Walk, WalkOutline } from "../catalogue/walk";
import type { LonLat, Point } from "../geo/types";
import { dashesOf, pathOf } from "../guidance/drawing";
import {
  type Destination,
  type Itinerary,
  itineraryTo,
  legFrom,
  onwardLegs,
  START_ID,
  totalMetres,
} from "../guidance/itinerary";
import type { MadeWalk, WalkStart } from "../planner/madeWalkSchema";
import type { Leg } from "../routing/leg";
import type { Network } from "../routing/network";
import { minutesFor } from "./pace";
import { requiredStopIds } from "./stops";

export type StopsById = ReadonlyMap<string, Destination & Pick<Statue, "status">>;

/** What a walk asks for, themed or made. */
interface WalkPlan extends WalkOutline {
  /** The editor's words and scenic legs. Null for a made walk. */
  theme: Walk | null;
  /** Null where it begins at its first stop. */
  start: WalkStart | null;
  back: boolean;
  stepFree: boolean;
}

/** A themed or a made walk, in the one shape that cards, maps, guidance and GPX take. */
export interface RoutedWalk extends WalkPlan {
  line: LonLat[];
  /** The line from the first stop to the last, which says nothing of where the walker started. */
  stopsLine: LonLat[];
  /** Stretches that follow no known path. */
  dashes: LonLat[][];
  lengthMetres: number;
  minutes: number;
  hasSteps: boolean;
}

export const routeThemedWalk = (theme: Walk): RoutedWalk => ({
  id: theme.id,
  title: theme.title,
  stopIds: theme.stopIds,
  theme,
  start: null,
  back: false,
  stepFree: false,
  line: theme.routeGeoJson.coordinates,
  stopsLine: theme.routeGeoJson.coordinates,
  dashes: [],
  lengthMetres: theme.lengthKm * 1000,
  minutes: theme.estMinutes,
  hasSteps: theme.hasSteps,
});

/** The way past some of a walk's stops, and then back to its start if it asks for that. */
export function itineraryThrough(
  walk: WalkPlan,
  stopIds: readonly string[],
  network: Network,
  statues: StopsById,
): Itinerary {
  const destinations: Destination[] = stopIds.flatMap((id) => statues.get(id) ?? []);
  const start: Point | undefined =
    walk.start ?? statues.get(requiredStopIds(walk, statues)[0] ?? "");
  if (walk.back && start) {
    const title = walk.start?.name ?? "the start";
    destinations.push({ id: START_ID, title, lat: start.lat, lon: start.lon, accuracyMetres: 0 });
  }
  return { ...itineraryTo(network, destinations, walk.stepFree), theme: walk.theme, isWalk: true };
}

/** The legs of the whole walk as it was planned, by the id that each leads to. */
export function plannedLegs(
  walk: WalkPlan,
  network: Network,
  statues: StopsById,
): Map<string, Leg> {
  const stopIds = walk.theme ? walk.stopIds : requiredStopIds(walk, statues);
  const itinerary = itineraryThrough(walk, stopIds, network, statues);
  const [first] = itinerary.destinations;
  const joining = walk.start && first && legFrom(itinerary, walk.start, first)?.leg;
  const legs = [joining, ...onwardLegs(itinerary)];
  return new Map(
    itinerary.destinations.flatMap(({ id }, index) => (legs[index] ? [[id, legs[index]]] : [])),
  );
}

export function routeMadeWalk(
  made: Pick<MadeWalk, "id" | "title" | "stopIds" | "start" | "choices">,
  network: Network,
  statues: StopsById,
): RoutedWalk {
  const { id, title, start, choices } = made;
  const stopIds = made.stopIds.filter((stopId) => statues.has(stopId));
  const plan = {
    id,
    title,
    stopIds,
    theme: null,
    start,
    back: choices.back,
    stepFree: choices.stepFree,
  };
  const legTo = plannedLegs(plan, network, statues);
  const legs = [...legTo.values()];
  const required = requiredStopIds(plan, statues);
  const lengthMetres = totalMetres(legs);
  return {
    ...plan,
    line: legs.flatMap((leg) => pathOf(leg)),
    stopsLine: required.slice(1).flatMap((stopId) => legTo.get(stopId)?.line ?? []),
    dashes: legs.flatMap((leg) => dashesOf(leg)),
    lengthMetres,
    minutes: minutesFor(lengthMetres, required.length),
    hasSteps: legs.some((leg) => leg.hasSteps),
  };
}
