import type { Statue } from "@statue-hunt/core/catalogue/types";
import type { Walk } from "@statue-hunt/core/catalogue/walk";
import { type Advice, advise } from "@statue-hunt/core/guidance/advice";
import { plotCourse } from "@statue-hunt/core/guidance/course";
import { beginGuidance, type Guidance, takeFix } from "@statue-hunt/core/guidance/guidance";
import { onwardStopId } from "@statue-hunt/core/guidance/itinerary";
import { trackOf } from "@statue-hunt/core/guidance/track";
import statueData from "../../data/statues.json";
import walkData from "../../data/walks.json";
import type { Moment, Reception, Walker } from "./walker";

export const walks = walkData as Walk[];
const statueById = new Map((statueData as Statue[]).map((statue) => [statue.id, statue]));

export const RECEPTIONS = {
  scattered: { noiseMetres: 10, drift: 0, dropouts: 0.005, accuracyMetres: 15 },
  drifting: { noiseMetres: 10, drift: 0.9, dropouts: 0.005, accuracyMetres: 15 },
  overconfident: { noiseMetres: 10, drift: 0, dropouts: 0.005, accuracyMetres: 5 },
} satisfies Record<string, Reception>;

function stopOf(walk: Walk, index: number) {
  const stop = walk.stops[index];
  const statue = statueById.get(stop?.statueId ?? "");
  if (!stop || !statue) throw new Error(`${walk.id} has no stop ${index + 1}`);
  return { atMetres: stop.atMetres, statue };
}

export const guideTo = (walk: Walk, index: number, earlier?: Guidance): Guidance =>
  beginGuidance(
    plotCourse(walk, trackOf(walk), stopOf(walk, index).statue),
    earlier?.atMetres ?? 0,
    earlier,
  );

interface Frame extends Moment {
  stopIndex: number;
  guidance: Guidance;
  advice: Advice;
}

/** Walks to the given stops in turn, and reports what guidance said at each fix. */
export function* replay(
  walk: Walk,
  walker: Walker,
  stopIndexes = walk.stops.map((_, index) => index),
  fromMetres = 0,
): Generator<Frame> {
  let guidance: Guidance | undefined;
  for (const stopIndex of stopIndexes) {
    const { atMetres, statue } = stopOf(walk, stopIndex);
    guidance = guideTo(walk, stopIndex, guidance);
    for (const moment of [
      ...walker.along(fromMetres, atMetres),
      ...walker.search(atMetres, statue),
    ]) {
      guidance = takeFix(guidance, moment.fix);
      if (moment.fix) yield { ...moment, stopIndex, guidance, advice: advise(guidance) };
    }
    fromMetres = atMetres;
  }
}

/** A second visit, on which guidance has to move on by itself. */
export function* replayAllFound(walk: Walk, moments: Iterable<Moment>): Generator<Frame> {
  const { stopIds: waitingIds } = walk;
  const counts = { found: waitingIds.length, required: waitingIds.length, allFound: true };
  let stopIndex = 0;
  let guidance = guideTo(walk, stopIndex);
  for (const moment of moments) {
    guidance = takeFix(guidance, moment.fix);
    const nextStopId = guidance.course.statue.id;
    const onwardId = onwardStopId(walk, { ...counts, waitingIds, nextStopId }, guidance);
    if (onwardId) {
      stopIndex = waitingIds.indexOf(onwardId);
      guidance = takeFix(guideTo(walk, stopIndex, guidance), moment.fix);
    }
    if (moment.fix) yield { ...moment, stopIndex, guidance, advice: advise(guidance) };
  }
}

/** Everything that guidance got wrong for a walker who kept to the route. */
export function faultsIn(frames: Iterable<Frame>): string[] {
  const faults: string[] = [];
  let last: Frame | undefined;
  const blame = ({ stopIndex, atMetres }: Frame, fault: string) =>
    faults.push(`${fault} at ${Math.round(atMetres)} m, heading for stop ${stopIndex + 1}`);
  const checkArrived = () => last && last.advice.kind !== "arrived" && blame(last, "never arrived");

  for (const frame of frames) {
    const { advice, guidance, atMetres } = frame;
    const { course, directions } = guidance;
    if (advice.kind === "off-route" || advice.kind === "wrong-way") blame(frame, advice.kind);
    if (advice.kind === "arrived" && Math.abs(course.goalMetres - atMetres) > 150)
      blame(frame, "arrived early");
    if (last?.stopIndex !== frame.stopIndex) checkArrived();
    else if (advice.kind !== "arrived") {
      const before = last.guidance.directions;
      if (last.advice.kind === "arrived") blame(frame, "took back the arrival");
      else if (
        advice.kind === "step" &&
        (directions.steps !== before.steps || directions.index < before.index)
      )
        blame(frame, "went back a step");
    }
    last = frame;
  }
  checkArrived();
  return faults;
}
