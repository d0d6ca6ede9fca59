import type { Fix } from "../geo/types";
import { arrives, staysSearching } from "./arrival";
import { type Belief, reviseBelief } from "./belief";
import { type Course, metresToGoal } from "./course";
import { marksNear } from "./track";

/** Five times the noise that guidance is built for, and well short of the next street. */
const OFF_ROUTE_METRES = 50;
/** Drift can hold a few fixes just outside the corridor, and hardly ever this much further. */
const PLAINLY_OFF_METRES = 8;
const BACK_ON_ROUTE_METRES = 30;
/** Smaller setbacks are taken for noise, so an instruction that is done never comes back. */
const SETBACK_METRES = 40;
const RECOVERY_METRES = 15;

type Straying = "inside" | "outside" | "plainly outside";

/** What is known of a walker after some fixes. */
export interface Following {
  /** Null until the walker has been on the route. */
  belief: Belief | null;
  /** The place along the route to show: steadier than the belief. */
  atMetres: number | null;
  onRoute: boolean;
  /** How each of the last two fixes lay to the corridor along the route. */
  strays: [Straying, Straying];
  arrived: boolean;
  wrongWay: boolean;
}

export const NOT_FOLLOWING: Following = {
  belief: null,
  atMetres: null,
  onRoute: false,
  strays: ["inside", "inside"],
  arrived: false,
  wrongWay: false,
};

/** Keeps what is known of the walker's place, and forgets how it stood to the stop. */
export const loseHeadway = (following: Following): Following => ({
  ...following,
  atMetres: null,
  arrived: false,
  wrongWay: false,
});

type Headway = Pick<Following, "atMetres" | "wrongWay">;

/** Follows movement in the walker's direction at once, and against it only when it is plain. */
function headway(course: Course, before: Following, atMetres: number): Headway {
  if (before.atMetres === null || !before.onRoute) return { atMetres, wrongWay: false };
  const gain = metresToGoal(course, before.atMetres) - metresToGoal(course, atMetres);
  const { wrongWay } = before;
  if (wrongWay ? gain <= 0 : gain >= 0) return { atMetres, wrongWay };
  if (Math.abs(gain) < (wrongWay ? RECOVERY_METRES : SETBACK_METRES))
    return { atMetres: before.atMetres, wrongWay };
  // A leap is the belief correcting itself, not a walk the wrong way.
  const leapt = Math.abs(atMetres - (before.belief?.likeliest.atMetres ?? 0)) >= SETBACK_METRES / 2;
  return { atMetres, wrongWay: !wrongWay && !leapt };
}

/** One wild fix is a reflection off a wall. Two of the last three is a walker. */
const hasLeft = (fixes: Straying[]): boolean =>
  fixes.filter((fix) => fix !== "inside").length >= 2 && fixes.includes("plainly outside");

/** One guidance update. The fix must be usable: fresh, and good to 50 m. */
export function follow(course: Course, before: Following, fix: Fix): Following {
  const leftRoute = before.belief !== null && !before.onRoute;
  const corridor = leftRoute ? BACK_ON_ROUTE_METRES : OFF_ROUTE_METRES;
  const reach = Math.max(corridor, 1.5 * (fix.accuracyMetres ?? 0));
  const around = marksNear(course.track, fix, reach + PLAINLY_OFF_METRES);
  const near = around.filter(({ awayMetres }) => awayMetres <= reach);
  const belief = reviseBelief(course, before, fix, near);
  const straying = belief ? "inside" : around.length > 0 ? "outside" : "plainly outside";
  const onRoute = belief !== null || (before.onRoute && !hasLeft([...before.strays, straying]));
  const { atMetres, wrongWay } = belief
    ? headway(course, before, belief.likeliest.atMetres)
    : before;

  const mark = onRoute ? ((belief ?? before.belief)?.likeliest ?? null) : null;
  const arrived =
    arrives(course, fix, mark) || (before.arrived && staysSearching(course, fix, mark));

  return {
    belief: belief ?? before.belief,
    atMetres,
    onRoute,
    strays: [before.strays[1], onRoute ? straying : "inside"],
    arrived,
    wrongWay,
  };
}
