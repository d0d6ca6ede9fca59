import { distanceMetres } from "../geo/sphere";
import type { Fix } from "../geo/types";
import type { Course } from "./course";
import type { Mark, NearMark } from "./track";

interface Place {
  mark: Mark;
  /** Against the best place, which has 1. */
  weight: number;
}

/**
 * Where on the route the walker may be: a Bayes filter over the track's marks. Keeping every
 * plausible place, and weighing each by how one could have walked there, is what tells apart two
 * passes along one street.
 */
export interface Belief {
  places: Place[];
  likeliest: Mark;
  /** How far recent fixes fell from the route. Phones report their accuracy hopefully. */
  scatterMetres: number;
  fixCount: number;
  takenAt: number;
}

const FIRST_SCATTER_METRES = 10;
const SCATTER_FIXES = 60;
const LEAST_SPREAD_METRES = 3;
/** An error lingers for many seconds, so a run of fixes that agree proves less than it seems to. */
const DRIFT_ALLOWANCE = 2;
/** Brisk, because fixes that are trusted so little would leave a slower guess behind the walker. */
const PACE_METRES_PER_SECOND = 2;
/** How much less readily a walker moves away from the stop than towards it. */
const BACKWARD_EFFORT = 2.5;
/** Taking back an instruction confuses more than giving one late. */
const RETRACTING_EFFORT = 5;
/** The chance of turning up anywhere, as after a short cut. */
const LEAP_WEIGHT = 1e-7;
/** Other things being equal, the walker is on the leg that leads to the stop. */
const OTHER_LEG_WEIGHT = 0.9;
const NEGLIGIBLE_WEIGHT = 1e-6;
const SAME_PASS_METRES = 20;

/** The belief about someone who is known to be at a mark. */
export const certainAt = (belief: Belief, mark: Mark): Belief => ({
  ...belief,
  places: [{ mark, weight: 1 }],
  likeliest: mark,
});

/** Metres from one place to another, counting more when they lead away from the stop. */
function effortMetres({ goalMetres }: Course, from: number, to: number, backward: number): number {
  const onward = goalMetres >= from ? to - from : from - to;
  return onward < 0 ? -onward * backward : onward;
}

/** Stays near the place last shown to the walker, until another is far likelier. */
function choose(course: Course, places: Place[], best: Mark, shownAt: number): Mark {
  let [chosen, mostAppeal] = [best, 0];
  for (const { mark, weight } of places) {
    const effort = effortMetres(course, shownAt, mark.atMetres, RETRACTING_EFFORT);
    const appeal = weight / (1 + (effort / SAME_PASS_METRES) ** 2) ** 2;
    if (appeal > mostAppeal) [chosen, mostAppeal] = [mark, appeal];
  }
  return chosen;
}

/** How much to doubt a fix: by its own account, within what the scatter so far bears out. */
function spreadMetres(scatter: number, { accuracyMetres }: Fix): number {
  const borneOut = Math.min(3 * scatter, Math.max(1.5 * scatter, accuracyMetres ?? 0));
  return Math.max(LEAST_SPREAD_METRES, borneOut);
}

/** The distance to a fix that is too far off to be noise, and 0 for any other. */
function jumpMetres(before: Belief, fix: Fix, spread: number): number {
  const metres = distanceMetres(before.likeliest, fix);
  return metres > 4 * spread ? metres : 0;
}

/** How far the walker may well have moved: by the clock, or by a jump. */
function strideMetres(before: Belief, fix: Fix, jump: number): number {
  const timed = Math.max(1, (fix.takenAt - before.takenAt) / 1000) * PACE_METRES_PER_SECOND;
  return 1 + Math.max(timed, jump / 2);
}

function chanceOfReaching(course: Course, mark: Mark, before: Belief, stride: number): number {
  let chance = LEAP_WEIGHT;
  for (const place of before.places) {
    const effort = effortMetres(course, place.mark.atMetres, mark.atMetres, BACKWARD_EFFORT);
    chance += place.weight * Math.exp(-effort / stride);
  }
  return chance;
}

/** Takes in a fix, given the marks near it. Null when there are none. */
export function reviseBelief(
  course: Course,
  { belief: before, atMetres: shownAt }: { belief: Belief | null; atMetres: number | null },
  fix: Fix,
  near: NearMark[],
): Belief | null {
  const scatter = before?.scatterMetres ?? FIRST_SCATTER_METRES;
  const spread = spreadMetres(scatter, fix);
  const jump = before ? jumpMetres(before, fix, spread) : 0;
  const stride = before ? strideMetres(before, fix, jump) : 0;
  const doubt = before && jump === 0 ? DRIFT_ALLOWANCE * spread : spread;
  const weighed = near.map(({ mark, awayMetres }) => {
    const onLeg = mark.atMetres >= course.legStartMetres && mark.atMetres <= course.goalMetres;
    const prior = before ? chanceOfReaching(course, mark, before, stride) : 1;
    const fit = Math.exp(-0.5 * (awayMetres / doubt) ** 2);
    return { mark, weight: prior * fit * (onLeg ? 1 : OTHER_LEG_WEIGHT) };
  });
  const [best] = weighed.sort((a, b) => b.weight - a.weight);
  if (!best) return null;

  const places = weighed
    .map(({ mark, weight }) => ({ mark, weight: weight / best.weight }))
    .filter(({ weight }) => weight > NEGLIGIBLE_WEIGHT);
  const offLine = Math.min(...near.map(({ awayMetres }) => awayMetres));
  const likeliest = before
    ? choose(course, places, best.mark, shownAt ?? before.likeliest.atMetres)
    : best.mark;
  const fixCount = (before?.fixCount ?? 0) + 1;
  const share = 1 / Math.min(fixCount + 1, SCATTER_FIXES);
  return {
    places,
    likeliest,
    scatterMetres: Math.sqrt((1 - share) * scatter ** 2 + share * offLine ** 2),
    fixCount,
    takenAt: fix.takenAt,
  };
}
