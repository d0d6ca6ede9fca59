/** 4.2 km/h: a sightseer's pace, with waits at crossings. */
const METRES_PER_MINUTE = 70;
const SEARCH_MINUTES_PER_STOP = 4;

/** Walking time, plus the time to search for each statue. */
export const minutesFor = (metres: number, stopCount: number): number =>
  Math.ceil(metres / METRES_PER_MINUTE) + SEARCH_MINUTES_PER_STOP * stopCount;
