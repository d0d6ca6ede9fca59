import { isPrecise } from "../geo/fix";
import type { Fix } from "../geo/types";
import { ARRIVAL_METRES } from "./arrival";
import { certainAt } from "./belief";
import { type Course, metresToGoal } from "./course";
import { type Directions, directionsFrom } from "./directions";
import { follow, type Following, NOT_FOLLOWING, loseHeadway } from "./follow";
import { markAt } from "./track";

/** A stop this little way behind still counts as the one that the walker is at. */
export const JUST_PASSED_METRES = 50;

/** Leads to one stop: by location while there is one, and by hand from the same step when not. */
export interface Guidance {
  course: Course;
  following: Following;
  /** Null while there is no usable fix. */
  fix: Fix | null;
  /** The walker's place along the route, from the last fix or the last step by hand. */
  atMetres: number;
  directions: Directions;
  /** The furthest that the walker is known to have got with this stop. */
  visit: "unknown" | "coming" | "reached";
}

const isPast = ({ goalMetres }: Course, atMetres: number) =>
  atMetres > goalMetres + JUST_PASSED_METRES;

/** The walker has been at the stop and gone, or has passed it unseen. */
export function hasLeftStop({ course, following, fix, atMetres, visit }: Guidance): boolean {
  if (!fix || following.arrived || visit === "unknown") return false;
  const walksOn = following.wrongWay && atMetres > course.goalMetres;
  return visit === "reached" || walksOn || isPast(course, atMetres);
}

/** However a search wandered, the next leg starts from the stop. */
function carriedOver(earlier: Guidance): Following {
  const { course, following } = earlier;
  // Where a route doubles back at the stop, the way on will have been taken for the way there.
  if (hasLeftStop(earlier) && earlier.atMetres < course.goalMetres) return NOT_FOLLOWING;
  const { belief, arrived } = following;
  const stop = arrived ? markAt(course.track, course.goalMetres) : undefined;
  return loseHeadway({ ...following, belief: belief && stop ? certainAt(belief, stop) : belief });
}

/** `atMetres` is the best guess until a fix arrives. `earlier` led to the same walk's last stop. */
export const beginGuidance = (course: Course, atMetres: number, earlier?: Guidance): Guidance => ({
  course,
  following: earlier ? carriedOver(earlier) : NOT_FOLLOWING,
  fix: null,
  atMetres,
  directions: directionsFrom(course, atMetres),
  visit: earlier && earlier.course.goalMetres <= course.goalMetres ? "coming" : "unknown",
});

function visitAfter(
  { course, visit }: Guidance,
  { arrived, atMetres }: Following,
): Guidance["visit"] {
  if (arrived) return "reached";
  return visit === "unknown" && atMetres !== null && !isPast(course, atMetres) ? "coming" : visit;
}

export function takeFix(guidance: Guidance, fix: Fix | null): Guidance {
  if (fix === guidance.fix) return guidance;
  if (!fix || !isPrecise(fix)) return guidance.fix ? { ...guidance, fix: null } : guidance;
  const { course } = guidance;
  const following = follow(course, guidance.following, fix);
  const atMetres = following.arrived
    ? course.goalMetres
    : (following.atMetres ?? guidance.atMetres);
  const directions = directionsFrom(course, atMetres);
  return { course, following, fix, atMetres, directions, visit: visitAfter(guidance, following) };
}

export function stepByHand(guidance: Guidance, by: 1 | -1): Guidance {
  const { steps } = guidance.directions;
  const index = Math.min(steps.length, Math.max(0, guidance.directions.index + by));
  const atMetres = steps[index]?.atMetres ?? guidance.course.goalMetres;
  // The walker has moved on unseen, so the next fix must not be read as a wrong turn.
  const following = loseHeadway(guidance.following);
  return { ...guidance, following, atMetres, directions: { steps, index } };
}

export const hasArrived = ({ fix, following, directions }: Guidance): boolean =>
  fix ? following.arrived : directions.index === directions.steps.length;

/** The distance along the route to the stop. Null once the route has run out, and off it. */
export function metresAlongToStop(guidance: Guidance): number | null {
  const { course, following, fix, atMetres } = guidance;
  const metres = metresToGoal(course, atMetres);
  const isOffRoute = fix && (!following.onRoute || metres <= ARRIVAL_METRES);
  return hasArrived(guidance) || isOffRoute ? null : metres;
}
