import { distanceMetres } from "../geo/sphere";
import type { Fix } from "../geo/types";
import { secondsBetween } from "./signal";
import type { Mark, NearMark } from "./track";

interface WeightedMark {
  mark: Mark;
  /** Against the best mark, which has 1. */
  weight: number;
}

/**
 * Where on the leg the walker may be: a Bayes filter over the track's marks. Keeping every
 * plausible mark, and weighing each by how one could have walked there, is what tells apart two
 * passes along one street, or the two sides of a hairpin.
 */
export interface Belief {
  /** In the order of the route. */
  marks: WeightedMark[];
  likeliest: Mark;
  /** Near the place last shown to the walker, until another is far likelier. */
  chosen: Mark;
  /** How far recent fixes fell from the route. Phones report their accuracy hopefully. */
  scatterMetres: number;
  fixCount: number;
  fix: Fix;
}

const FIRST_SCATTER_METRES = 10;
const SCATTER_FIXES = 60;
const LEAST_SPREAD_METRES = 3;
/** An error lingers for some seconds, so a quick run of fixes that agree proves less than it seems to. */
const DRIFT_ALLOWANCE = 2;
const DRIFT_SECONDS = 4;
/** Brisk, because fixes that are trusted so little would leave a slower guess behind the walker. */
const PACE_METRES_PER_SECOND = 2;
/** How much less readily a walker moves away from the stop than towards it. */
const BACKWARD_EFFORT = 2.5;
/** Taking back an instruction confuses more than giving one late. */
const RETRACTING_EFFORT = 5;
/** The chance of turning up anywhere, as after a short cut. */
const LEAP_WEIGHT = 1e-7;
const NEGLIGIBLE_WEIGHT = 1e-6;
const SAME_PASS_METRES = 20;
/** How far out the place shown may be before any fix has borne it out. */
const FIRST_STRIDE_METRES = 40;

/** Metres from one place to another, counting more when they lead away from the stop. */
const effortMetres = (from: number, to: number, backward: number): number =>
  to < from ? (from - to) * backward : to - from;

function choose(marks: WeightedMark[], best: Mark, shownAt: number, stride: number): Mark {
  let [chosen, mostAppeal] = [best, 0];
  for (const { mark, weight } of marks) {
    const effort = effortMetres(shownAt, mark.atMetres, RETRACTING_EFFORT);
    const appeal = weight / (1 + (effort / (SAME_PASS_METRES + stride)) ** 2) ** 2;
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
function leapMetres(before: Belief, fix: Fix, spread: number): number {
  const metres = distanceMetres(before.likeliest, fix);
  return metres > 4 * spread ? metres : 0;
}

/** How far the walker may well have moved: by the clock, or by a leap. */
function strideMetres(before: Belief, fix: Fix, leap: number): number {
  const timed = Math.max(1, secondsBetween(before.fix, fix)) * PACE_METRES_PER_SECOND;
  return 1 + Math.max(timed, leap / 2);
}

/**
 * For each mark, the chance of having walked there: every earlier weight, fading with its distance.
 * The fading is exponential, so one running sum in each direction adds them all.
 */
function chancesOfReaching(near: NearMark[], before: Belief, stride: number): number[] {
  const targets = near.map(({ mark }) => ({ at: mark.atMetres, weight: 0, chance: LEAP_WEIGHT }));
  const sources = before.marks.map(({ mark, weight }) => ({
    at: mark.atMetres,
    weight,
    chance: 0,
  }));
  const places = sources.concat(targets).sort((a, b) => a.at - b.at);
  for (const fadeMetres of [stride, stride / BACKWARD_EFFORT]) {
    let sum = 0;
    let lastAt = 0;
    for (const place of places) {
      sum = sum * Math.exp(-Math.abs(place.at - lastAt) / fadeMetres) + place.weight;
      lastAt = place.at;
      place.chance += sum;
    }
    places.reverse();
  }
  return targets.map(({ chance }) => chance);
}

/** Takes in a fix, given the marks near it. Null when there are none. */
export function reviseBelief(
  before: Belief | null,
  shownAt: number,
  fix: Fix,
  near: NearMark[],
): Belief | null {
  if (near.length === 0) return null;
  const scatter = before?.scatterMetres ?? FIRST_SCATTER_METRES;
  const spread = spreadMetres(scatter, fix);
  const leap = before ? leapMetres(before, fix, spread) : 0;
  const stride = before ? strideMetres(before, fix, leap) : FIRST_STRIDE_METRES;
  const followsOn = before && leap === 0 && secondsBetween(before.fix, fix) < DRIFT_SECONDS;
  const doubt = followsOn ? DRIFT_ALLOWANCE * spread : spread;
  const priors = before ? chancesOfReaching(near, before, stride) : [];
  const weighed = near.map(({ mark, awayMetres }, index) => ({
    mark,
    weight: (priors[index] ?? 1) * Math.exp(-0.5 * (awayMetres / doubt) ** 2),
  }));
  const best = weighed.reduce((a, b) => (b.weight > a.weight ? b : a));

  const marks = weighed
    .map(({ mark, weight }) => ({ mark, weight: weight / best.weight }))
    .filter(({ weight }) => weight > NEGLIGIBLE_WEIGHT);
  const offLine = Math.min(...near.map(({ awayMetres }) => awayMetres));
  const fixCount = (before?.fixCount ?? 0) + 1;
  const share = 1 / Math.min(fixCount + 1, SCATTER_FIXES);
  return {
    marks,
    likeliest: best.mark,
    chosen: choose(marks, best.mark, shownAt, stride),
    scatterMetres: Math.sqrt((1 - share) * scatter ** 2 + share * offLine ** 2),
    fixCount,
    fix,
  };
}
