/** 4.2 km/h: a sightseer's pace, with waits at crossings. */
const METRES_PER_MINUTE = 70;
export const SEARCH_MINUTES_PER_STOP = 4;

/** Walking time, plus the time to search for each statue. */
export const minutesFor = (metres: number, stopCount: number): number =>
  Math.ceil(metres / METRES_PER_MINUTE) + SEARCH_MINUTES_PER_STOP * stopCount;

/** Each leg's minutes, rounded so that they add up to the walking time of the whole. */
export function minutesOfLegs(lengths: readonly number[]): number[] {
  let metres = 0;
  return lengths.map((length) => {
    const before = minutesFor(metres, 0);
    metres += length;
    return minutesFor(metres, 0) - before;
  });
}
