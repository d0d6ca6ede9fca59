import { distanceMetres } from "../geo/sphere";
import type { Fix } from "../geo/types";

/** Two fixes of one spot hardly ever lie further apart than this. */
const NOISE_METRES = 45;
const PACE_METRES_PER_SECOND = 1.3;
/** A longer silence is a lost signal, not a slow one. */
const SLOWEST_INTERVAL_SECONDS = 10;
/** After this many in a row, the phone really is moving that fast, as on a tram. */
const MOST_DOUBTS = 2;
const LEAST_PATIENCE_SECONDS = 1.5;

/** Keeps out the single wild fixes that reflections off walls cause. */
export interface Signal {
  latest: Fix | null;
  /** The latest fix that another bears out. */
  believed: Fix | null;
  /** How many fixes in a row agreed with none before them. */
  doubts: number;
  /** How often the phone has been reporting. */
  intervalSeconds: number;
  /** The last rough fix that was held against the walker's place. */
  rough: Fix | null;
}

export const NO_SIGNAL: Signal = {
  latest: null,
  believed: null,
  doubts: 0,
  intervalSeconds: 0,
  rough: null,
};

/** Never negative, even when the clock has been set back. */
export const secondsBetween = (a: Pick<Fix, "takenAt">, b: Pick<Fix, "takenAt">): number =>
  Math.abs(b.takenAt - a.takenAt) / 1000;

/** However rough a fix, the walker is no further from it than this. */
export const reachOfRoughFix = ({ accuracyMetres }: Fix): number => 200 + 2 * (accuracyMetres ?? 0);

function agree(earlier: Fix, fix: Fix): boolean {
  const seconds = Math.min(SLOWEST_INTERVAL_SECONDS, secondsBetween(earlier, fix));
  return distanceMetres(earlier, fix) <= NOISE_METRES + PACE_METRES_PER_SECOND * seconds;
}

export function receive(signal: Signal, fix: Fix): Signal {
  const { latest, believed, doubts } = signal;
  if (!latest || !believed) return { ...signal, latest: fix, believed: fix };
  if (!agree(latest, fix) && !agree(believed, fix))
    return {
      ...signal,
      latest: fix,
      believed: doubts < MOST_DOUBTS ? believed : fix,
      doubts: doubts + 1,
    };
  const seconds = secondsBetween(latest, fix);
  const intervalSeconds = seconds <= SLOWEST_INTERVAL_SECONDS ? seconds : signal.intervalSeconds;
  return { ...signal, latest: fix, believed: fix, doubts: 0, intervalSeconds };
}

/**
 * How long a doubted fix must stand uncorrected to be believed after all, since a phone that is not
 * moving may send no other. Null when none is in doubt.
 */
export const patienceMs = ({ latest, believed, intervalSeconds }: Signal): number | null =>
  latest === believed ? null : 1000 * Math.max(LEAST_PATIENCE_SECONDS, 2 * intervalSeconds);

/** Beyond either of these between two fixes, the walker's way from one to the other is unknown. */
const UNSEEN_SECONDS = 15;
const UNSEEN_METRES = 120;

/** How one believed fix follows from the one before. */
export interface Move {
  fix: Fix;
  isUnseen: boolean;
  /** The fixes that must all bear out a change. After a gap or a leap, one has been borne out already. */
  witnesses: Fix[];
}

export function moveBetween(previous: Fix | null, fix: Fix): Move {
  const seconds = previous ? secondsBetween(previous, fix) : Infinity;
  const metres = previous ? distanceMetres(previous, fix) : Infinity;
  const isUnseen = seconds > UNSEEN_SECONDS || metres > UNSEEN_METRES;
  return {
    fix,
    isUnseen,
    witnesses: previous && !isUnseen && agree(previous, fix) ? [previous, fix] : [fix],
  };
}
