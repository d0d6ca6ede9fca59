import type { Statue } from "../catalogue/types";
import type { WalkOutline } from "../catalogue/walk";
import { distanceMetres } from "../geo/sphere";
import type { Point } from "../geo/types";
import type { ProgressByWalk } from "../records/schema";
import { isAvailable } from "./stops";

/** Distances count in bands about a town wide, so that the list holds still while one walks. */
const TOWN_METRES = 20_000;

/** The active walk first, then town by town from the nearest, with completed walks last in each. */
export function listWalks<W extends WalkOutline>(
  all: readonly W[],
  walks: ProgressByWalk,
  statues: ReadonlyMap<string, Pick<Statue, "status" | "lat" | "lon">>,
  user: Point | null,
): W[] {
  function rank({ id, stopIds }: W): number {
    const state = walks[id]?.state;
    if (state === "ACTIVE") return -1;
    const start = statues.get(stopIds[0] ?? "");
    const band = user && start ? Math.floor(distanceMetres(user, start) / TOWN_METRES) : 0;
    return 2 * band + (state === "COMPLETED" ? 1 : 0);
  }
  return all.filter((walk) => isAvailable(walk, statues)).sort((a, b) => rank(a) - rank(b));
}
