import type { Leg, Step } from "../routing/leg";

/** A turn stays on show until the walker is round the corner. */
const TURN_HOLD_METRES = 8;
/** A leg's opening has no corner to announce it, so it stays for longer. */
const OPENING_HOLD_METRES = 30;
/** From this near, the path that a dashed line leads to is in sight. */
const IN_SIGHT_METRES = 15;

function holdMetres({ turn, ground, atMetres, lengthMetres }: Step): number {
  if (ground === "off-path") return Math.max(lengthMetres - IN_SIGHT_METRES, lengthMetres / 2);
  const opens = turn === "depart" || (atMetres === 0 && turn !== "turn-back");
  return Math.min(opens ? OPENING_HOLD_METRES : TURN_HOLD_METRES, lengthMetres / 2);
}

/** The step to show at a distance along a leg. Past the last, only the way to the stop is left. */
export function stepIndexAt({ steps }: Leg, atMetres: number): number {
  const index = steps.findIndex((step) => atMetres < step.atMetres + holdMetres(step));
  return index === -1 ? steps.length : index;
}

/** Whether a distance along a leg falls on one of its dashed ends. */
export const isOffPath = ({ steps }: Leg, atMetres: number): boolean =>
  steps.findLast((step) => step.atMetres <= atMetres)?.ground === "off-path";
