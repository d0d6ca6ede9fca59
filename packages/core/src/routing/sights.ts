import { headingOf, nearestOnSegment } from "../geo/plane";
import { signedAngle } from "../geo/sphere";
import type { XY } from "../geo/types";
import { type Corner, sideOf } from "./corners";
import type { Sight } from "./leg";
import type { Stretch } from "./stretches";

/** To the middle of a landmark. In a street, one further off is behind the houses. */
const STREET_VIEW_METRES = 55;
const SQUARE_VIEW_METRES = 130;

/** The landmarks that a line passes, in order, each where it comes nearest. */
export function sightsAlong(
  corners: Corner[],
  stretches: Stretch[],
  landmarks: { name: string; at: XY }[],
): Sight[] {
  const squares = stretches.filter(({ ground }) => ground === "square");
  const viewAt = (metres: number) =>
    squares.some(({ startMetres, endMetres }) => startMetres <= metres && metres <= endMetres)
      ? SQUARE_VIEW_METRES
      : STREET_VIEW_METRES;

  return landmarks
    .flatMap(({ name, at }) => {
      let nearest = SQUARE_VIEW_METRES;
      let sight: Sight | undefined;
      let nextChanceMetres = 0;
      corners.forEach(({ mark: from, bearing }, index) => {
        const to = corners[index + 1]?.mark;
        if (!to || to.atMetres < nextChanceMetres) return;
        const { share, metres } = nearestOnSegment(from, to, at);
        // The line cannot close the gap faster than it runs.
        nextChanceMetres = to.atMetres + metres - nearest;
        const atMetres = from.atMetres + share * (to.atMetres - from.atMetres);
        if (metres >= nearest || metres > viewAt(atMetres)) return;
        nearest = metres;
        const isPassed = index + share > 0 && index + share < corners.length - 1;
        const side = sideOf(signedAngle(headingOf(from, at) - bearing));
        sight = isPassed ? { name, side, atMetres } : undefined;
      });
      return sight ?? [];
    })
    .sort((a, b) => a.atMetres - b.atMetres);
}
