import { distanceMetres } from "@statue-hunt/core/geo/sphere";
import { type Advice, advise, eventBetween, isWarning } from "@statue-hunt/core/guidance/advice";
import type { Guidance } from "@statue-hunt/core/guidance/guidance";
import type { Destination } from "@statue-hunt/core/guidance/itinerary";
import type { Leg } from "@statue-hunt/core/routing/leg";
import { route } from "@statue-hunt/core/routing/route";
import { plannedLegs, type RoutedWalk } from "@statue-hunt/core/walks/routedWalk";
import { network, statues, Visitor } from "./visitor";
import type { Moment, Reception, Walker } from "./walker";

const NOISY = { noiseMetres: 10, drift: 0, dropouts: 0.005, accuracyMetres: 15 };

export const RECEPTIONS = {
  "scattered error": NOISY,
  "drifting error": { ...NOISY, drift: 0.9 },
  "an overconfident phone": { ...NOISY, accuracyMetres: 5 },
  jumps: { ...NOISY, jumps: true },
  "slow fixes and jumps": { ...NOISY, slow: true, jumps: true },
  "a long rest in slow drift": { ...NOISY, drift: 0.99, rests: true },
  "no signal at the stops": { ...NOISY, blindMetres: 60 },
  "the phone pocketed for half the way": { ...NOISY, pocketed: true },
} satisfies Record<string, Reception>;

interface Frame extends Moment {
  /** The stop that the walker is really on the way to, or at. */
  stop: Destination;
  leg: Leg;
  before: Guidance;
  guidance: Guidance;
  advice: Advice;
}

/** Walks a whole walk as planned, logging each stop unless it is a revisit, and reports each update. */
export function* replay(walk: RoutedWalk, walker: Walker, isRevisit = false): Generator<Frame> {
  const { rests, pocketed, blindMetres = 0 } = walker.reception;
  const visitor = new Visitor(walk, isRevisit ? walk.stopIds : []);
  const legs = plannedLegs(walk, network, statues);
  const stops = walk.stopIds.flatMap((id) => statues.get(id) ?? []);
  const restsBefore = rests && stops[1 + Math.floor(walker.random() * (stops.length - 1))];

  let metresBefore = 0;
  for (const [index, stop] of stops.entries()) {
    const leg = legs.get(stop.id) ?? (route(network, stop.id, stop.id) as Leg);
    const restAt = walker.random() * leg.lengthMetres;
    // With no signal at the first stop, the walk would be joined somewhere after it.
    const blindSpots = stops.slice(Math.max(1, index - 1), index + 1);
    for (const moment of [
      ...walker.along(leg, 0, restAt),
      ...walker.rest(leg, restAt, stop === restsBefore ? 600 : 0),
      ...walker.along(leg, restAt),
      ...(isRevisit && index > 0 && walker.random() < 0.5 ? [] : walker.search(leg, stop)),
    ]) {
      const isBlind = blindSpots.some((spot) => distanceMetres(spot, moment.at) < blindMetres);
      const share = (metresBefore + moment.atMetres) / walk.lengthMetres;
      const fix = isBlind || (pocketed && share > 0.25 && share < 0.75) ? null : moment.fix;
      const before = visitor.guidance;
      const { guidance } = visitor.see(fix);
      if (before && guidance)
        yield { ...moment, fix, stop, leg, before, guidance, advice: advise(guidance) };
    }
    metresBefore += leg.lengthMetres;
    if (!isRevisit) visitor.find(stop.id);
  }
}

/** Noise alone can put a fix this far beyond a stop's search circle. */
const EXCUSABLE_METRES = 55;

const isNear = (stop: Destination, { at }: Moment) =>
  distanceMetres(at, stop) <= Math.max(20, stop.accuracyMetres) + EXCUSABLE_METRES;

/** An instruction comes back although its corner is behind the walker. */
function takesBackStep(last: Frame, { advice, guidance, leg, atMetres }: Frame): boolean {
  if (last.advice.kind !== "step" || advice.kind !== "step") return false;
  const isSameLeg = guidance.leg === last.guidance.leg && guidance.leg === leg;
  return isSameLeg && advice.step.atMetres < Math.min(last.advice.step.atMetres, atMetres - 20);
}

export interface Fault {
  kind: "false arrival" | "dropped stop" | "never arrived" | "false alarm" | "step taken back";
  where: string;
}

/** Everything that guidance got wrong for a walker who kept to the route. */
export function faultsIn(frames: Iterable<Frame>): Fault[] {
  const faults: Fault[] = [];
  const reached = new Set<string>();
  const blame = (kind: Fault["kind"], { stop, atMetres, advice }: Frame) =>
    faults.push({ kind, where: `${advice.kind}, ${Math.round(atMetres)} m along to ${stop.id}` });
  let last: Frame | undefined;

  for (const frame of frames) {
    const { before, guidance, advice } = frame;
    const { destination, itinerary } = guidance;
    if (last && last.stop !== frame.stop) {
      reached.add(last.stop.id);
      const hadGoodFix = last.fix && distanceMetres(last.fix, last.at) < 15;
      if (hadGoodFix && !itinerary.isRevisit && !last.guidance.arrived)
        blame("never arrived", last);
    }
    if (isNear(before.destination, frame)) reached.add(before.destination.id);

    if (destination !== before.destination) {
      const left = before.itinerary.destinations.filter(
        (each) => !itinerary.destinations.includes(each),
      );
      const isDropped = (stop: Destination) => !reached.has(stop.id) && !isNear(stop, frame);
      if ([before.destination, ...left].some(isDropped)) blame("dropped stop", frame);
    }
    const isNewArrival =
      guidance.arrived && (!before.arrived || destination !== before.destination);
    if (isNewArrival && !isNear(destination, frame)) blame("false arrival", frame);
    const startsWarning = isWarning(advice) && !(last && isWarning(last.advice));
    if (startsWarning || eventBetween(before, guidance) === "astray") blame("false alarm", frame);
    if (last && takesBackStep(last, frame)) blame("step taken back", frame);
    last = frame;
  }
  return faults;
}
