import type { FeatureKind, GuideFeature } from "@statue-hunt/core/catalogue/guideMap";
import type { LonLat } from "@statue-hunt/core/geo/types";
import type { Path } from "@statue-hunt/core/routing/network";
import { type Line, projectLine, toLine } from "../scene/sheets";

/** The sketches' kinds, and those of the walking network. */
export type LayerKind = FeatureKind | "path" | "steps";

export type WalkingPath = Pick<Path, "line" | "street" | "ground">;

export interface NamedLine {
  name: string;
  line: Line;
}

export function lineOf({ steps, bits }: GuideFeature): Line {
  const step = 2 ** -bits;
  const points: number[] = [];
  for (let at = 0; at < steps.length; at++)
    points.push((at < 2 ? 0 : points[at - 2]!) + steps[at]! * step);
  return toLine(points);
}

export function groupBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

const vertexKey = (at: LonLat) => at[0] * 1e8 + at[1];

/** The network is cut at every fork. This joins its pieces again, going straight on where it can. */
export function joinPaths(paths: readonly WalkingPath[]): Line[] {
  const pieces = paths.map(({ line }) => line);
  const starting = groupBy(pieces, (piece) => vertexKey(piece[0]!));
  const ending = groupBy(pieces, (piece) => vertexKey(piece[piece.length - 1]!));
  const left = new Set(pieces);

  function extend(line: LonLat[]): LonLat[] {
    const before = line[line.length - 2]!;
    const end = line[line.length - 1]!;
    let best: { piece: LonLat[]; isForwards: boolean; onward: number } | undefined;
    for (const meeting of [starting, ending])
      for (const piece of meeting.get(vertexKey(end)) ?? []) {
        if (!left.has(piece)) continue;
        const isForwards = meeting === starting;
        const next = piece[isForwards ? 1 : piece.length - 2]!;
        const east = next[0] - end[0];
        const north = next[1] - end[1];
        const onward =
          (east * (end[0] - before[0]) + north * (end[1] - before[1])) / Math.hypot(east, north);
        if (!best || onward > best.onward) best = { piece, isForwards, onward };
      }
    if (!best) return line;
    const { piece, isForwards } = best;
    left.delete(piece);
    line.push(...(isForwards ? piece.slice(1) : piece.slice(0, -1).reverse()));
    return extend(line);
  }

  const joined = [];
  for (const piece of left) {
    left.delete(piece);
    joined.push(projectLine(extend(extend([...piece]).reverse())));
  }
  return joined;
}
