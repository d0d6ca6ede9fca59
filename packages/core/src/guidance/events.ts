import type { Following } from "./follow";
import type { Guidance } from "./guidance";

const isAstray = ({ arrived, onRoute, wrongWay }: Following) => !arrived && (!onRoute || wrongWay);

/** What one fix brought about that the walker should not miss. */
export function eventBetween(
  before: Guidance,
  now: Guidance,
): "arrived" | "walked-on" | "astray" | null {
  if (!now.fix || now.course !== before.course) return null;
  const [was, is] = [before.following, now.following];
  if (is.arrived) return was.arrived ? null : "arrived";
  if (was.arrived && now.atMetres > now.course.goalMetres) return "walked-on";
  return isAstray(is) && !isAstray(was) ? "astray" : null;
}
