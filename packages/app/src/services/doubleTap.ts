/** A tap this soon after another, on the same spot, was not aimed at what is there now. */
export const DOUBLE_TAP_MS = 350;
const SAME_SPOT_POINTS = 32;

interface Tap {
  pageX: number;
  pageY: number;
  /** When the finger lifted, which on a busy phone is well before the app hears of it. */
  timestamp: number;
}

let last: Tap | undefined;

/** Notes a tap, and says whether it is the second half of a double tap. */
export function isDoubleTap(tap: Tap): boolean {
  const isSecond =
    last !== undefined &&
    Math.abs(tap.timestamp - last.timestamp) < DOUBLE_TAP_MS &&
    Math.hypot(tap.pageX - last.pageX, tap.pageY - last.pageY) < SAME_SPOT_POINTS;
  if (!isSecond) last = tap;
  return isSecond;
}
