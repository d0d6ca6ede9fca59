import type { WalkStep } from "../catalogue/walk";
import { bearingDegrees, distanceMetres } from "../geo/sphere";
import type { Point } from "../geo/types";
import { ARRIVAL_METRES } from "./arrival";
import { type Course, metresToGoal } from "./course";
import type { Guidance } from "./guidance";
import { markAt, marksNear, type NearMark } from "./track";

/** From further away than this, the stop itself is the thing to head for. */
const REJOIN_WITHIN_METRES = 400;
/** What a metre along the route costs, against a metre of finding one's own way. */
const ROUTE_METRE_COST = 0.25;
/** A longer short cut might lead through a wall or a river. */
const LEAN_METRES = 20;
const LOOK_AHEAD_METRES = 30;
const SOON_METRES = 35;

interface Pointer {
  to: Point;
  metres: number;
  bearing: number;
}

/** The one thing to tell the walker now. */
export type Advice =
  /** A step `inMetres` ahead, which is null by hand. `soonAfter` follows too closely to wait. */
  | { kind: "step"; step: WalkStep; soonAfter: WalkStep | undefined; inMetres: number | null }
  /** The stop comes before any further turn. */
  | { kind: "last-stretch"; street: string | null; inMetres: number }
  | { kind: "arrived" }
  | { kind: "wrong-way" | "off-route" | "join" | "approach"; pointer: Pointer };

const pointerTo = (from: Point, to: Point): Pointer => ({
  to,
  metres: distanceMetres(from, to),
  bearing: bearingDegrees(from, to),
});

/** The nearest part of the route, leaning a little towards the stop. */
function wayBack(course: Course, user: Point): Point | null {
  const near = marksNear(course.track, user, REJOIN_WITHIN_METRES);
  const reach = Math.min(...near.map(({ awayMetres }) => awayMetres)) + LEAN_METRES;
  const cost = ({ mark, awayMetres }: NearMark) =>
    awayMetres + ROUTE_METRE_COST * metresToGoal(course, mark.atMetres);
  const [best] = near
    .filter(({ awayMetres }) => awayMetres <= reach)
    .sort((a, b) => cost(a) - cost(b));
  return best?.mark ?? null;
}

function adviseOffRoute({ course, following }: Guidance, user: Point): Advice {
  const wasOnRoute = following.belief !== null;
  const rejoinAt = wasOnRoute || course.goalMetres > 0 ? wayBack(course, user) : null;
  return rejoinAt
    ? { kind: wasOnRoute ? "off-route" : "join", pointer: pointerTo(user, rejoinAt) }
    : { kind: "approach", pointer: pointerTo(user, course.statue) };
}

function adviseTurningRound({ course, atMetres }: Guidance, user: Point): Advice {
  const ahead = atMetres + Math.sign(course.goalMetres - atMetres) * LOOK_AHEAD_METRES;
  const from = markAt(course.track, atMetres) ?? user;
  const to = markAt(course.track, ahead) ?? course.statue;
  return { kind: "wrong-way", pointer: pointerTo(from, to) };
}

export function advise(guidance: Guidance): Advice {
  const { course, following, fix, atMetres, directions } = guidance;
  const step = directions.steps[directions.index];
  const soonAfter =
    step && step.lengthMetres < SOON_METRES ? directions.steps[directions.index + 1] : undefined;
  if (!fix) return step ? { kind: "step", step, soonAfter, inMetres: null } : { kind: "arrived" };
  if (following.arrived) return { kind: "arrived" };
  if (!following.onRoute) return adviseOffRoute(guidance, fix);
  if (following.wrongWay) return adviseTurningRound(guidance, fix);

  const toGoal = metresToGoal(course, atMetres);
  if (toGoal <= ARRIVAL_METRES) return { kind: "approach", pointer: pointerTo(fix, course.statue) };
  if (!step)
    return {
      kind: "last-stretch",
      street: directions.steps.at(-1)?.street ?? null,
      inMetres: toGoal,
    };
  return {
    kind: "step",
    step,
    soonAfter,
    inMetres: Math.max(0, toGoal - metresToGoal(course, step.atMetres)),
  };
}
