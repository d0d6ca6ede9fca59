import { crossesLine, nearestOnSegment, partWay, planeAround } from "../geo/plane";
import { distanceMetres } from "../geo/sphere";
import type { Point } from "../geo/types";
import type { Ground } from "./leg";
import { costOf, type Link, type Network, reversed, type Segment } from "./network";
import { costTo, search, searchFromStops, type Source } from "./search";

/** Further than this from every path, a straight line is no longer a fair guide. */
export const REACH_METRES = 600;

/** Stairs, bridges and passages are entered at their ends, unless the walker is on one. */
const REACH_BY_GROUND: Record<Ground, number> = {
  street: REACH_METRES,
  square: REACH_METRES,
  steps: 20,
  bridge: 40,
  passage: 10,
};
/** On a bridge or beside a stream, an ordinary error in the fix may put a walker over the middle. */
const RIVER_SLACK_METRES = 12;
/** Most positions are this near to a path, which spares them a wide search. */
const FIRST_LOOK_METRES = 120;
/** A walker would rather go this many metres along a known path than one across unknown ground. */
const OFF_PATH_EFFORT = 2.5;

/** How far away a path is still worth considering, given the nearest. */
const choiceRadius = (nearestMetres: number): number => 2 * nearestMetres + 10;

/** The point of a link that is nearest to a position. */
export interface Snap {
  link: Link;
  at: Point;
  /** Along the link, in segments: 2.5 is the middle of the third. */
  along: number;
  awayMetres: number;
}

/** A way from a position onto the network, and along one link to a node. */
export interface Entry extends Source {
  snap: Snap | null;
  segments: Segment[];
}

export const crossesRiver = ({ rivers }: Network, from: Point, to: Point): boolean =>
  distanceMetres(from, to) > RIVER_SLACK_METRES &&
  rivers.some((river) => crossesLine(from, to, river));

/** The part of a link between two values of `along`, in either direction. */
export function sliceLink(link: Link, start: number, end: number): Segment[] {
  if (start > end) return reversed(sliceLink(link, end, start));
  return link.segments.flatMap((segment, index) => {
    const [first, last] = [Math.max(0, start - index), Math.min(1, end - index)];
    if (first >= last) return [];
    const from = first === 0 ? segment.from : partWay(segment.from, segment.to, first);
    const to = last === 1 ? segment.to : partWay(segment.from, segment.to, last);
    return { from, to, metres: segment.metres * (last - first), path: segment.path };
  });
}

/** One for each link within the radius, nearest first. */
function snapsWithin(network: Network, point: Point, radius: number): Snap[] {
  const toPlane = planeAround(point);
  const origin = toPlane(point);
  return network
    .linksNear(point, radius)
    .flatMap((link) => {
      let nearest = radius;
      let found: Pick<Snap, "at" | "along"> | undefined;
      let start = toPlane(link.from.at);
      link.segments.forEach(({ from, to, path }, index) => {
        const end = toPlane(to);
        const { share, metres } = nearestOnSegment(start, end, origin);
        start = end;
        if (metres > nearest || metres > REACH_BY_GROUND[path.ground]) return;
        nearest = metres;
        found = { at: partWay(from, to, share), along: index + share };
      });
      return found ? { link, ...found, awayMetres: distanceMetres(point, found.at) } : [];
    })
    .sort((a, b) => a.awayMetres - b.awayMetres);
}

function snapsWorthTrying(network: Network, point: Point, stepFree: boolean): Snap[] {
  const isOpen = ({ link, at }: Snap) =>
    !(stepFree && link.hasSteps) && !crossesRiver(network, point, at);
  // A terrace between two flights of stairs must not hide the step-free street behind it.
  const reachable = stepFree && searchFromStops(network, [...network.stops.keys()], true);
  const leadsOn = ({ link }: Snap) => !reachable || costTo(reachable, link.from) < Infinity;

  function within(radius: number): Snap[] {
    const snaps = snapsWithin(network, point, radius);
    const nearest = snaps.find((snap) => leadsOn(snap) && isOpen(snap));
    const wanted = Math.min(REACH_METRES, choiceRadius(nearest?.awayMetres ?? radius));
    if (wanted > radius) return within(wanted);
    return snaps.filter((snap) => snap.awayMetres <= wanted && isOpen(snap));
  }
  return within(FIRST_LOOK_METRES);
}

/**
 * The useful ways onto the network: a further path counts only where it saves a long way round
 * from a nearer one. They do not depend on the destination, so a detour can never be a short cut.
 */
export function entriesFrom(network: Network, point: Point, stepFree: boolean): Entry[] {
  const candidates = snapsWorthTrying(network, point, stepFree).flatMap((snap) => {
    const { link, along, awayMetres } = snap;
    return [link.from, link.to].map((node, end) => {
      const segments = sliceLink(link, along, end * link.segments.length);
      const entry = { node, snap, segments, cost: awayMetres + costOf(segments) };
      return { entry, node, cost: entry.cost + (OFF_PATH_EFFORT - 1) * awayMetres };
    });
  });
  const limit = Math.max(0, ...candidates.map(({ cost }) => cost));
  const easiest = search(network, candidates, stepFree, limit);
  return candidates.flatMap(({ entry, node, cost }) => (cost > costTo(easiest, node) ? [] : entry));
}
