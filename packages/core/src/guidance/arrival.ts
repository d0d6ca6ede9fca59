import { distanceMetres } from "../geo/sphere";
import type { Point } from "../geo/types";
import { type Course, metresToGoal } from "./course";
import type { Mark } from "./track";

export const ARRIVAL_METRES = 20;
/** Beside the statue, this much route is only a way round something that the walker can see. */
const LAST_LOOP_METRES = 120;
/** A fix this near the pin is believed at once. */
const ON_THE_PIN_METRES = 5;
/** Searching for a statue means wandering round it. */
const SEARCH_MARGIN_METRES = 45;

/** How far a point is outside the circle in which the statue is to be looked for. */
const outsideSearch = ({ statue }: Course, point: Point): number =>
  distanceMetres(point, statue) - Math.max(ARRIVAL_METRES, statue.accuracyMetres);

/** `mark` is where the walker is believed to be, or null when they are not on the route. */
export function arrives(course: Course, fix: Point, mark: Mark | null): boolean {
  if (!mark) return outsideSearch(course, fix) <= 0;
  const beside =
    distanceMetres(mark, course.statue) <= ARRIVAL_METRES ||
    distanceMetres(fix, course.statue) <= ON_THE_PIN_METRES;
  const near = metresToGoal(course, mark.atMetres) <= (beside ? LAST_LOOP_METRES : ARRIVAL_METRES);
  return near && outsideSearch(course, fix) <= ARRIVAL_METRES;
}

export const staysSearching = (course: Course, fix: Point, mark: Mark | null): boolean =>
  [fix, mark].some((place) => place && outsideSearch(course, place) <= SEARCH_MARGIN_METRES);
