import FlatQueue from "flatqueue";
import { type Link, type Network, type Node, reversed, type Segment } from "./network";

/** A node to search from, and what it has cost to get there. */
export interface Source {
  node: Node;
  cost: number;
}

/** The cheapest way from some sources to every node, by node index. */
export interface Tree {
  costs: Float64Array;
  /** The last link on the way to each node. A source has none. */
  arrivals: (Link | undefined)[];
}

export const costTo = ({ costs }: Tree, node: Node): number => costs[node.index] ?? Infinity;

/** Dijkstra's algorithm, as far as `limit`. */
export function search(
  { nodes }: Network,
  sources: readonly Source[],
  stepFree: boolean,
  limit = Infinity,
): Tree {
  const costs = new Float64Array(nodes.length).fill(Infinity);
  const arrivals = new Array<Link | undefined>(nodes.length);
  const queue = new FlatQueue<Node>();
  for (const { node, cost } of sources) {
    costs[node.index] = Math.min(cost, costs[node.index] ?? cost);
    queue.push(node, cost);
  }

  for (
    let cost = queue.peekValue();
    cost !== undefined && cost <= limit;
    cost = queue.peekValue()
  ) {
    const node = queue.pop();
    if (!node || cost !== costs[node.index]) continue;
    for (let turn = 0, link = node.links[0]; link; link = node.links[++turn]) {
      const next = link.from === node ? link.to : link.from;
      const onward = cost + link.cost;
      if (onward >= (costs[next.index] ?? 0) || (stepFree && link.hasSteps)) continue;
      costs[next.index] = onward;
      arrivals[next.index] = link;
      if (next.links.length > 1) queue.push(next, onward);
    }
  }
  return { costs, arrivals };
}

const treesByNetwork = new WeakMap<Network, Map<string, Tree>>();

/** Remembered, since guidance asks for the way to the same statue with every fix. */
export function searchFromStops(network: Network, ids: string[], stepFree: boolean): Tree {
  const trees = treesByNetwork.get(network) ?? new Map<string, Tree>();
  const key = `${stepFree} ${ids.join()}`;
  let tree = trees.get(key);
  if (!tree) {
    const nodes = ids.flatMap((id) => network.stops.get(id) ?? []);
    const sources = nodes.map((node) => ({ node, cost: 0 }));
    tree = search(network, sources, stepFree);
    treesByNetwork.set(network, trees.set(key, tree));
  }
  return tree;
}

/** The way from a node back to the source that it was reached from. */
export function traceBack({ arrivals }: Tree, start: Node): { segments: Segment[]; source: Node } {
  const segments: Segment[] = [];
  let node = start;
  for (let link = arrivals[node.index]; link; link = arrivals[node.index]) {
    segments.push(...(link.from === node ? link.segments : reversed(link.segments)));
    node = link.from === node ? link.to : link.from;
  }
  return { segments, source: node };
}
