import { boxesOverlap } from "@statue-hunt/core/geo/box";
import type { Box } from "@statue-hunt/core/geo/types";

const union = (a: Box, b: Box): Box => [
  Math.min(a[0], b[0]),
  Math.min(a[1], b[1]),
  Math.max(a[2], b[2]),
  Math.max(a[3], b[3]),
];

/** Joins boxes until none touches another, so that a town centre has no gaps between statues. */
export function mergeBoxes(boxes: Box[]): Box[] {
  return boxes.reduce(absorb, []);
}

function absorb(apart: Box[], box: Box): Box[] {
  const touching = apart.filter((other) => boxesOverlap(other, box));
  if (touching.length === 0) return [...apart, box];
  const others = apart.filter((other) => !touching.includes(other));
  return absorb(others, touching.reduce(union, box));
}
