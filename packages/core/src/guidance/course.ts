import type { Statue } from "../catalogue/types";
import type { Walk, WalkStep } from "../catalogue/walk";
import type { Track } from "./track";

/** What guidance needs to lead to one stop from anywhere on its walk. */
export interface Course {
  track: Track;
  statue: Pick<Statue, "id" | "lat" | "lon" | "accuracyMetres">;
  /** Where the route passes the statue. */
  goalMetres: number;
  /** Where the route leaves the stop before it. */
  legStartMetres: number;
  /** From the walk's start to the stop. */
  stepsOnward: WalkStep[];
  /** From the walk's end back to the stop. */
  stepsBack: WalkStep[];
}

export function plotCourse(
  walk: Pick<Walk, "stops" | "legs">,
  track: Track,
  statue: Course["statue"],
): Course {
  const index = walk.stops.findIndex(({ statueId }) => statueId === statue.id);
  return {
    track,
    statue,
    goalMetres: walk.stops[index]?.atMetres ?? 0,
    legStartMetres: walk.stops[index - 1]?.atMetres ?? 0,
    stepsOnward: walk.legs.slice(0, index).flatMap((leg) => leg.steps),
    stepsBack: walk.legs
      .slice(index)
      .reverse()
      .flatMap((leg) => leg.stepsBack),
  };
}

/** The distance along the route to the stop, from either side. */
export const metresToGoal = ({ goalMetres }: Course, atMetres: number): number =>
  Math.abs(goalMetres - atMetres);
