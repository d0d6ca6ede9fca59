import Flatbush from "flatbush";
import { boxAround, circleBox } from "../geo/box";
import { distanceMetres, toPoint } from "../geo/sphere";
import type { LonLat, Point } from "../geo/types";
import type { Ground } from "./leg";

/** A line with one name and one kind of ground. Paths join wherever they share a vertex. */
export interface Path {
  line: LonLat[];
  street: string | null;
  ground: Ground;
  /** The indices in `line` where another way branches off, in this network or not. */
  junctions: number[];
  /** What a metre of it costs a route. Without efforts, the best route is the shortest. */
  effort?: number;
}

export interface Landmark extends Point {
  name: string;
  /** A walker further than this from its middle is behind other buildings. */
  viewMetres: number;
}

/** The way that a themed walk takes between two consecutive stops. */
export interface ScenicLeg {
  walkId: string;
  fromId: string;
  toId: string;
  paths: Path[];
}

export interface NetworkParts {
  paths: Path[];
  /** Where each statue is seen from: a vertex of some path. */
  stops: Record<string, LonLat>;
  /** Centre lines, which only a path may cross. */
  rivers?: LonLat[][];
  landmarks?: Landmark[];
  scenicLegs?: ScenicLeg[];
}

export interface Vertex extends Point {
  isJunction?: boolean;
}

export interface Segment {
  from: Vertex;
  to: Vertex;
  metres: number;
  path: Path;
}

/** A fork, a stop, or the end of a path or of stairs. Searches skip the bends between them. */
export interface Node {
  index: number;
  at: Vertex;
  links: Link[];
}

export interface Link {
  from: Node;
  to: Node;
  segments: Segment[];
  cost: number;
  hasSteps: boolean;
}

export interface Network {
  readonly paths: readonly Path[];
  readonly nodes: readonly Node[];
  readonly links: readonly Link[];
  readonly stops: ReadonlyMap<string, Node>;
  readonly rivers: readonly Point[][];
  readonly landmarks: readonly Landmark[];
  readonly scenicLegs: readonly ScenicLeg[];
  /** Every link that comes within a distance, and some that only nearly do. */
  linksNear(point: Point, metres: number): Link[];
}

export const reversed = (segments: readonly Segment[]): Segment[] =>
  segments.map(({ from, to, metres, path }) => ({ from: to, to: from, metres, path })).reverse();

export const costOf = (segments: readonly Segment[]): number =>
  segments.reduce((sum, { metres, path }) => sum + metres * (path.effort ?? 1), 0);

export const hasSteps = (segments: readonly Segment[]): boolean =>
  segments.some(({ path }) => path.ground === "steps");

/** A vertex while the network is being built. */
interface Joint {
  at: Vertex;
  neighbours: { joint: Joint; path: Path }[];
  node: Node | null;
  isLinked: boolean;
}

/** A vertex's identity: its position to six decimals, about 10 cm. */
export const keyOf = (position: LonLat): string =>
  `${Math.round(position[0] * 1e6)},${Math.round(position[1] * 1e6)}`;

/** Where two paths run over one segment, the easier one counts. */
function addNeighbour({ neighbours }: Joint, joint: Joint, path: Path) {
  const known = neighbours.find((neighbour) => neighbour.joint === joint);
  if (!known) neighbours.push({ joint, path });
  else if ((path.effort ?? 1) < (known.path.effort ?? 1)) known.path = path;
}

function joinPaths(paths: Path[]): Map<string, Joint> {
  const joints = new Map<string, Joint>();
  for (const path of paths) {
    let last: Joint | undefined;
    path.line.forEach((position, index) => {
      const key = keyOf(position);
      let joint = joints.get(key);
      if (!joint) {
        const at = { lon: position[0], lat: position[1], isJunction: false };
        joints.set(key, (joint = { at, neighbours: [], node: null, isLinked: false }));
      }
      if (path.junctions.includes(index)) joint.at.isJunction = true;
      if (last && last !== joint) {
        addNeighbour(last, joint, path);
        addNeighbour(joint, last, path);
      }
      last = joint;
    });
  }
  return joints;
}

/** Follows the way out of a node to the next node. Null if it was followed from the other end. */
function followLink(start: Joint, first: Joint["neighbours"][number]): Link | null {
  const segments: Segment[] = [];
  let here = start;
  let next: typeof first | undefined = first;
  while (next && !next.joint.isLinked) {
    const { joint, path }: typeof first = next;
    segments.push({ from: here.at, to: joint.at, metres: distanceMetres(here.at, joint.at), path });
    if (start.node && joint.node) {
      const cost = costOf(segments);
      return { from: start.node, to: joint.node, segments, cost, hasSteps: hasSteps(segments) };
    }
    joint.isLinked = true;
    next = joint.neighbours[joint.neighbours[0]?.joint === here ? 1 : 0];
    here = joint;
  }
  return null;
}

function indexLinks(links: Link[]): Network["linksNear"] {
  if (links.length === 0) return () => [];
  const index = new Flatbush(links.length);
  for (const { from, segments } of links)
    index.add(...boxAround([from.at, ...segments.map(({ to }) => to)]));
  index.finish();
  return (point, metres) =>
    index.search(...circleBox(point, metres)).flatMap((found) => links[found] ?? []);
}

export function buildNetwork(parts: NetworkParts): Network {
  const { paths, rivers = [], landmarks = [], scenicLegs = [] } = parts;
  const joints = joinPaths(paths);
  const nodes: Node[] = [];
  const nodeJoints: Joint[] = [];
  function nodeAt(joint: Joint): Node {
    if (!joint.node) {
      nodes.push((joint.node = { index: nodes.length, at: joint.at, links: [] }));
      nodeJoints.push(joint);
    }
    return joint.node;
  }

  const stops = new Map<string, Node>();
  for (const [id, position] of Object.entries(parts.stops)) {
    const joint = joints.get(keyOf(position));
    if (joint) stops.set(id, nodeAt(joint));
  }
  joints.forEach((joint) => {
    const { neighbours } = joint;
    const endsSteps =
      (neighbours[0]?.path.ground === "steps") !== (neighbours[1]?.path.ground === "steps");
    if (neighbours.length !== 2 || endsSteps) nodeAt(joint);
    if (neighbours.length > 2) joint.at.isJunction = true;
  });

  const links: Link[] = [];
  function addLinksFrom(joint: Joint) {
    if (joint.isLinked) return;
    nodeAt(joint);
    for (const neighbour of joint.neighbours) {
      const link = followLink(joint, neighbour);
      if (!link) continue;
      links.push(link);
      link.from.links.push(link);
      link.to.links.push(link);
    }
    joint.isLinked = true;
  }
  nodeJoints.forEach(addLinksFrom);
  // What is left are rings with no fork.
  joints.forEach(addLinksFrom);

  return {
    paths,
    nodes,
    links,
    stops,
    rivers: rivers.map((river) => river.map(toPoint)),
    landmarks,
    scenicLegs,
    linksNear: indexLinks(links),
  };
}

/** The segments of consecutive paths, in walking order. */
export const segmentsAlong = (paths: readonly Path[]): Segment[] =>
  paths.flatMap((path) => {
    const vertices = path.line.map((position, index) => ({
      ...toPoint(position),
      isJunction: path.junctions.includes(index),
    }));
    return vertices.flatMap((to, index) => {
      const from = vertices[index - 1];
      return from ? { from, to, metres: distanceMetres(from, to), path } : [];
    });
  });
