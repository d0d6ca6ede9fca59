const ARRIVE_WITHIN_METRES = 15;
/** Further than arriving, so that GPS jitter cannot make the prompt flicker. */
const LEAVE_BEYOND_METRES = 25;
const LOOK_WITHIN_METRES = 50;
const KEEP_LOOKING_METRES = 20;
const PULSE_WITHIN_METRES = 200;
const SLOWEST_PULSE_MS = 2000;
const QUICKEST_PULSE_MS = 250;

/** The dial lights one ring for each of these that the user is within, outermost first. */
export const RING_METRES = [PULSE_WITHIN_METRES, 100, 50];

export const ringsWithin = (metres: number): number =>
  RING_METRES.filter((ring) => Math.round(metres) <= ring).length;

/** Judged on whole metres, so that the prompt agrees with the distance on the screen. */
export const hasArrived = (metres: number, hadArrived: boolean): boolean =>
  Math.round(metres) <= (hadArrived ? LEAVE_BEYOND_METRES : ARRIVE_WITHIN_METRES);

/** Whether it is time to look around: within 50 m, or inside the pin's own radius. */
export const isInLookingRange = (metres: number, pinRadius: number, wasInRange: boolean): boolean =>
  Math.round(metres) <=
  Math.max(LOOK_WITHIN_METRES, pinRadius) + (wasInRange ? KEEP_LOOKING_METRES : 0);

/** Each step closer quickens the beat by the same ratio, which is what a hand notices. */
export function pulseIntervalMs(metres: number): number | null {
  if (Math.round(metres) > PULSE_WITHIN_METRES) return null;
  const share = (metres - ARRIVE_WITHIN_METRES) / (PULSE_WITHIN_METRES - ARRIVE_WITHIN_METRES);
  const slowing = (SLOWEST_PULSE_MS / QUICKEST_PULSE_MS) ** Math.min(1, Math.max(0, share));
  return Math.round(QUICKEST_PULSE_MS * slowing);
}
