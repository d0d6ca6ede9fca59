import { isInPlace } from "../catalogue/statue";
import type { Statue } from "../catalogue/types";
import { distanceMetres } from "../geo/sphere";
import type { Point } from "../geo/types";
import type { FindsByStatue } from "../records/schema";

const NEARBY_METRES = 800;
const NEARBY_COUNT = 4;

interface StatueAtDistance {
  statue: Statue;
  metres: number;
}

export const nearestFirst = (statues: readonly Statue[], from: Point): StatueAtDistance[] =>
  statues
    .map((statue) => ({ statue, metres: distanceMetres(from, statue) }))
    .sort((a, b) => a.metres - b.metres);

/** Never sends a hunter to a statue that is gone, or that the public cannot reach. */
export function nearestNotFound(
  statues: readonly Statue[],
  finds: FindsByStatue,
  from: Point,
): Statue | undefined {
  const huntable = statues.filter(
    (statue) => isInPlace(statue) && statue.access !== "private" && !finds[statue.id],
  );
  return nearestFirst(huntable, from)[0]?.statue;
}

/** The few other statues within a short stroll. */
export function nearbyStatues(statues: readonly Statue[], around: Statue): StatueAtDistance[] {
  const others = statues.filter((statue) => statue.id !== around.id && isInPlace(statue));
  return nearestFirst(others, around)
    .slice(0, NEARBY_COUNT)
    .filter(({ metres }) => metres <= NEARBY_METRES);
}
