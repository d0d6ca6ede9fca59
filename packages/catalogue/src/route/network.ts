import createGraph, { type Graph, type NodeId } from "ngraph.graph";
import { aStar } from "ngraph.path";
import type { Waypoint } from "../walks/waypoints";
import { effortOf } from "./effort";
import { gap, type Span, type XY } from "./plane";
import { indexSpans, lowest } from "./spanIndex";
import type { Tags } from "./streets";

export interface Segment extends Span {
  tags: Tags;
}

interface Surface {
  tags: Tags;
  effort: number;
}

interface Network {
  /** Where a walker stands to be at a point, or null when no way is within reach. */
  join(point: XY, how: Pick<Waypoint, "reachMetres" | "isPin">): XY | null;
  /** The easiest way through joined points, in order. */
  route(points: XY[]): Segment[];
}

/** Makes a pavement win over a road that is only a few metres nearer to a pin. */
const KERB_METRES = 6;

const idOf = ({ x, y }: XY): NodeId => `${x.toFixed(2)},${y.toFixed(2)}`;

function largestComponent(graph: Graph<XY, Surface>): Set<NodeId> {
  const seen = new Set<NodeId>();
  let largest = new Set<NodeId>();
  graph.forEachNode(({ id }) => {
    if (seen.has(id)) return;
    const component = new Set([id]);
    for (const member of component) {
      seen.add(member);
      for (const link of graph.getLinks(member) ?? []) component.add(link.fromId).add(link.toId);
    }
    if (component.size > largest.size) largest = component;
  });
  return largest;
}

/** A via point beside the route would otherwise be visited there and back. */
function withoutSpurs(points: XY[]): XY[] {
  const kept: XY[] = [];
  for (const point of points) {
    const earlier = kept.findIndex((other) => idOf(other) === idOf(point));
    if (earlier < 0) kept.push(point);
    else kept.length = earlier + 1;
  }
  return kept;
}

export function buildNetwork(segments: Segment[]): Network {
  const graph = createGraph<XY, Surface>();
  const linkBetween = (a: XY, b: XY) =>
    graph.getLink(idOf(a), idOf(b)) ?? graph.getLink(idOf(b), idOf(a));

  function connect(a: XY, b: XY, surface: Surface) {
    if (idOf(a) === idOf(b)) return;
    for (const end of [a, b]) graph.addNode(idOf(end), end);
    const link = linkBetween(a, b) ?? graph.addLink(idOf(a), idOf(b), surface);
    if (surface.effort < link.data.effort) link.data = surface;
  }

  const walkable = segments.flatMap(({ from, to, tags }) => {
    const effort = effortOf(tags);
    return effort === null ? [] : { from, to, surface: { tags, effort }, joints: [from, to] };
  });
  for (const { from, to, surface } of walkable) connect(from, to, surface);

  // Courtyards and platforms are often mapped with no way in, so a stop must not land on one.
  const connected = largestComponent(graph);
  const near = indexSpans(walkable.filter(({ from }) => connected.has(idOf(from))));
  const finder = aStar(graph, {
    distance: (a, b, link) => gap(a.data, b.data) * link.data.effort,
    heuristic: (a, b) => gap(a.data, b.data),
  });

  return {
    join(point, { reachMetres, isPin }) {
      const best = lowest(near(point, reachMetres), ({ metres, span }) =>
        isPin ? (metres + KERB_METRES) * span.surface.effort : metres,
      );
      if (!best) return null;
      for (const joint of best.span.joints) connect(best.at, joint, best.span.surface);
      best.span.joints.push(best.at);
      return best.at;
    },

    route(points) {
      const path = withoutSpurs(
        points.flatMap((to, index) => {
          const from = points[index - 1] ?? to;
          // The finder lists a path from its end to its start.
          return finder.find(idOf(to), idOf(from)).map((node) => node.data);
        }),
      );
      return path.flatMap((to, index) => {
        const from = path[index - 1];
        const link = from && linkBetween(from, to);
        return link ? { from, to, tags: link.data.tags } : [];
      });
    },
  };
}
