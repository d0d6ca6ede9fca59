import { planeAround } from "../geo/plane";
import { bearingDegrees, distanceMetres, signedAngle, toLonLat } from "../geo/sphere";
import type { Point, XY } from "../geo/types";
import {
  type Corner,
  cornersOf,
  isFullTurn,
  MANOEUVRE_METRES,
  type Mark,
  needsSaying,
  sideOf,
  turnOf,
} from "./corners";
import type { Leg, Step } from "./leg";
import { hasSteps, type Landmark, type Segment, type Vertex } from "./network";
import { sightsAlong } from "./sights";
import { isLevel, lengthOf, mainStretch, type Stretch, stretchesOf } from "./stretches";

/** A walker this near to a path is as good as on it, and needs no step to get there. */
const ON_PATH_METRES = 20;
/** A new name for the way straight ahead matters only if it lasts. */
const STRAIGHT_ON_METRES = 70;
/** A stretch that begins this near to a turn is announced with it. */
const WITH_TURN_METRES = 20;

/** Where a step begins, and how. */
type Opening = Pick<Step, "turn" | "secondTurn" | "bearing" | "atMetres"> & { isOffPath?: true };

function marksOf(segments: Segment[], startMetres: number, toPlane: (point: Point) => XY): Mark[] {
  const marks: Mark[] = [];
  function mark(vertex: Vertex, atMetres: number, ground: Mark["ground"]) {
    const { x, y } = toPlane(vertex);
    marks.push({ x, y, atMetres, isJunction: vertex.isJunction ?? false, ground });
  }
  let atMetres = startMetres;
  segments.forEach(({ from, to, metres, path: { ground } }, index) => {
    if (index === 0) mark(from, atMetres, null);
    mark(to, (atMetres += metres), segments[index + 1]?.path.ground === ground ? ground : null);
  });
  return marks;
}

function turnsAt(corners: Corner[]): Opening[] {
  const turns: Opening[] = [];
  let unpaired: Corner | null = null;
  for (const corner of corners.filter(needsSaying)) {
    const { mark, degrees, bearing } = corner;
    const last = turns.at(-1);
    const afterMetres = mark.atMetres - (last?.atMetres ?? 0);
    if (last && unpaired && afterMetres < MANOEUVRE_METRES && isFullTurn(corner)) {
      Object.assign(last, { bearing, secondTurn: { side: sideOf(degrees), afterMetres } });
      unpaired = null;
    } else {
      // On the way, even a hairpin is a turn to one side.
      const turn =
        turnOf(degrees) === "turn-back" ? (`sharp-${sideOf(degrees)}` as const) : turnOf(degrees);
      turns.push({ turn, secondTurn: null, bearing, atMetres: mark.atMetres });
      unpaired = corner;
    }
  }
  return turns;
}

/** A step for each stretch that begins without a turn. */
function changesAlong(stretches: Stretch[], corners: Corner[], turns: Opening[]): Opening[] {
  return stretches.flatMap((stretch, index) => {
    const before = stretches[index - 1];
    const atMetres = stretch.startMetres;
    const comesWithTurn = turns.some(
      (turn) =>
        atMetres > turn.atMetres - Math.min(WITH_TURN_METRES, lengthOf(stretch) / 2) &&
        atMetres < turn.atMetres + (turn.secondTurn?.afterMetres ?? 0) + WITH_TURN_METRES,
    );
    if (comesWithTurn) return [];
    if (isLevel(stretch) && (!before || isLevel(before))) {
      const nextTurn = turns.find((turn) => turn.atMetres > atMetres)?.atMetres ?? Infinity;
      const lasts = Math.min(stretch.endMetres, nextTurn) - atMetres >= STRAIGHT_ON_METRES;
      // The street that a statue is in matters even for a short way.
      const isLast = index === stretches.length - 1 && nextTurn === Infinity;
      if (stretch.street === null || !(lasts || isLast)) return [];
    }
    const bearing = corners.findLast(({ mark }) => mark.atMetres <= atMetres + 1)?.bearing ?? 0;
    return { turn: "straight", secondTurn: null, bearing, atMetres };
  });
}

function stepsFrom(openings: Opening[], stretches: Stretch[], legMetres: number): Step[] {
  const steps: Step[] = [];
  openings.forEach(({ isOffPath, ...opening }, index) => {
    const endMetres = openings[index + 1]?.atMetres ?? legMetres;
    const lengthMetres = endMetres - opening.atMetres;
    const main = mainStretch(stretches, opening.atMetres, endMetres);
    const afterTurns = opening.atMetres + (opening.secondTurn?.afterMetres ?? 0);
    const stretch = main && isLevel(main) ? mainStretch(stretches, afterTurns, endMetres) : main;
    const ground = isOffPath ? "off-path" : (stretch?.ground ?? "street");
    const street = isOffPath ? null : (stretch?.street ?? null);
    const last = steps.at(-1);
    const staysOn = last?.street === street && last.ground === ground;
    if (staysOn && opening.turn === "straight") last.lengthMetres += lengthMetres;
    else steps.push({ ...opening, ground, street, staysOn, sight: null, lengthMetres });
    if (last?.ground === "off-path") last.street = street;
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
  const offPath = {
    startMetres: distanceMetres(start, joins),
    endMetres: distanceMetres(leaves, end),
  };
  const toPlane = planeAround(joins);
  const corners = cornersOf(marksOf(segments, offPath.startMetres, toPlane));
  const { all, notable } = stretchesOf(segments, offPath.startMetres);
  const leavesAtMetres = corners.at(-1)?.mark.atMetres ?? offPath.startMetres;
  const lengthMetres = leavesAtMetres + offPath.endMetres;

  const depart = (bearing: number, atMetres: number) =>
    ({ turn: "depart", secondTurn: null, bearing, atMetres }) as const;
  const onPathMetres = leavesAtMetres - offPath.startMetres;
  const openings: Opening[] = [];
  const [first] = corners;
  if (first && offPath.startMetres <= Math.min(ON_PATH_METRES, onPathMetres))
    openings.push(depart(first.bearing, 0));
  else {
    const bearing = bearingDegrees(start, joins);
    openings.push({ ...depart(bearing, 0), isOffPath: true });
    // The real way to the path may meet it from any side, so the way along it goes by the compass.
    if (first && onPathMetres > ON_PATH_METRES / 2)
      openings.push(depart(first.bearing, offPath.startMetres));
  }
  openings.push(...turnsAt(corners));
  openings.push(...changesAlong(notable, corners, openings));
  const endsOffPath = offPath.endMetres > ON_PATH_METRES;
  const lastBearing = endsOffPath ? bearingDegrees(leaves, end) : corners.at(-1)?.bearing;
  const arrivalBearing = lastBearing ?? bearingDegrees(start, end);
  if (endsOffPath) openings.push({ ...depart(arrivalBearing, leavesAtMetres), isOffPath: true });
  openings.sort((a, b) => a.atMetres - b.atMetres);

  const steps = stepsFrom(openings, all, lengthMetres);
  const onPlane = landmarks.map((landmark) => ({ name: landmark.name, at: toPlane(landmark) }));
  const sights = sightsAlong(corners, all, onPlane);
  for (const sight of sights) {
    const step = steps.findLast(({ atMetres }) => atMetres < sight.atMetres);
    if (step) step.sight ??= sight;
  }

  const line = [
    ...(offPath.startMetres > 0 || !first ? [start] : []),
    joins,
    ...segments.map(({ to }) => to),
    ...(offPath.endMetres > 0 ? [end] : []),
  ].map(toLonLat);
  return {
    line,
    lengthMetres,
    steps,
    offPath,
    hasSteps: hasSteps(segments),
    sights,
    arrivalBearing,
  };
}

/** The leg for a walker whose heading is known, so that it opens with a turn and not the compass. */
export function withHeading(leg: Leg, heading: number): Leg {
  const [first, ...rest] = leg.steps;
  if (!first || first.ground === "off-path") return leg;
  const turn = turnOf(signedAngle(first.bearing - heading));
  return { ...leg, steps: [{ ...first, turn }, ...rest] };
}
