import { normaliseAngle, signedAngle } from "../geo/sphere";

const HALF_FIELD_OF_VIEW_DEGREES = 30;

const SIDES = [
  "straight ahead",
  "ahead to your right",
  "to your right",
  "behind to your right",
  "behind you",
  "behind to your left",
  "to your left",
  "ahead to your left",
];

/** Whole degrees clockwise from the top of the screen, from 0 to 359. */
export const arrowAngle = (bearing: number, heading: number): number =>
  normaliseAngle(Math.round(bearing - heading));

export const sideOf = (angle: number): string =>
  SIDES[Math.round(normaliseAngle(angle) / 45)] ?? "straight ahead";

/** From -1 at the camera view's left edge to 1 at its right; null when out of view. */
export function markerOffset(angle: number): number | null {
  const offset = signedAngle(angle) / HALF_FIELD_OF_VIEW_DEGREES;
  return Math.abs(offset) <= 1 ? offset : null;
}

/** Turns the short way, without wrapping: from 359 towards 1 ends at 361, and half of it at 360. */
export const turnTowards = (from: number, to: number, share = 1): number =>
  from + signedAngle(to - from) * share;
