import type { XY } from "@statue-hunt/core/geo/types";
import { type Bounds, type Line, overlaps } from "../scene/sheets";

/** In points: between the stretches tried, and how far a line may stray from its name. */
const STEP = 24;
const SLACK = 5;

export interface Stretch extends XY {
  /** Degrees clockwise, such that text along it is never upside down. */
  angle: number;
}

const lengths = new WeakMap<Line, number[]>();

function lengthsAlong(line: Line): number[] {
  const known = lengths.get(line);
  if (known) return known;
  const { points } = line;
  const sums = [0];
  for (let at = 2, sum = 0; at < points.length; at += 2)
    sums.push(
      (sum += Math.hypot(points[at]! - points[at - 2]!, points[at + 1]! - points[at - 1]!)),
    );
  lengths.set(line, sums);
  return sums;
}

export const lengthOf = (line: Line): number => lengthsAlong(line).at(-1)!;

/** `near` is the index of a vertex to search from. */
function pointAt({ points }: Line, sums: number[], along: number, near: number): XY {
  let index = near;
  while (index > 0 && sums[index]! > along) index--;
  while (index < sums.length - 2 && sums[index + 1]! < along) index++;
  const share = (along - sums[index]!) / (sums[index + 1]! - sums[index]! || 1);
  const x = points[2 * index]!;
  const y = points[2 * index + 1]!;
  return {
    x: x + (points[2 * index + 2]! - x) * share,
    y: y + (points[2 * index + 3]! - y) * share,
  };
}

/** The middles of the stretches in view that run straight for `width` points, the most central first. */
export function straightStretches(
  line: Line,
  width: number,
  view: Bounds,
  scale: number,
): Stretch[] {
  const sums = lengthsAlong(line);
  const half = width / 2 / scale;
  const step = STEP / scale;
  const middle = sums[sums.length - 1]! / 2;
  const found: Stretch[] = [];
  for (const run of line.runs) {
    if (!overlaps(run, view)) continue;
    const near = run.from / 2;
    const first = Math.max(half, sums[near]!);
    const last = Math.min(2 * middle - half, sums[run.to / 2]!);
    for (
      let along = middle + Math.ceil((first - middle) / step) * step;
      along <= last;
      along += step
    ) {
      const at = pointAt(line, sums, along, near);
      if (at.x < view.left || at.x > view.right || at.y < view.top || at.y > view.bottom) continue;
      const from = pointAt(line, sums, along - half, near);
      const to = pointAt(line, sums, along + half, near);
      const bulgeX = at.x - (from.x + to.x) / 2;
      const bulgeY = at.y - (from.y + to.y) / 2;
      if (Math.hypot(bulgeX, bulgeY) * scale > SLACK) continue;
      if (Math.hypot(to.x - from.x, to.y - from.y) < 1.88 * half) continue;
      const angle = (Math.atan((to.y - from.y) / (to.x - from.x)) * 180) / Math.PI;
      found.push({ x: at.x - bulgeX / 2, y: at.y - bulgeY / 2, angle });
    }
  }
  const centre = (found.length - 1) >> 1;
  return found.map((_, rank) => found[centre + (rank % 2 ? (rank + 1) / 2 : -rank / 2)]!);
}
