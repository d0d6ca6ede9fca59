import type { Walk } from "@statue-hunt/core/catalogue/walk";
import { plotCourse } from "@statue-hunt/core/guidance/course";
import {
  beginGuidance,
  type Guidance,
  stepByHand,
  takeFix,
} from "@statue-hunt/core/guidance/guidance";
import { likelyPlace } from "@statue-hunt/core/guidance/itinerary";
import { trackOf } from "@statue-hunt/core/guidance/track";
import { standingOf } from "@statue-hunt/core/walks/stops";
import { create } from "zustand";
import { statueById } from "@/catalogue/statues";
import { freshFix, usePosition } from "./position";
import { useRecords } from "./records";

interface GuidanceState {
  /** Tells one start of a walk from another. */
  outing: string | null;
  guidance: Guidance | null;
}

/** Outlives the walk's screen, so that a look at another tab does not lose the walker's place. */
export const useGuidance = create<GuidanceState>(() => ({ outing: null, guidance: null }));

function update(change: (guidance: Guidance) => Guidance) {
  const { guidance } = useGuidance.getState();
  const changed = guidance && change(guidance);
  if (changed !== guidance) useGuidance.setState({ guidance: changed });
}

const takeLatestFix = () => update((guidance) => takeFix(guidance, freshFix()));

/** Points guidance at the active walk's next stop, unless it leads there already. */
export function aimGuidance(walk: Walk): void {
  const { walks, finds } = useRecords.getState();
  const progress = walks[walk.id];
  const standing = standingOf(walk, progress, finds, statueById);
  const statue = statueById.get(standing.nextStopId ?? "");
  if (!progress || !statue) return;

  const outing = `${walk.id} ${progress.startedAt}`;
  const known = useGuidance.getState();
  const earlier = (known.outing === outing && known.guidance) || undefined;
  if (earlier?.course.statue.id === statue.id) return;
  const course = plotCourse(walk, trackOf(walk), statue);
  const begun = beginGuidance(
    course,
    likelyPlace(walk, standing, progress, finds, earlier),
    earlier,
  );
  useGuidance.setState({ outing, guidance: takeFix(begun, freshFix()) });
}

/** Feeds positions to guidance. Returns the way to stop. */
export function guideByPosition(): () => void {
  takeLatestFix();
  return usePosition.subscribe(takeLatestFix);
}

export const stepGuidance = (by: 1 | -1): void => update((guidance) => stepByHand(guidance, by));
