import { planeAround } from "../geo/plane";
import { bearingDegrees, distanceMetres, signedAngle, toLonLat } from "../geo/sphere";
import type { Point } from "../geo/types";
import {
  type Corner,
  cornerAt,
  cornersOf,
  finalHeading,
  isPlainTurn,
  PACES_METRES,
  sideOf,
  turnOf,
} from "./corners";
import type { Leg, Step } from "./leg";
import { marksOf } from "./marks";
import { hasSteps, type Landmark, type Segment } from "./network";
import { APPROACH_METRES, sightOf } from "./sights";
import { isLevel, isSameWay, lengthOf, mainStretch, type Stretch, stretchesOf } from "./stretches";

/** A walker this near to a path is as good as on it, and needs no step to get there. */
const ON_PATH_METRES = 20;
/** Corners nearer to each other than this are one manoeuvre to a walker. */
const MANOEUVRE_METRES = 32;
/** A new name for the way straight ahead matters only if it lasts. */
const STRAIGHT_ON_METRES = 70;
/** A stretch that begins this near to a turn is announced with it. */
const WITH_TURN_METRES = 25;
const TURN_BACK_DEGREES = 160;

/** Where a step begins, and how. */
type Opening = Pick<Step, "turn" | "secondTurn" | "bearing" | "atMetres"> & { isOffPath?: true };

const departure = (atMetres: number, bearing: number): Opening => ({
  turn: "depart",
  secondTurn: null,
  bearing,
  atMetres,
});

const openingAt = ({ atMetres, bearing, degrees }: Corner): Opening => ({
  turn: turnOf(degrees),
  secondTurn: null,
  bearing,
  atMetres,
});

const lastCornerOf = ({ atMetres, secondTurn }: Opening): number =>
  atMetres + (secondTurn?.afterMetres ?? 0);

function turnsAt(corners: Corner[]): Opening[] {
  const turns: Opening[] = [];
  for (const corner of corners) {
    const last = turns.at(-1);
    const afterMetres = corner.atMetres - (last?.atMetres ?? 0);
    if (last && !last.secondTurn && afterMetres < MANOEUVRE_METRES && isPlainTurn(corner)) {
      last.secondTurn = { side: sideOf(corner.degrees), afterMetres };
      last.bearing = corner.bearing;
    } else turns.push(openingAt(corner));
  }
  return turns;
}

/** Whether a stretch needs a step of its own, because no turn will announce it. */
function beginsUnsaid(stretch: Stretch, stretches: Stretch[], turns: Opening[]): boolean {
  const { startMetres, endMetres, street } = stretch;
  const latestTurn =
    startMetres + Math.min(WITH_TURN_METRES, Math.max(PACES_METRES, lengthOf(stretch) / 2));
  const next = turns.find((turn) => lastCornerOf(turn) > startMetres - WITH_TURN_METRES);
  const nextMetres = next?.atMetres ?? Infinity;
  if (nextMetres < latestTurn) return false;
  if (!isLevel(stretch)) return true;
  if (nextMetres - startMetres < MANOEUVRE_METRES) return false;

  const before = stretches[stretches.indexOf(stretch) - 1];
  if (before && !isLevel(before)) return true;
  const lasts = Math.min(endMetres, nextMetres) - startMetres >= STRAIGHT_ON_METRES;
  // The street that a statue is in matters even for a short way.
  return street !== null && (lasts || (!next && stretch === stretches.at(-1)));
}

function stepsFrom(openings: Opening[], stretches: Stretch[], legMetres: number): Step[] {
  const steps: Step[] = [];
  openings.forEach(({ turn, secondTurn, bearing, atMetres, isOffPath }, index) => {
    const endMetres = openings[index + 1]?.atMetres ?? legMetres;
    const lengthMetres = endMetres - atMetres;
    let stretch = isOffPath ? undefined : mainStretch(stretches, atMetres, endMetres);
    if (secondTurn && stretch && isLevel(stretch))
      stretch = mainStretch(stretches, atMetres + secondTurn.afterMetres, endMetres);
    const ground = isOffPath ? "off-path" : (stretch?.ground ?? "street");
    const street = stretch?.street ?? null;
    const last = steps.at(-1);
    const staysOn = last !== undefined && !isOffPath && isSameWay(last, { street, ground });
    if (last && staysOn && turn === "straight") return void (last.lengthMetres += lengthMetres);
    if (last) last.leadsTo = street;
    const way = { ground, street, staysOn, leadsTo: null, sight: null } as const;
    steps.push({ turn, secondTurn, bearing, atMetres, lengthMetres, ...way });
  });
  return steps;
}

/** The leg that goes straight from `start` to the segments, along them, and straight to `end`. */
export function describeLeg(
  start: Point,
  segments: Segment[],
  end: Point,
  landmarks: readonly Landmark[],
): Leg {
  const joins = segments[0]?.from ?? end;
  const leaves = segments.at(-1)?.to ?? end;
  const startMetres = distanceMetres(start, joins);
  const endMetres = distanceMetres(leaves, end);
  const toPlane = planeAround(joins);
  const marks = marksOf(segments, startMetres, toPlane);
  const leavesAtMetres = marks.at(-1)?.atMetres ?? startMetres;
  const lengthMetres = leavesAtMetres + endMetres;
  const corners = cornersOf(marks);
  const { all, notable } = stretchesOf(segments, startMetres, corners);

  const openings: Opening[] = [];
  const onPathMetres = leavesAtMetres - startMetres;
  const startsOnPath = startMetres < Math.min(ON_PATH_METRES, onPathMetres);
  const approach = bearingDegrees(start, joins);
  if (!startsOnPath) openings.push({ ...departure(0, approach), isOffPath: true });
  // The real way to the path may meet it from any side, so the way along it goes by the compass.
  const { bearing } = cornerAt(marks, startMetres, corners);
  if (startsOnPath || onPathMetres > ON_PATH_METRES / 2)
    openings.push(departure(startsOnPath ? 0 : startMetres, bearing));
  const turns = turnsAt(corners);
  const said = [departure(startMetres, bearing), ...turns];
  const changes = notable
    .filter((stretch) => beginsUnsaid(stretch, notable, said))
    .map((stretch) => openingAt(cornerAt(marks, stretch.startMetres, corners)));
  openings.push(...[...turns, ...changes].sort((a, b) => a.atMetres - b.atMetres));

  let arrivalBearing = onPathMetres > 0 ? finalHeading(marks, corners) : approach;
  if (endMetres > ON_PATH_METRES) {
    arrivalBearing = bearingDegrees(leaves, end);
    openings.push({ ...departure(leavesAtMetres, arrivalBearing), isOffPath: true });
  }

  const steps = stepsFrom(openings, all, lengthMetres);
  const sights = landmarks
    .flatMap((landmark) => sightOf(landmark, toPlane(landmark), marks) ?? [])
    .sort((a, b) => a.atMetres - b.atMetres);
  for (const sight of sights) {
    const step = steps.findLast(({ atMetres }) => atMetres < sight.atMetres - APPROACH_METRES / 2);
    if (step) step.sight ??= sight;
  }

  const line = [
    ...(startMetres > 0 || segments.length === 0 ? [start] : []),
    joins,
    ...segments.map(({ to }) => to),
    ...(endMetres > 0 ? [end] : []),
  ].map(toLonLat);
  return {
    line,
    lengthMetres,
    steps,
    offPath: { startMetres, endMetres },
    hasSteps: hasSteps(segments),
    sights,
    arrivalBearing,
  };
}

/** The leg for a walker whose heading is known, so that it opens with a turn and not the compass. */
export function withHeading(leg: Leg, heading: number): Leg {
  const [first, ...rest] = leg.steps;
  if (!first || first.ground === "off-path") return leg;
  const degrees = signedAngle(first.bearing - heading);
  const turn = Math.abs(degrees) < TURN_BACK_DEGREES ? turnOf(degrees) : "turn-back";
  return { ...leg, steps: [{ ...first, turn }, ...rest] };
}
