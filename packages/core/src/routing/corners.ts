import simplify from "simplify-js";
import { gap, headingOf, nearestOnSegment } from "../geo/plane";
import { signedAngle } from "../geo/sphere";
import type { XY } from "../geo/types";
import type { Ground, Side, Turn } from "./leg";

/** Smaller changes of direction go without saying. */
const SLIGHT_DEGREES = 35;
const CORNER_DEGREES = 60;
const SHARP_DEGREES = 125;
const TURN_BACK_DEGREES = 160;

/** Pavements wander by this much round kerbs and crossings. */
const WOBBLE_METRES = 4;
/** A shorter sidestep is only a change of pavement. */
const SIDESTEP_METRES = 11;
/** Corners nearer to each other than this are one manoeuvre to a walker. */
export const MANOEUVRE_METRES = 32;
/** In the open, a walker sees past a bend that strays no further than this from the straight. */
const SQUARE_WOBBLE_METRES = 12;

/** A vertex of a leg, on the plane. */
export interface Mark extends XY {
  atMetres: number;
  isJunction: boolean;
  /** The ground on both sides of it, if that is the same. */
  ground: Ground | null;
}

export interface Corner {
  mark: Mark;
  /** Positive to the right. */
  degrees: number;
  /** The way on from it. */
  bearing: number;
}

export const sideOf = (degrees: number): Side => (degrees < 0 ? "left" : "right");

export function turnOf(degrees: number): Turn {
  const size = Math.abs(degrees);
  if (size < SLIGHT_DEGREES) return "straight";
  if (size < CORNER_DEGREES) return `slight-${sideOf(degrees)}`;
  if (size < SHARP_DEGREES) return sideOf(degrees);
  return size < TURN_BACK_DEGREES ? `sharp-${sideOf(degrees)}` : "turn-back";
}

/** A gentle bend needs a word only where there is another way to go. */
export const needsSaying = ({ mark, degrees }: Corner): boolean =>
  Math.abs(degrees) >= (mark.isJunction ? SLIGHT_DEGREES : CORNER_DEGREES);

export const isFullTurn = ({ degrees }: Corner): boolean => Math.abs(degrees) >= CORNER_DEGREES;

interface Bend extends Corner {
  /** How far the line would move without it. */
  depthMetres: number;
}

function bendAt(before: Mark | undefined, mark: Mark, after: Mark | undefined): Bend {
  if (!before || !after) {
    const bearing = headingOf(before ?? mark, after ?? mark);
    return { mark, degrees: 0, bearing, depthMetres: Infinity };
  }
  const bearing = headingOf(mark, after);
  const degrees = signedAngle(bearing - headingOf(before, mark));
  return { mark, degrees, bearing, depthMetres: nearestOnSegment(before, after, mark).metres };
}

function isKink(before: Bend, bend: Bend, after: Bend): boolean {
  const room = Math.min(gap(before.mark, bend.mark), gap(bend.mark, after.mark));
  if (room < SIDESTEP_METRES || bend.depthMetres < WOBBLE_METRES) return true;
  if (bend.mark.ground === "square" && bend.depthMetres < SQUARE_WOBBLE_METRES) return true;
  return room < MANOEUVRE_METRES && !isFullTurn(bend) && bend.depthMetres < SIDESTEP_METRES;
}

/** The line as a walker sees it: its two ends and its corners, the shallowest kinks dropped first. */
export function cornersOf(marks: Mark[]): Corner[] {
  const kept = simplify(marks, WOBBLE_METRES / 2, true) as Mark[];
  const bends = kept.map((mark, index) => bendAt(kept[index - 1], mark, kept[index + 1]));
  const kinks = new Set<Bend>();
  function review(index: number) {
    const [before, bend, after] = [bends[index - 1], bends[index], bends[index + 1]];
    if (!bend) return;
    Object.assign(bend, bendAt(before?.mark, bend.mark, after?.mark));
    if (before && after && isKink(before, bend, after)) kinks.add(bend);
    else kinks.delete(bend);
  }

  bends.forEach((_, index) => review(index));
  while (kinks.size > 0) {
    const least = [...kinks].reduce((a, b) => (b.depthMetres < a.depthMetres ? b : a));
    const index = bends.indexOf(least);
    kinks.delete(least);
    bends.splice(index, 1);
    review(index - 1);
    review(index);
  }
  return bends;
}
