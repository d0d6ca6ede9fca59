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

const vertexKey = (at: LonLat) => Math.round(at[0] * 1e5) * 2e7 + Math.round(at[1] * 1e5);

const direction = (from: LonLat, to: LonLat) => Math.atan2(to[1] - from[1], to[0] - from[0]);

/** The network is cut at every fork. This joins its pieces again, going straight on where it can. */
export function joinPaths(paths: readonly WalkingPath[]): Line[] {
  const ways = paths.flatMap((path) => [
    { path, line: path.line },
    { path, line: [...path.line].reverse() },
  ]);
  const leaving = groupBy(ways, ({ line }) => vertexKey(line[0]!));
  const left = new Set(paths);

  function extend(line: LonLat[]): LonLat[] {
    const course = direction(line.at(-2)!, line.at(-1)!);
    const straightness = (way: { line: LonLat[] }) =>
      Math.cos(direction(way.line[0]!, way.line[1]!) - course);
    const [next] = (leaving.get(vertexKey(line.at(-1)!)) ?? [])
      .filter(({ path }) => left.has(path))
      .sort((a, b) => straightness(b) - straightness(a));
    if (!next) return line;
    left.delete(next.path);
    line.push(...next.line.slice(1));
    return extend(line);
  }

  const joined = [];
  for (const path of left) {
    left.delete(path);
    joined.push(projectLine(extend(extend([...path.line]).reverse())));
  }
  return joined;
}
