import { boxAround, boxHolds, growBox } from "@statue-hunt/core/geo/box";
import { distanceMetres, toLonLat, toPoint } from "@statue-hunt/core/geo/sphere";
import type { LonLat, Point } from "@statue-hunt/core/geo/types";
import {
  buildNetwork,
  keyOf,
  type Link,
  type Network,
  type Node,
  type Segment,
} from "@statue-hunt/core/routing/network";
import { lowest, type NearSegment, segmentsNear } from "../network/segmentsNear";
import type { Waypoint } from "../walks/waypoints";
import { isLowerQuay } from "./effort";
import { gapsAtKerbs } from "./gaps";
import type { Street } from "./streets";

/** How far beyond its waypoints a route may go, to find a bridge for instance. */
const DETOUR_METRES = 2000;
/** Makes a pavement win over a road that is only a few metres nearer to a pin. */
const KERB_METRES = 10;
/** Likewise for a spot that can be reached without steps. */
const STEPS_METRES = 15;
/** A join that the map lacks is taken only to save a real detour. */
const GAP_EFFORT = 5;

function largestComponent({ nodes }: Network, isOpen: (link: Link) => boolean): Set<Node> {
  const seen = new Set<Node>();
  let largest = new Set<Node>();
  for (const node of nodes) {
    if (seen.has(node)) continue;
    const component = new Set([node]);
    for (const member of component) {
      seen.add(member);
      for (const { from, to } of member.links.filter(isOpen)) component.add(from).add(to);
    }
    if (component.size > largest.size) largest = component;
  }
  return largest;
}

const rounded = ({ lon, lat }: Point): LonLat => [Number(lon.toFixed(6)), Number(lat.toFixed(6))];

/** The same in both directions. */
export const segmentKey = ({ from, to }: Pick<Segment, "from" | "to">): string =>
  [from, to].map(toLonLat).map(keyOf).sort().join(" ");

/** Makes each spot a vertex of every street that runs through it. */
function withVertices(streets: Street[], spots: NearSegment[]): Street[] {
  const spotsBySegment: Record<string, NearSegment[]> = {};
  for (const spot of spots) (spotsBySegment[segmentKey(spot.segment)] ??= []).push(spot);
  return streets.map((street) => ({
    ...street,
    line: street.line.flatMap((vertex, index) => {
      const [from, to] = [toPoint(vertex), toPoint(street.line[index + 1] ?? vertex)];
      const away = ({ at }: NearSegment) => distanceMetres(from, at);
      const onward = spotsBySegment[segmentKey({ from, to })] ?? [];
      return [vertex, ...onward.toSorted((a, b) => away(a) - away(b)).map(({ at }) => rounded(at))];
    }),
  }));
}

function withGapsClosed(streets: Street[]): Street[] {
  const gaps = gapsAtKerbs(buildNetwork({ paths: streets, stops: {} }), streets);
  const crossings = gaps.map(({ end, at }): Street => ({
    line: [toLonLat(end), rounded(at)],
    street: null,
    ground: "street",
    junctions: [],
    effort: GAP_EFFORT,
    isRoad: false,
  }));
  return [...withVertices(streets, gaps), ...crossings];
}

/** The streets around some waypoints. Each that a street comes near is a stop, under its label. */
export function streetNetwork(allStreets: Street[], waypoints: Waypoint[]): Network {
  const area = growBox(boxAround(waypoints), DETOUR_METRES);
  const streets = withGapsClosed(
    allStreets.filter(({ line }) => line.some((at) => boxHolds(area, toPoint(at)))),
  );
  const plain = buildNetwork({ paths: streets, stops: {} });
  // Courtyards and platforms are often mapped with no way in, so a stop must not land on one.
  const connected = largestComponent(plain, () => true);
  const stepFree = largestComponent(plain, ({ hasSteps }) => !hasSteps);

  const spots = waypoints.flatMap((waypoint) => {
    const near = segmentsNear(plain, waypoint, waypoint.reachMetres);
    const spot = lowest(
      near.filter(({ link }) => connected.has(link.from)),
      ({ metres, link, segment: { path } }) => {
        // An editor's point beside a lower quay means the promenade above it.
        if (!waypoint.isPin) return metres + (isLowerQuay(path.street) ? waypoint.reachMetres : 0);
        const needsSteps = link.hasSteps || !stepFree.has(link.from);
        return (metres + KERB_METRES) * (path.effort ?? 1) + (needsSteps ? STEPS_METRES : 0);
      },
    );
    return spot ? { ...spot, label: waypoint.label } : [];
  });
  return buildNetwork({
    paths: withVertices(streets, spots),
    stops: Object.fromEntries(spots.map(({ label, at }) => [label, rounded(at)])),
  });
}
