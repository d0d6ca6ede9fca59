import { distanceMetres } from "../geo/sphere";
import type { Point } from "../geo/types";
import { describeLeg } from "./directions";
import { crossesRiver, entriesFrom, type Entry, sliceLink } from "./entries";
import type { Endpoint, Leg, NoRoute, RouteOptions } from "./leg";
import { costOf, type Network, reversed, type Segment, segmentsAlong } from "./network";
import { costTo, search, searchFromStops, traceBack, type Tree } from "./search";

export { REACH_METRES } from "./entries";

/** The best way found. Its segments are traced only if they are wanted. */
interface Way {
  cost: number;
  trace(): Segment[] | null;
}

const NO_WAY: Way = { cost: Infinity, trace: () => null };

const positionOf = ({ stops }: Network, end: Endpoint): Point | undefined =>
  typeof end === "string" ? stops.get(end)?.at : end;

function entriesOf(network: Network, end: Endpoint, stepFree: boolean): Entry[] {
  if (typeof end !== "string") return entriesFrom(network, end, stepFree);
  const node = network.stops.get(end);
  return node ? [{ node, cost: 0, snap: null, segments: [] }] : [];
}

function wayThrough(tree: Tree, entries: Entry[], exit: Entry): Way {
  return {
    cost: costTo(tree, exit.node) + exit.cost,
    trace() {
      const { segments, source } = traceBack(tree, exit.node);
      const entry = entries.find(
        ({ node, cost }) => node === source && cost === costTo(tree, node),
      );
      return [...(entry?.segments ?? []), ...reversed([...exit.segments, ...segments])];
    },
  };
}

/** Two positions may need no node: they lie by one link, or nearer each other than any path. */
function shortCuts(network: Network, from: Point, to: Point, entry: Entry, exit: Entry): Way[] {
  if (!entry.snap || !exit.snap) return [];
  const offPathMetres = entry.snap.awayMetres + exit.snap.awayMetres;
  const straight = distanceMetres(from, to);
  if (straight <= offPathMetres && !crossesRiver(network, from, to))
    return [{ cost: straight, trace: () => [] }];
  if (entry.snap.link !== exit.snap.link) return [];
  const segments = sliceLink(entry.snap.link, entry.snap.along, exit.snap.along);
  return [{ cost: offPathMetres + costOf(segments), trace: () => segments }];
}

/** Searches once, and then answers for any destination. */
function waysFrom(network: Network, from: Endpoint, stepFree: boolean) {
  const entries = entriesOf(network, from, stepFree);
  const tree =
    typeof from === "string"
      ? searchFromStops(network, [from], stepFree)
      : search(network, entries, stepFree);
  const better = (best: Way, way: Way) => (way.cost < best.cost ? way : best);

  const wayTo = (to: Endpoint): Way =>
    entriesOf(network, to, stepFree).reduce((best, exit) => {
      const way = better(best, wayThrough(tree, entries, exit));
      if (typeof from === "string" || typeof to === "string") return way;
      return entries
        .flatMap((entry) => shortCuts(network, from, to, entry, exit))
        .reduce(better, way);
    }, NO_WAY);
  return { tree, wayTo };
}

/** The part of the best route that lies on the network, or null if there is no route. */
export function findSegments(
  network: Network,
  from: Endpoint,
  to: Endpoint,
  { stepFree = false }: RouteOptions = {},
): Segment[] | null {
  if (typeof from === "string") return waysFrom(network, from, stepFree).wayTo(to).trace();
  // The search from a statue is remembered, so it is quicker to start at that end.
  const segments = waysFrom(network, to, stepFree).wayTo(from).trace();
  return segments && reversed(segments);
}

export function route(
  network: Network,
  from: Endpoint,
  to: Endpoint,
  options: RouteOptions = {},
): Leg | NoRoute {
  const [start, end] = [positionOf(network, from), positionOf(network, to)];
  if (!start || !end) return { reason: "no-path" };
  const segments = findSegments(network, from, to, options);
  if (segments) return describeLeg(start, segments, end, network.landmarks);
  return { reason: options.stepFree && findSegments(network, from, to) ? "steps-only" : "too-far" };
}

/** The length of the route to each target, or Infinity where there is none. */
export function distancesFrom(
  network: Network,
  from: Endpoint,
  targets: readonly Endpoint[],
  { stepFree = false }: RouteOptions = {},
): number[] {
  const { tree, wayTo } = waysFrom(network, from, stepFree);
  return targets.map((target) => {
    const stop = typeof target === "string" && network.stops.get(target);
    return stop ? costTo(tree, stop) : wayTo(target).cost;
  });
}

/** Whether any statue can be walked to from a position. */
export const canWalkFrom = (network: Network, start: Point): boolean =>
  distancesFrom(network, start, [...network.stops.keys()]).some(Number.isFinite);

/** A themed walk's own way between two stops, in either direction, if they are consecutive. */
export function scenicLeg(
  network: Network,
  walkId: string,
  fromId: string,
  toId: string,
): Leg | null {
  const [start, end] = [positionOf(network, fromId), positionOf(network, toId)];
  const leg = network.scenicLegs.find(
    (scenic) =>
      scenic.walkId === walkId &&
      (scenic.fromId === fromId
        ? scenic.toId === toId
        : scenic.fromId === toId && scenic.toId === fromId),
  );
  if (!leg || !start || !end) return null;
  const segments = segmentsAlong(leg.paths);
  const inOrder = leg.fromId === fromId ? segments : reversed(segments);
  return describeLeg(start, inOrder, end, network.landmarks);
}
