import { boxAround, growBox } from "../geo/box";
import { distanceMetres } from "../geo/sphere";
import type { Box, Point } from "../geo/types";
import { advise } from "./advice";
import type { Guidance } from "./guidance";
import { markAt } from "./track";

const CLOSE_METRES = 60;
const MARGIN_METRES = 20;
const WALKABLE_METRES = 5000;

/**
 * What a map that follows the walker should show: the walker, or the step reached by hand, and
 * also the way to the route when that is not close. Null when the walker is too far off to matter.
 */
export function sightFor(guidance: Guidance): { centre: Point } | { box: Box } | null {
  const { course, fix, atMetres } = guidance;
  if (!fix) return { centre: markAt(course.track, atMetres) ?? course.statue };
  const advice = advise(guidance);
  const to = "pointer" in advice ? advice.pointer.to : fix;
  const metres = distanceMetres(fix, to);
  if (metres <= CLOSE_METRES) return { centre: fix };
  return metres <= WALKABLE_METRES ? { box: growBox(boxAround([fix, to]), MARGIN_METRES) } : null;
}
