import { isInPlace } from "../catalogue/statue";
import type { Statue } from "../catalogue/types";
import { distanceMetres } from "../geo/sphere";
import type { Point } from "../geo/types";
import type { Records } from "../records/schema";

const NEARBY_METRES = 800;
const NEARBY_COUNT = 4;
/** What the usual opening view shows, measured from its middle. */
const CENTRE_METRES = 4000;
/** The furthest that a statue can be and still be where the user is. */
const SAME_TOWN_METRES = 15_000;
const NEIGHBOURHOOD_METRES = 1500;

interface StatueAtDistance {
  statue: Statue;
  metres: number;
}

export const nearestFirst = (statues: readonly Statue[], from: Point): StatueAtDistance[] =>
  statues
    .map((statue) => ({ statue, metres: distanceMetres(from, statue) }))
    .sort((a, b) => a.metres - b.metres);

/** Keeps the order otherwise. */
export const goneLast = <Row extends { statue: Statue }>(rows: readonly Row[]): Row[] => [
  ...rows.filter(({ statue }) => isInPlace(statue)),
  ...rows.filter(({ statue }) => !isInPlace(statue)),
];

/** Passes over statues that are gone, closed to the public or marked "Couldn't find it". */
export function nearestNotFound(
  statues: readonly Statue[],
  { finds, missed }: Pick<Records, "finds" | "missed">,
  from: Point,
): Statue | undefined {
  const huntable = statues.filter(
    (statue) =>
      isInPlace(statue) && statue.access !== "private" && !finds[statue.id] && !missed[statue.id],
  );
  return nearestFirst(huntable, from)[0]?.statue;
}

/** The statues that a first start should open on, for a user far from the usual centre. Often none. */
export function statuesToOpenOn(statues: readonly Statue[], user: Point, centre: Point): Statue[] {
  const standing = statues.filter(isInPlace);
  const [nearest] = nearestFirst(standing, user);
  if (!nearest || nearest.metres > SAME_TOWN_METRES) return [];
  if ([user, nearest.statue].some((point) => distanceMetres(point, centre) < CENTRE_METRES))
    return [];
  return standing.filter(
    (statue) => distanceMetres(statue, nearest.statue) <= NEIGHBOURHOOD_METRES,
  );
}

/** The few other statues within a short stroll. */
export function nearbyStatues(statues: readonly Statue[], around: Statue): StatueAtDistance[] {
  const others = statues.filter((statue) => statue.id !== around.id && isInPlace(statue));
  return nearestFirst(others, around)
    .slice(0, NEARBY_COUNT)
    .filter(({ metres }) => metres <= NEARBY_METRES);
}
