import type { Statue } from "../catalogue/types";
import type { Walk } from "../catalogue/walk";
import type { Point } from "../geo/types";
import type { Endpoint, Leg } from "../routing/leg";
import type { Network } from "../routing/network";
import { route, scenicLeg } from "../routing/route";
import { nearestMark, trackOf } from "./track";

/** A statue, or the start that a walk leads back to. */
export type Destination = Pick<Statue, "id" | "title" | "lat" | "lon" | "accuracyMetres">;

/** No statue's id has brackets. */
export const START_ID = "(start)";

/** Where guidance is to lead: one statue, or what is left of a walk. */
export interface Itinerary {
  network: Network;
  /** In order. */
  destinations: Destination[];
  /** The themed walk whose scenic legs are kept. */
  theme: Pick<Walk, "id" | "stopIds" | "stops"> | null;
  stepFree: boolean;
  /** A walk's time includes searching at each stop. */
  isWalk: boolean;
  /** No find will move it on, so it has to notice when a stop has been passed. */
  isRevisit: boolean;
  /** No stop is behind the walker yet. */
  isSettingOut: boolean;
  /** Whether the order is yet to be fitted to the walker: on joining, or again after a change. */
  ordering: "joining" | "changed" | "settled";
}

export const itineraryTo = (
  network: Network,
  destinations: Destination[],
  stepFree = false,
): Itinerary => ({
  network,
  destinations,
  theme: null,
  stepFree,
  isWalk: false,
  isRevisit: false,
  isSettingOut: true,
  ordering: "settled",
});

/** A walker this near to a scenic leg is on it. */
const ON_SCENIC_LEG_METRES = 20;

const endpointOf = ({ id, lat, lon }: Destination): Endpoint =>
  id === START_ID ? { lat, lon } : id;

/** Where steps cannot be avoided it takes them, and the leg's `hasSteps` tells. */
function shortestLeg(
  { network, stepFree }: Itinerary,
  from: Endpoint,
  to: Destination,
): Leg | null {
  let leg = route(network, from, endpointOf(to), { stepFree });
  if ("reason" in leg && leg.reason === "steps-only") leg = route(network, from, endpointOf(to));
  return "reason" in leg ? null : leg;
}

const legsFromStops = new WeakMap<Network, Map<string, Leg | null>>();

/** The editor's scenic leg where there is one, and the shortest way otherwise. */
function legFromStop(itinerary: Itinerary, fromId: string, to: Destination): Leg | null {
  const { network, theme, stepFree } = itinerary;
  const known = legsFromStops.get(network) ?? new Map<string, Leg | null>();
  legsFromStops.set(network, known);
  const key = [theme?.id, stepFree, fromId, to.id, to.lat, to.lon].join();
  if (!known.has(key)) {
    const scenic = theme && scenicLeg(network, theme.id, fromId, to.id);
    known.set(key, scenic ?? shortestLeg(itinerary, fromId, to));
  }
  return known.get(key) ?? null;
}

const knownOnward = new WeakMap<Itinerary, (Leg | null)[]>();

/** The leg from each destination to the one after it. Null where no path joins them. */
export function onwardLegs(itinerary: Itinerary): (Leg | null)[] {
  const legs =
    knownOnward.get(itinerary) ??
    itinerary.destinations.flatMap((to, index, all) => {
      const from = all[index - 1];
      return from ? [legFromStop(itinerary, from.id, to)] : [];
    });
  knownOnward.set(itinerary, legs);
  return legs;
}

export interface PlaceOnLeg {
  leg: Leg;
  atMetres: number;
}

/** For a walker who is already on the scenic leg from a neighbouring stop that needs no visit. */
export function joinScenicLeg(itinerary: Itinerary, at: Point, to: Destination): PlaceOnLeg | null {
  const stopIds = itinerary.theme?.stopIds ?? [];
  const index = stopIds.indexOf(to.id);
  if (index === -1) return null;
  const places = [stopIds[index - 1], stopIds[index + 1]].flatMap((fromId) => {
    if (!fromId || itinerary.destinations.some(({ id }) => id === fromId)) return [];
    const leg = legFromStop(itinerary, fromId, to);
    const mark = leg && nearestMark(trackOf(leg), at, ON_SCENIC_LEG_METRES);
    return mark ? { leg, atMetres: mark.atMetres } : [];
  });
  return places.sort((a, b) => metresLeftOn(a) - metresLeftOn(b))[0] ?? null;
}

export const metresLeftOn = ({ leg, atMetres }: PlaceOnLeg): number =>
  Math.max(0, leg.lengthMetres - atMetres);

/** The leg to follow from a stop or a position. Null where no path serves. */
export function legFrom(itinerary: Itinerary, from: Endpoint, to: Destination): PlaceOnLeg | null {
  const fromStart = (leg: Leg | null) => leg && { leg, atMetres: 0 };
  if (typeof from === "string") return fromStart(legFromStop(itinerary, from, to));
  return joinScenicLeg(itinerary, from, to) ?? fromStart(shortestLeg(itinerary, from, to));
}

export const totalMetres = (legs: readonly (Leg | null)[]): number =>
  legs.reduce((sum, leg) => sum + (leg?.lengthMetres ?? 0), 0);
