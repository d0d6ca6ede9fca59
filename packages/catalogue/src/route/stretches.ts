import simplify from "simplify-js";
import type { Ground, Piece } from "./naming";
import { cornersOf, lengthOf, type XY } from "./plane";
import { lowest } from "./spanIndex";
import { isStraightOn, SIGHT_METRES, type Stretch, TURN_DEGREES, turnBetween } from "./turns";

/** Crossing to the other pavement moves a walker sideways by about this much. */
const WOBBLE_METRES = 10;
const WORTH_SAYING_METRES: Record<Ground, number> = {
  level: 30,
  steps: 8,
  bridge: 20,
  passage: 20,
};
/** A new name, or none, for the way straight ahead matters only if it lasts. */
const STRAIGHT_ON_METRES = 70;

const isAlike = (a: Piece | Stretch, b: Piece | Stretch): boolean =>
  a.street === b.street && a.ground === b.ground;

function cutAtChanges(pieces: Piece[]): Stretch[] {
  const bends = new Set<XY>(simplify(cornersOf(pieces), WOBBLE_METRES, true));
  const runs: Stretch[] = [];
  for (const piece of pieces) {
    const run = runs.at(-1);
    const last = run?.pieces.at(-1);
    if (run && last && isAlike(last, piece) && !bends.has(last.to)) {
      run.pieces.push(piece);
      run.body.push(piece);
    } else
      runs.push({ street: piece.street, ground: piece.ground, pieces: [piece], body: [piece] });
  }
  return runs;
}

/** A bridge leads one way however it bends, and so do short flights of steps. */
function needsNoWord(last: Stretch, next: Stretch): boolean {
  const hasShortPart = Math.min(lengthOf(last.pieces), lengthOf(next.pieces)) < SIGHT_METRES;
  const isChannelled = last.ground === "steps" ? hasShortPart : last.ground !== "level";
  return isAlike(last, next) && (isChannelled || isStraightOn(last, next));
}

function joinAlike(stretches: Stretch[]): Stretch[] {
  const joined: Stretch[] = [];
  for (const next of stretches) {
    const last = joined.at(-1);
    if (last && needsNoWord(last, next)) {
      const pieces = [...last.pieces, ...next.pieces];
      joined.splice(-1, 1, { ...last, pieces, body: [...last.body, ...next.body] });
    } else joined.push(next);
  }
  return joined;
}

/** Under 1 for a stretch that is too short to mention. */
function weightOf(stretch: Stretch, before?: Stretch, after?: Stretch): number {
  // The street that a statue is in matters even for a short way.
  const namesStop = !after && stretch.street !== null;
  const goesOn =
    !namesStop &&
    stretch.ground === "level" &&
    before?.ground === "level" &&
    isStraightOn(before, stretch);
  const needed = goesOn ? STRAIGHT_ON_METRES : WORTH_SAYING_METRES[stretch.ground];
  return lengthOf(stretch.pieces) / needed;
}

/** Gives a kink to the neighbour that runs most like it, so the turn is announced where it is. */
function absorb(stretches: Stretch[], kink: Stretch): Stretch[] {
  const index = stretches.indexOf(kink);
  const [before, after] = [stretches[index - 1], stretches[index + 1]];
  const mismatch = (a?: Stretch, b?: Stretch) =>
    a && b ? Math.abs(turnBetween(a, b)) + (a.ground === b.ground ? 0 : 180) : Infinity;
  const goesBack =
    mismatch(before, kink) < Math.max(mismatch(kink, after) - TURN_DEGREES, TURN_DEGREES);
  return stretches.flatMap((stretch) => {
    if (stretch === kink) return [];
    if (stretch !== (goesBack ? before : after)) return stretch;
    const [first, second] = goesBack ? [stretch, kink] : [kink, stretch];
    return { ...stretch, pieces: [...first.pieces, ...second.pieces] };
  });
}

/** Cuts a leg at every bend and change of street, then merges the least notable stretch first. */
export function stretchesOf(pieces: Piece[]): Stretch[] {
  let stretches = joinAlike(cutAtChanges(pieces));
  while (stretches.length > 1) {
    const weighed = stretches.map((stretch, index) => ({
      stretch,
      weight: weightOf(stretch, stretches[index - 1], stretches[index + 1]),
    }));
    const least = lowest(weighed, ({ weight }) => weight);
    if (!least || least.weight >= 1) break;
    stretches = joinAlike(absorb(stretches, least.stretch));
  }
  return stretches;
}
