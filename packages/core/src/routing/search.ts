import { type Link, type Network, type Node, reversed, type Segment } from "./network";

/**
 * Nodes queue in buckets of this much cost, which takes half the time of a heap without a JIT.
 * One that is improved within its bucket is visited again, so the result is still exact.
 */
const BUCKET_METRES = 120;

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
  const isWaiting = new Uint8Array(nodes.length);
  const buckets: Node[][] = [];
  for (const { node, cost } of sources) {
    costs[node.index] = Math.min(cost, costs[node.index] ?? cost);
    isWaiting[node.index] = 1;
    (buckets[0] ??= []).push(node);
  }

  // Counted loops and no calls: without a JIT, either costs more than the work itself.
  for (let rank = 0; rank < buckets.length && rank * BUCKET_METRES <= limit; rank++) {
    const bucket = buckets[rank];
    if (!bucket) continue;
    for (let place = 0, node; (node = bucket[place]); place++) {
      const { index, links } = node;
      if (!isWaiting[index]) continue;
      isWaiting[index] = 0;
      const cost = costs[index] ?? Infinity;
      for (let exit = links.length, link; exit > 0 && (link = links[--exit]);) {
        const next = link.from === node ? link.to : link.from;
        const onward = cost + link.cost;
        if (onward >= (costs[next.index] ?? 0) || (stepFree && link.hasSteps)) continue;
        costs[next.index] = onward;
        arrivals[next.index] = link;
        isWaiting[next.index] = 1;
        (buckets[(onward / BUCKET_METRES) | 0] ??= []).push(next);
      }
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
