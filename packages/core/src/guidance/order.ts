import type { Endpoint } from "../routing/leg";
import { distancesFrom } from "../routing/route";
import { type Destination, type Itinerary, joinScenicLeg, metresLeftOn } from "./itinerary";

/** A smaller saving is not worth upsetting the order that the walker expects. */
const WORTH_SAVING_METRES = 200;

export interface Order {
  destinations: Destination[];
  /** To the first of them. */
  joinMetres: number;
  metres: number;
}

/** The length of the leg that guidance would take, without working out its steps. */
function metresBetween({ network, theme, stepFree }: Itinerary, fromId: string, toId: string) {
  const stops = theme?.stops ?? [];
  const index = stops.findIndex(({ statueId }) => statueId === fromId);
  const from = stops[index];
  const to = [stops[index - 1], stops[index + 1]].find((stop) => stop?.statueId === toId);
  if (from && to) return Math.abs(to.atMetres - from.atMetres);
  return distancesFrom(network, fromId, [toId], { stepFree })[0] ?? Infinity;
}

/** Returns a function that measures any order of the itinerary's stops from one place. */
function measureFrom(itinerary: Itinerary, from: Endpoint): (order: Destination[]) => Order {
  const { network, destinations, stepFree } = itinerary;
  const ids = destinations.map(({ id }) => id);
  const shortest = distancesFrom(network, from, ids, { stepFree });
  const joins = destinations.map((to, index) => {
    if (typeof from === "string") return metresBetween(itinerary, from, to.id);
    const scenic = joinScenicLeg(itinerary, from, to);
    return scenic ? metresLeftOn(scenic) : shortest[index];
  });
  return (order) => {
    const joinMetres = joins[ids.indexOf(order[0]?.id ?? "")] ?? 0;
    const metres = order.reduce((sum, to, index) => {
      const before = order[index - 1];
      return before ? sum + metresBetween(itinerary, before.id, to.id) : sum;
    }, joinMetres);
    return { destinations: order, joinMetres, metres };
  };
}

/**
 * The orders that begin at one stop and keep the walk's thread: along it to either end, and then
 * the rest in either direction.
 */
function ordersFrom({ theme, destinations }: Itinerary, first: Destination): Destination[][] {
  const stopIds = theme?.stopIds ?? [];
  const stops = [...destinations].sort((a, b) => stopIds.indexOf(a.id) - stopIds.indexOf(b.id));
  const index = stops.indexOf(first);
  const [onward, back] = [stops.slice(index + 1), stops.slice(0, index).reverse()];
  return [
    [first, ...onward, ...back],
    [first, ...onward, ...[...back].reverse()],
    [first, ...back, ...onward],
    [first, ...back, ...[...onward].reverse()],
  ];
}

const shortestOf = (orders: Order[]): Order | undefined =>
  orders.filter(({ metres }) => metres < Infinity).sort((a, b) => a.metres - b.metres)[0];

/**
 * An order of a themed walk that is plainly shorter from a place than its present one, if any.
 * Someone who is only joining keeps the editor's order, unless another stop is twice as near.
 */
export function shorterOrder(itinerary: Itinerary, from: Endpoint): Order | null {
  const { theme, destinations, ordering } = itinerary;
  if (!theme) return null;
  const measure = measureFrom(itinerary, from);
  // An order must not win merely by leaving out a scenic detour.
  const measureDirect = measureFrom({ ...itinerary, theme: null }, from);
  const present = measure(destinations);
  const mostMetres = measureDirect(destinations).metres - WORTH_SAVING_METRES;
  const shorter = destinations
    .flatMap((first) => ordersFrom(itinerary, first))
    .filter((order) => measureDirect(order).metres <= mostMetres)
    .map(measure)
    .filter(({ metres }) => metres <= present.metres)
    .filter(({ joinMetres }) => ordering === "changed" || joinMetres <= present.joinMetres / 2);
  return shortestOf(shorter) ?? null;
}

/** The stops' order once the walker has chosen the next one, which may have been skipped. */
export function orderStartingAt(itinerary: Itinerary, first: Destination): Destination[] {
  const destinations = [first, ...itinerary.destinations.filter(({ id }) => id !== first.id)];
  if (!itinerary.theme) return destinations;
  const withFirst = { ...itinerary, destinations };
  const orders = ordersFrom(withFirst, first).map(measureFrom(withFirst, first.id));
  return shortestOf(orders)?.destinations ?? destinations;
}
