import { planeAround } from "@statue-hunt/core/geo/plane";
import { toLonLat, toPoint } from "@statue-hunt/core/geo/sphere";
import type { LonLat } from "@statue-hunt/core/geo/types";
import { keyOf, type Network, type Path, type Segment } from "@statue-hunt/core/routing/network";
import simplify from "simplify-js";

const LINE_TOLERANCE_METRES = 0.7;

/** Segments as paths, cut wherever the name or the ground changes or the line breaks off. */
export function pathsAlong(segments: Segment[]): Path[] {
  const paths: Path[] = [];
  segments.forEach(({ from, to, path: { street, ground } }, index) => {
    let path = paths.at(-1);
    const goesOn = segments[index - 1]?.to === from;
    if (!goesOn || path?.street !== street || path.ground !== ground)
      paths.push((path = { street, ground, line: [], junctions: [] }));
    for (const vertex of path.line.length === 0 ? [from, to] : [to]) {
      if (vertex.isJunction) path.junctions.push(path.line.length);
      path.line.push(toLonLat(vertex));
    }
  });
  return paths;
}

function bendsOf(line: LonLat[]): LonLat[] {
  const toPlane = planeAround(toPoint(line[0] ?? [0, 0]));
  const onPlane = line.map((position) => ({ ...toPlane(toPoint(position)), position }));
  const bends = simplify(onPlane, LINE_TOLERANCE_METRES, true) as typeof onPlane;
  return bends.map(({ position }) => position);
}

/** Joins routes where they meet, keeps what they share once, and drops needless vertices. */
export function mergePaths({ links, scenicLegs }: Network) {
  const merged = links.flatMap(({ segments }) => pathsAlong(segments));
  const kept = new Set(merged.flatMap(({ line }) => bendsOf(line)).map(keyOf));

  // A scenic leg keeps the same vertices as the network, so that both measure it alike.
  function thinned(path: Path): Path {
    const line = path.line.filter((position) => kept.has(keyOf(position)));
    const junctions = line.flatMap((position, index) =>
      path.junctions.includes(path.line.indexOf(position)) ? index : [],
    );
    return { ...path, line, junctions };
  }
  for (const { line } of scenicLegs.flatMap(({ paths }) => paths))
    for (const end of [...line.slice(0, 1), ...line.slice(-1)]) kept.add(keyOf(end));

  return {
    paths: merged.map(thinned),
    scenicLegs: scenicLegs.map((leg) => ({ ...leg, paths: leg.paths.map(thinned) })),
  };
}
