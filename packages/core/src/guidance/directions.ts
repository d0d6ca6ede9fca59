import type { WalkStep } from "../catalogue/walk";
import { type Course, metresToGoal } from "./course";

/** A turn stays on show until the walker is round the corner. */
const TURN_HOLD_METRES = 8;
/** A leg's opening has no corner to announce it, so it stays for longer. */
const DEPARTURE_HOLD_METRES = 30;

/** The steps that lead to the stop from one side. An index past the last step is the arrival. */
export interface Directions {
  steps: WalkStep[];
  index: number;
}

function holdMetres({ manoeuvre, lengthMetres }: WalkStep): number {
  const hold = manoeuvre === "depart" ? DEPARTURE_HOLD_METRES : TURN_HOLD_METRES;
  return Math.min(hold, lengthMetres / 2);
}

/** The directions for someone at a distance along the route, open at the step to take next. */
export function directionsFrom(course: Course, atMetres: number): Directions {
  const steps = atMetres <= course.goalMetres ? course.stepsOnward : course.stepsBack;
  const left = metresToGoal(course, atMetres);
  const index = steps.findIndex(
    (step) => metresToGoal(course, step.atMetres) - holdMetres(step) < left,
  );
  return { steps, index: index === -1 ? steps.length : index };
}
