import type { Corner } from "./corners";
import type { Ground, Step } from "./leg";
import type { Segment } from "./network";

/** A part of a leg with one name and one kind of ground. */
export interface Stretch {
  street: string | null;
  ground: Ground;
  startMetres: number;
  endMetres: number;
}

const WORTH_SAYING_METRES: Record<Ground, number> = {
  street: 25,
  square: 25,
  steps: 6,
  bridge: 15,
  passage: 15,
};
/** Shorter steps go without saying when they lie straight ahead. */
const FLIGHT_METRES = 16;
/** A crossing, or a landing between two flights, does not end a stretch. */
const INTERRUPTION_METRES = 20;

export const lengthOf = ({ startMetres, endMetres }: Stretch): number => endMetres - startMetres;

export const isLevel = ({ ground }: Pick<Step, "ground">): boolean =>
  ground === "street" || ground === "square";

export const isSquareName = (name: string | null): boolean =>
  /(tér|tere| square| sq)$/i.test(name ?? "");

type Way = Pick<Step, "street" | "ground">;

/** A street goes by its name. Stairs, a bridge or a passage may change theirs unnoticed. */
export const isSameWay = (a: Way, b: Way): boolean =>
  isLevel(a) ? isLevel(b) && a.street === b.street : a.ground === b.ground;

const isAlike = (a: Stretch, b: Stretch): boolean => a.ground === b.ground && isSameWay(a, b);

const isWorthSaying = (stretch: Stretch): boolean =>
  lengthOf(stretch) >= WORTH_SAYING_METRES[stretch.ground];

/** Joins each stretch to the last one like it, unless something worth saying lies between. */
function joinAlike(stretches: Stretch[], withinMetres: number): Stretch[] {
  const joined: Stretch[] = [];
  for (const next of stretches) {
    let index = joined.length - 1;
    let last = joined[index];
    const isNear = ({ endMetres }: Stretch) => next.startMetres - endMetres <= withinMetres;
    while (last && !isAlike(last, next) && !isWorthSaying(last) && isNear(last))
      last = joined[--index];
    if (last && isAlike(last, next) && isNear(last)) {
      const isBetterName = next.street && (!last.street || lengthOf(next) > lengthOf(last));
      if (isBetterName) last.street = next.street;
      last.endMetres = next.endMetres;
      joined.length = index + 1;
    } else joined.push({ ...next });
  }
  return joined;
}

/** Every stretch of a leg, and those that are long enough to be announced. */
export function stretchesOf(segments: Segment[], startMetres: number, corners: Corner[]) {
  const pieces: Stretch[] = [];
  let endMetres = startMetres;
  for (const { path, metres } of segments) {
    const { street, ground } = path;
    const last = pieces[pieces.length - 1];
    if (last?.street === street && last.ground === ground) last.endMetres += metres;
    else pieces.push({ street, ground, startMetres: endMetres, endMetres: endMetres + metres });
    endMetres += metres;
  }
  const all = joinAlike(pieces, INTERRUPTION_METRES).filter(
    (stretch) =>
      stretch.ground !== "steps" ||
      lengthOf(stretch) >= FLIGHT_METRES ||
      corners.some(({ atMetres }) => Math.abs(atMetres - stretch.startMetres) < FLIGHT_METRES / 2),
  );
  return { all, notable: joinAlike(all.filter(isWorthSaying), 2 * INTERRUPTION_METRES) };
}

/** What to call a part of a leg: its stairs, bridge or passage, or else the street it mostly takes. */
export function mainStretch(
  stretches: Stretch[],
  startMetres: number,
  endMetres: number,
): Stretch | undefined {
  let main: Stretch | undefined;
  let best = 0;
  for (const stretch of stretches) {
    if (stretch.endMetres <= startMetres) continue;
    if (stretch.startMetres >= endMetres) break;
    const shared =
      Math.min(endMetres, stretch.endMetres) - Math.max(startMetres, stretch.startMetres);
    const standsOut = !isLevel(stretch) && shared >= WORTH_SAYING_METRES[stretch.ground];
    const score = shared * (standsOut ? 12 : stretch.street === null ? 1 : 2);
    if (score > best) [main, best] = [stretch, score];
  }
  return main;
}
