import { headingOf } from "../geo/plane";
import { signedAngle } from "../geo/sphere";
import type { Side, Turn } from "./leg";
import { headingAlong, indexAt, type Mark, pointAt } from "./marks";

/** Smaller changes of direction go without saying. */
const SLIGHT_DEGREES = 35;
/** With no other way to go, or in the open, it takes more of a bend to need a word. */
const BEND_DEGREES = 50;
const CORNER_DEGREES = 60;
const CLEAR_TURN_DEGREES = 70;
const SHARP_DEGREES = 125;

/** Directions are judged over this distance, which evens out kerbs and changes of pavement. */
const LOOK_METRES = 25;
const CURVE_METRES = 45;
/** Corners nearer than this to each other, or to an end of the line, are not told apart. */
export const PACES_METRES = 12;
/** Things this near to each other are at one street corner. */
const KERB_METRES = 8;

export interface Corner {
  atMetres: number;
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
  return size < SHARP_DEGREES ? sideOf(degrees) : `sharp-${sideOf(degrees)}`;
}

/** Whether a bare "left" or "right" describes it. */
export const isPlainTurn = ({ degrees }: Corner): boolean =>
  Math.abs(degrees) >= BEND_DEGREES && Math.abs(degrees) < SHARP_DEGREES;

const isFullTurn = ({ degrees }: Corner): boolean => Math.abs(degrees) >= CORNER_DEGREES;

function bendAt(marks: Mark[], atMetres: number, behind: number, ahead = behind): Corner {
  const here = pointAt(marks, atMetres);
  const bearing = headingOf(here, pointAt(marks, atMetres + ahead));
  const degrees = signedAngle(bearing - headingOf(pointAt(marks, atMetres - behind), here));
  return { atMetres, degrees, bearing };
}

/** How the line turns at a point, looking no further than the corners on either side of it. */
export function cornerAt(marks: Mark[], atMetres: number, corners: Corner[]): Corner {
  let behind = Infinity;
  let ahead = Infinity;
  corners.forEach((corner) => {
    const away = corner.atMetres - atMetres;
    if (away > 0 && away < ahead) ahead = away;
    if (away < 0 && -away < behind) behind = -away;
  });
  const over = (look: number) =>
    bendAt(marks, atMetres, Math.min(look, behind), Math.min(look, ahead));
  const corner = over(LOOK_METRES);
  if (!turnOf(corner.degrees).startsWith("slight")) return corner;

  // It is a full turn if it is one on the spot, or by the end of a rounded corner.
  const full = [PACES_METRES, CURVE_METRES]
    .map(over)
    .find(({ degrees }) => degrees * Math.sign(corner.degrees) >= CLEAR_TURN_DEGREES);
  return full ? { ...corner, degrees: Math.sign(corner.degrees) * CLEAR_TURN_DEGREES } : corner;
}

const isAtAnEnd = (marks: Mark[], atMetres: number): boolean =>
  atMetres < (marks[0]?.atMetres ?? 0) + PACES_METRES ||
  atMetres > (marks.at(-1)?.atMetres ?? 0) - PACES_METRES;

const isAtJunction = (marks: Mark[], atMetres: number): boolean =>
  marks
    .slice(indexAt(marks, atMetres - KERB_METRES), indexAt(marks, atMetres + KERB_METRES))
    .some(({ isJunction }) => isJunction);

/** The other half of a sidestep, before or after a corner. One half alone would mislead. */
function counterpartOf(corner: Corner, direction: number, marks: Mark[], corners: Corner[]) {
  const startMetres = corner.atMetres - (direction < 0 ? LOOK_METRES : 0);
  const isFree = ({ atMetres }: Mark) =>
    !isAtAnEnd(marks, atMetres) &&
    corners.every((other) => Math.abs(other.atMetres - atMetres) >= KERB_METRES) &&
    isFullTurn(bendAt(marks, atMetres, PACES_METRES));
  return marks
    .slice(indexAt(marks, startMetres), indexAt(marks, startMetres + LOOK_METRES))
    .filter(isFree)
    .map(({ atMetres }) => cornerAt(marks, atMetres, corners))
    .filter(({ degrees }) => -degrees * Math.sign(corner.degrees) >= BEND_DEGREES)
    .sort((a, b) => Math.abs(b.degrees) - Math.abs(a.degrees))[0];
}

/** The corners that a walker must be told about, in order. A rounded one counts at its sharpest. */
export function cornersOf(marks: Mark[]): Corner[] {
  const candidates = marks.flatMap(({ atMetres, isOnSquare }) => {
    if (isAtAnEnd(marks, atMetres)) return [];
    const { degrees } = bendAt(marks, atMetres, LOOK_METRES);
    const size = Math.abs(degrees);
    if (size < SLIGHT_DEGREES) return [];
    if (size < BEND_DEGREES && (isOnSquare || !isAtJunction(marks, atMetres))) return [];
    const close = bendAt(marks, atMetres, PACES_METRES);
    return { close, sharpness: Math.abs(degrees + close.degrees) };
  });

  const picked: Corner[] = [];
  for (const { close } of candidates.sort((a, b) => b.sharpness - a.sharpness)) {
    const isPartOf = (other: Corner) => {
      const isDistinct =
        close.degrees * other.degrees < 0 || (isFullTurn(close) && isFullTurn(other));
      return Math.abs(other.atMetres - close.atMetres) < (isDistinct ? PACES_METRES : LOOK_METRES);
    };
    if (!picked.some(isPartOf)) picked.push(close);
  }
  for (const corner of [...picked])
    for (const direction of [-1, 1]) {
      const counterpart = counterpartOf(corner, direction, marks, picked);
      if (counterpart) picked.push(counterpart);
    }
  return picked
    .map(({ atMetres }) => cornerAt(marks, atMetres, picked))
    .filter(({ degrees }) => Math.abs(degrees) >= SLIGHT_DEGREES)
    .sort((a, b) => a.atMetres - b.atMetres);
}

/** A corner in the last few paces goes unsaid, so it is left for the next leg's opening turn. */
export function finalHeading(marks: Mark[], corners: Corner[]): number {
  const sinceMetres = (corners.at(-1) ?? marks[0])?.atMetres ?? 0;
  const endMetres = marks.at(-1)?.atMetres ?? 0;
  const toMetres = Math.max(endMetres - PACES_METRES, sinceMetres + PACES_METRES);
  return headingAlong(marks, Math.max(sinceMetres, toMetres - LOOK_METRES), toMetres);
}
