import type { Fix, Point } from "@statue-hunt/core/geo/types";
import { eventBetween } from "@statue-hunt/core/guidance/advice";
import { bookmarkOf, isNewStep } from "@statue-hunt/core/guidance/aim";
import {
  type Guidance,
  leadFrom,
  stepByHand,
  takeFix,
  trustLatestFix,
} from "@statue-hunt/core/guidance/guidance";
import { patienceMs } from "@statue-hunt/core/guidance/signal";
import type { WalkProgress } from "@statue-hunt/core/records/schema";
import { progressChange } from "@statue-hunt/core/walks/outing";
import { activeProgress } from "@statue-hunt/core/walks/state";
import { useEffect, useEffectEvent, useLayoutEffect, useState } from "react";
import { createStore, useStore } from "zustand";
import { haptics } from "@/services/haptics";
import { useInFront } from "@/services/useInFront";
import { logbook } from "@/storage/logbook";
import { freshFix, usePosition } from "./position";
import { publishRecords, useRecords } from "./records";

/** Says where guidance should lead now, given how it stood before. */
type Aim = (earlier: Guidance | null, fix: Fix | null) => Guidance | null;

/** Saves behind the screen. A failure costs only the place to resume from, so it is not shown. */
function amendActiveWalk(change: (progress: WalkProgress) => WalkProgress): void {
  const walkId = activeProgress(useRecords.getState().walks)?.walkId;
  if (!walkId) return;
  async function write(id: string) {
    const progress = logbook.walks.get(id);
    if (progress?.state === "ACTIVE") await logbook.walks.put(change(progress));
  }
  logbook
    .transact(() => write(walkId), [logbook.walks.keyOf(walkId)])
    .then(publishRecords, () => {});
}

/** Counts the times that a detour has moved the walker, which a walk left open must catch up with. */
let detourMoves = 0;

function createGuide(purpose: "walk" | "detour") {
  const store = createStore<{ guidance: Guidance | null }>(() => ({ guidance: null }));
  let knownMoves = detourMoves;
  let patience: ReturnType<typeof setTimeout> | undefined;

  function save(before: Guidance | null, now: Guidance) {
    if (purpose === "walk") {
      const change = progressChange(before, now);
      if (change) amendActiveWalk(change);
    } else if ((now.fix || now.arrived) && isNewStep(before, now)) {
      knownMoves = ++detourMoves;
      amendActiveWalk((progress) => ({ ...progress, bookmark: bookmarkOf(now) }));
    }
  }

  function show(guidance: Guidance | null) {
    const before = store.getState().guidance;
    if (guidance === before) return;
    store.setState({ guidance });
    if (guidance) save(before, guidance);
    const event = before && guidance && eventBetween(before, guidance);
    if (event === "arrived") haptics.celebrate();
    if (event === "astray") haptics.pulse();
  }

  function update(change: (guidance: Guidance) => Guidance) {
    const { guidance } = store.getState();
    if (guidance) show(change(guidance));
  }

  function takeLatestFix() {
    update((guidance) => takeFix(guidance, freshFix()));
    const { guidance } = store.getState();
    const wait = guidance && patienceMs(guidance.signal);
    clearTimeout(patience);
    if (wait) patience = setTimeout(() => update(trustLatestFix), wait);
  }

  return {
    store,
    aim(aim: Aim) {
      const earlier = knownMoves === detourMoves ? store.getState().guidance : null;
      knownMoves = detourMoves;
      show(aim(earlier, freshFix()));
    },
    /** Returns the way to stop. */
    followPosition() {
      takeLatestFix();
      const unsubscribe = usePosition.subscribe(takeLatestFix);
      return () => {
        unsubscribe();
        clearTimeout(patience);
      };
    },
    step: (by: 1 | -1) => update((guidance) => stepByHand(guidance, by)),
    startFrom: (place: Point) => update((guidance) => leadFrom(guidance, place)),
  };
}

/**
 * Guides while the calling screen is in front, and buzzes on arriving or going astray. `aim` runs
 * again whenever `key` changes. The place reached is kept with the active walk, by a detour too.
 */
export function useGuidance(purpose: "walk" | "detour", key: string, aim: Aim) {
  const [guide] = useState(() => createGuide(purpose));
  const inFront = useInFront();
  const takeAim = useEffectEvent(() => guide.aim(aim));
  useLayoutEffect(() => {
    if (inFront) takeAim();
  }, [inFront, key]);
  useEffect(() => (inFront ? guide.followPosition() : undefined), [guide, inFront]);
  const guidance = useStore(guide.store, (state) => state.guidance);
  return { guidance, step: guide.step, startFrom: guide.startFrom };
}
