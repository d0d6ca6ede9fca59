import { distanceMetres } from "../geo/sphere";
import { type Belief, reviseBelief } from "./belief";
import { type Move, secondsBetween } from "./signal";
import { marksNear, type NearMark, type Track } from "./track";

/** Five times the noise that guidance is built for, and well short of the next street. */
export const OFF_ROUTE_METRES = 50;
/** Drift can hold a few fixes just outside the corridor, and hardly ever this much further. */
const PLAINLY_OFF_METRES = 8;

const WRONG_WAY_METRES = 40;
/** How far either side of that the count may go, so that the alarm neither flickers nor lingers. */
const WRONG_WAY_MARGIN_METRES = 7;
/** Faster than a fix drifts for long, and slower than anyone walks. */
const DRIFT_METRES_PER_SECOND = 0.35;
/** More than this in one fix is the belief correcting itself. */
const LONGEST_STEP_METRES = 30;
const SETTLING_FIXES = 5;
/** Round a right angle, the route is at most 1.41 times the straight line. */
const HAIRPIN_RATIO = 1.5;

/** A smaller setback is taken for noise, so that an instruction that is done does not come back. */
const SETBACK_METRES = 20;
const SETBACK_SECONDS = 45;
const PLAIN_SETBACK_METRES = 50;

type Straying = "inside" | "outside" | "plainly outside";

/** What is known of a walker's place on a leg. */
export interface Following {
  /** The place to show, which is steadier than the belief. */
  atMetres: number;
  /** Null until a fix has fallen on the leg. */
  belief: Belief | null;
  onRoute: boolean;
  /** How each of the last two fixes lay to the corridor along the leg. */
  strays: [Straying, Straying];
  /** Ground lost lately, less what drift would explain. */
  lostMetres: number;
  wrongWay: boolean;
  /** How long the belief has been well behind the place shown. */
  secondsBehind: number;
}

export const followingFrom = (atMetres: number): Following => ({
  atMetres,
  belief: null,
  onRoute: true,
  strays: ["inside", "inside"],
  lostMetres: 0,
  wrongWay: false,
  secondsBehind: 0,
});

/** A running count that walking backwards raises, and that time and walking on wear down. */
function groundLost(lostMetres: number, before: Belief, belief: Belief): number {
  const back = before.likeliest.atMetres - belief.likeliest.atMetres;
  // Over the first few fixes, and across a hairpin, the belief moves though nobody does.
  const isStep =
    belief.fixCount > SETTLING_FIXES &&
    back < HAIRPIN_RATIO * distanceMetres(before.likeliest, belief.likeliest);
  const drift = DRIFT_METRES_PER_SECOND * secondsBetween(before.fix, belief.fix);
  const lost = lostMetres + Math.min(back, isStep ? LONGEST_STEP_METRES : 0) - drift;
  return Math.max(0, Math.min(WRONG_WAY_METRES + WRONG_WAY_MARGIN_METRES, lost));
}

/** Follows movement towards the stop at once, and away from it only when that is plain. */
function headway(before: Following, belief: Belief, near: NearMark[]): Partial<Following> {
  const { atMetres } = belief.chosen;
  if (!before.belief) return { atMetres };

  const lostMetres = groundLost(before.lostMetres, before.belief, belief);
  const wrongWay = before.wrongWay
    ? lostMetres >= WRONG_WAY_METRES - WRONG_WAY_MARGIN_METRES
    : Math.min(before.lostMetres, lostMetres) >= WRONG_WAY_METRES;

  const setback = before.atMetres - atMetres;
  const seconds = secondsBetween(before.belief.fix, belief.fix);
  const secondsBehind = setback >= SETBACK_METRES ? before.secondsBehind + seconds : 0;
  const goesBack =
    wrongWay || setback >= PLAIN_SETBACK_METRES || before.secondsBehind >= SETBACK_SECONDS;
  // The belief leans forward. It must not carry a walker round a corner that the fixes miss.
  const abreast = near.reduce((a, b) => (b.awayMetres < a.awayMetres ? b : a)).mark.atMetres;
  const onward = Math.max(before.atMetres, Math.min(atMetres, abreast));
  return { atMetres: goesBack ? atMetres : onward, lostMetres, wrongWay, secondsBehind };
}

const hasLeft = (fixes: Straying[]): boolean =>
  fixes.filter((fix) => fix !== "inside").length >= 2 && fixes.includes("plainly outside");

/** What a believed fix changes. */
export function follow(
  track: Track,
  before: Following,
  { fix, witnesses }: Move,
): Partial<Following> {
  const reach = Math.max(OFF_ROUTE_METRES, 1.5 * (fix.accuracyMetres ?? 0));
  const around = marksNear(track, fix, reach + PLAINLY_OFF_METRES);
  const near = around.filter(({ awayMetres }) => awayMetres <= reach);
  const belief = reviseBelief(before.belief, before.atMetres, fix, near);
  const straying: Straying = belief ? "inside" : around.length > 0 ? "outside" : "plainly outside";
  const strays: Following["strays"] = [before.strays[1], straying];
  if (belief) return { ...headway(before, belief, near), belief, strays, onRoute: true };
  const earlier = witnesses.length > 1 ? before.strays : [straying];
  const onRoute = before.belief !== null && !hasLeft([...earlier, straying]);
  return { strays, onRoute };
}
