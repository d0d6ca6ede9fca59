import { headingOf } from "../geo/plane";
import type { Point, XY } from "../geo/types";
import type { Segment, Vertex } from "./network";

/** A vertex of a leg, on the plane, with its distance along the leg. */
export interface Mark extends XY {
  atMetres: number;
  isJunction: boolean;
  isOnSquare: boolean;
}

export function marksOf(
  segments: Segment[],
  startMetres: number,
  toPlane: (point: Point) => XY,
): Mark[] {
  const marks: Mark[] = [];
  let atMetres = startMetres;
  function mark(vertex: Vertex, isOnSquare: boolean) {
    const { x, y } = toPlane(vertex);
    marks.push({ x, y, atMetres, isJunction: vertex.isJunction ?? false, isOnSquare });
  }
  segments.forEach(({ from, to, metres, path }, index) => {
    if (index === 0) mark(from, false);
    atMetres += metres;
    mark(to, path.ground === "square" && segments[index + 1]?.path.ground === "square");
  });
  return marks;
}

/** The index of the first mark at or beyond a distance along the line. */
export function indexAt(marks: Mark[], atMetres: number): number {
  let low = 0;
  let high = marks.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((marks[middle]?.atMetres ?? Infinity) < atMetres) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function pointAt(marks: Mark[], atMetres: number): XY {
  const index = indexAt(marks, atMetres);
  const from = marks[index - 1];
  const to = marks[index];
  if (!from || !to) return from ?? to ?? { x: 0, y: 0 };
  const share = (atMetres - from.atMetres) / (to.atMetres - from.atMetres);
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

/** The way the line runs between two distances along it. */
export const headingAlong = (marks: Mark[], fromMetres: number, toMetres: number): number =>
  headingOf(pointAt(marks, fromMetres), pointAt(marks, toMetres));
