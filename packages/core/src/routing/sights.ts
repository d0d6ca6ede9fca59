import { gap, headingOf, nearestOnSegment } from "../geo/plane";
import { signedAngle } from "../geo/sphere";
import type { XY } from "../geo/types";
import { sideOf } from "./corners";
import type { Sight } from "./leg";
import { headingAlong, indexAt, type Mark } from "./marks";
import type { Landmark } from "./network";

/** A line this near to a landmark's middle goes through it, as through a gate. */
const THROUGH_METRES = 8;
/** A landmark's side is judged over this much of the way up to it. */
export const APPROACH_METRES = 20;
const AHEAD_DEGREES = 45;

/** Where a line comes nearest to a landmark, unless that is out of view or as it sets out. */
export function sightOf({ name, viewMetres }: Landmark, at: XY, marks: Mark[]): Sight | null {
  let nearest = viewMetres;
  let passing: (XY & { atMetres: number }) | undefined;
  for (let index = 1; ;) {
    const from = marks[index - 1];
    const to = marks[index];
    if (!from || !to) break;
    const { share, metres } = nearestOnSegment(from, to, at);
    if (metres < nearest) {
      const between = (key: "x" | "y" | "atMetres") => from[key] + share * (to[key] - from[key]);
      nearest = metres;
      passing = { x: between("x"), y: between("y"), atMetres: between("atMetres") };
    }
    // The line cannot close the gap faster than it runs.
    index = Math.max(index + 1, indexAt(marks, to.atMetres + gap(to, at) - nearest));
  }
  if (!passing || passing.atMetres < (marks[0]?.atMetres ?? 0) + APPROACH_METRES) return null;

  const { atMetres } = passing;
  const heading = headingAlong(marks, atMetres - APPROACH_METRES, atMetres);
  const degrees = signedAngle(headingOf(passing, at) - heading);
  const isAhead = nearest < THROUGH_METRES || Math.abs(degrees) < AHEAD_DEGREES;
  return { name, side: isAhead ? null : sideOf(degrees), atMetres };
}
