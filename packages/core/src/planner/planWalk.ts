import { isInPlace } from "../catalogue/statue";
import type { Statue } from "../catalogue/types";
import type { Point } from "../geo/types";
import type { Records } from "../records/schema";
import type { Network } from "../routing/network";
import { distancesFrom } from "../routing/route";
import { minutesFor } from "../walks/pace";
import { exactTour } from "./exactTour";
import type { WalkChoices } from "./madeWalkSchema";
import { searchedTour } from "./searchedTour";

/** Up to this many statues in reach, every possible walk is weighed. */
export const EXACT_UP_TO = 11;
/** Only the nearest are weighed, which bounds the work for any catalogue. */
export const MAX_CANDIDATES = 64;

export interface PlanRequest {
  network: Network;
  statues: readonly Statue[];
  marks: Pick<Records, "finds" | "missed" | "starred">;
  start: Point;
  choices: Omit<WalkChoices, "minutes">;
  droppedIds: readonly string[];
}

export type Omission =
  | "found"
  | "gone"
  | "private"
  | "missed"
  | "indoors"
  | "may-be-gone"
  | "dropped"
  | "no-way"
  | "steps"
  | "no-time";

export interface Plan {
  stopIds: string[];
  /** The way to each stop, and then the way back if there is one. */
  legMetres: number[];
  /** The statues that were asked for and are not on the walk. */
  leftOut: { statue: Statue; why: Omission }[];
  /** To the nearest statue that could be a stop, given the time. */
  nearestMetres: number | null;
}

function isAskedFor(statue: Statue, { choices, marks }: PlanRequest): boolean {
  const { myList, categories, districts } = choices;
  if (myList) return !!marks.starred[statue.id];
  return (
    (categories.length === 0 || categories.includes(statue.category)) &&
    (districts.length === 0 || districts.includes(statue.districtId))
  );
}

function omissionOf(statue: Statue, { marks, droppedIds }: PlanRequest): Omission | null {
  if (marks.finds[statue.id]) return "found";
  if (!isInPlace(statue)) return "gone";
  if (statue.access === "private") return "private";
  if (marks.missed[statue.id]) return "missed";
  if (droppedIds.includes(statue.id)) return "dropped";
  if (marks.starred[statue.id]) return null;
  if (statue.access === "indoors") return "indoors";
  return statue.mayBeGone ? "may-be-gone" : null;
}

interface Weighed {
  statue: Statue;
  /** On foot from the start. */
  metres: number;
  why: Omission | null;
}

/** The statues asked for, nearest first. */
function weigh(request: PlanRequest): Weighed[] {
  const { network, start } = request;
  const { stepFree } = request.choices;
  const asked = request.statues.filter((statue) => isAskedFor(statue, request));
  const ids = asked.map(({ id }) => id);
  const away = distancesFrom(network, start, ids, { stepFree });
  const awayWithSteps = stepFree ? distancesFrom(network, start, ids) : away;
  return asked
    .map((statue, index): Weighed => {
      const metres = away[index] ?? Infinity;
      const noWay = awayWithSteps[index] === Infinity ? "no-way" : "steps";
      return {
        statue,
        metres,
        why: omissionOf(statue, request) ?? (metres === Infinity ? noWay : null),
      };
    })
    .sort((a, b) => a.metres - b.metres || 0);
}

function planWalk(request: PlanRequest, weighed: Weighed[], minutes: number | null): Plan {
  const { back, stepFree } = request.choices;
  const fits = (metres: number, stopCount: number) =>
    minutes === null || minutesFor(metres, stopCount) <= minutes;

  const open = weighed.filter(({ why }) => !why);
  const candidates = open
    .filter(({ metres }) => fits(back ? 2 * metres : metres, 1))
    .slice(0, MAX_CANDIDATES);
  const ids = candidates.map(({ statue }) => statue.id);
  const distances = [
    [0, ...candidates.map(({ metres }) => metres)],
    ...candidates.map(({ statue, metres }) => [
      metres,
      ...distancesFrom(request.network, statue.id, ids, { stepFree }),
    ]),
  ];
  const solve = ids.length <= EXACT_UP_TO ? exactTour : searchedTour;
  const { stops } = solve({ distances, back, fits });
  // A loop is as long either way round, so it begins with the sooner find.
  if (back && (stops[0] ?? 0) > (stops.at(-1) ?? 0)) stops.reverse();

  const stopIds = stops.flatMap((stop) => ids[stop - 1] ?? []);
  return {
    stopIds,
    legMetres: (back ? [...stops, 0] : stops).map((to, at) => distances[stops[at - 1] ?? 0]![to]!),
    leftOut: weighed
      .filter(({ statue }) => !stopIds.includes(statue.id))
      .map(({ statue, why }) => ({ statue, why: why ?? "no-time" })),
    nearestMetres: open[0]?.metres ?? null,
  };
}

/** The most statues that fit a time, and of those the shortest walk. Null minutes is no limit. */
export type Planner = (minutes: number | null) => Plan;

/** Each time is planned once. */
export function plannerFor(request: PlanRequest): Planner {
  const weighed = weigh(request);
  const plans = new Map<number | null, Plan>();
  return (minutes) => {
    const plan = plans.get(minutes) ?? planWalk(request, weighed, minutes);
    plans.set(minutes, plan);
    return plan;
  };
}
