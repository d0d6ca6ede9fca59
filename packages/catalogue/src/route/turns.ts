import { signedAngle } from "@statue-hunt/core/geo/sphere";
import type { Ground, Piece } from "./naming";
import { gap, headingOf, lengthOf } from "./plane";

/** What one instruction covers. */
export interface Stretch {
  street: string | null;
  ground: Ground;
  pieces: Piece[];
  /** The pieces without the kinks and crossings at either end, which would skew a turn. */
  body: Piece[];
}

/** Smaller changes of direction go without saying. */
export const TURN_DEGREES = 35;
export const CORNER_DEGREES = 60;
/** A sidestep this long is more than a change of pavement. */
const DOG_LEG_METRES = 18;
/** How much of a stretch gives it its direction at a turn. */
export const SIGHT_METRES = 35;

const inSight = (pieces: Piece[]): Piece[] =>
  pieces.filter((_, index) => lengthOf(pieces.slice(0, index)) < SIGHT_METRES);

export const entryHeading = ({ body }: Stretch): number => headingOf(inSight(body));
const exitHeading = ({ body }: Stretch): number => headingOf(inSight(body.toReversed()));

/** Positive to the right. */
export const turnBetween = (before: Stretch, after: Stretch): number =>
  signedAngle(entryHeading(after) - exitHeading(before));

/** The two turns of a sidestep that opens `after`, if it has one. */
export function dogLegBetween(before: Stretch, after: Stretch): [number, number] | null {
  const from = after.pieces[0]?.from;
  const to = after.body[0]?.from;
  if (!from || !to || gap(from, to) < DOG_LEG_METRES) return null;
  const across = headingOf([{ from, to }]);
  const first = signedAngle(across - exitHeading(before));
  const second = signedAngle(entryHeading(after) - across);
  return Math.min(Math.abs(first), Math.abs(second)) < CORNER_DEGREES ? null : [first, second];
}

export const isStraightOn = (before: Stretch, after: Stretch): boolean =>
  Math.abs(turnBetween(before, after)) < TURN_DEGREES && !dogLegBetween(before, after);
