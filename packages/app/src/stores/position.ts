import { FIX_LIFETIME_MS, isFresh } from "@statue-hunt/core/geo/fix";
import type { Fix } from "@statue-hunt/core/geo/types";
import type { FixSource } from "@statue-hunt/map/types";
import { useEffect } from "react";
import { create } from "zustand";
import { useInFront } from "@/services/useInFront";
import { position } from "@/services/position";
import type { PositionAccess } from "@/services/position/types";

interface PositionState {
  /** Null until the system has been checked. */
  access: PositionAccess | null;
  /** Never stale, but possibly imprecise. */
  fix: Fix | null;
}

export const usePosition = create<PositionState>(() => ({ access: null, fix: null }));

export const fixSource: FixSource = {
  get: () => usePosition.getState().fix,
  subscribe: usePosition.subscribe,
};

/** Checks the clock too, since timers stand still while a phone sleeps. */
export function freshFix(): Fix | null {
  const { fix } = usePosition.getState();
  return fix && isFresh(fix, Date.now()) ? fix : null;
}

export const givesFixes = (access: PositionAccess): boolean =>
  access === "granted" || access === "coarse";

let watchingScreens = 0;
let stopWatch: (() => void) | undefined;
let renewal: ReturnType<typeof setTimeout> | undefined;
let expiry: ReturnType<typeof setTimeout> | undefined;

function onAccess(access: PositionAccess) {
  usePosition.setState({ access, fix: givesFixes(access) ? freshFix() : null });
}

function onFix(fix: Fix) {
  usePosition.setState({ fix });
  clearTimeout(renewal);
  clearTimeout(expiry);
  // Silence means either standing still or no signal. A new watch tells them apart,
  // because it always opens with the current position if there is one.
  renewal = setTimeout(resetWatch, FIX_LIFETIME_MS / 2);
  expiry = setTimeout(() => usePosition.setState({ fix: null }), FIX_LIFETIME_MS);
}

/** Ends the watch, and opens a new one if a screen wants it. */
function resetWatch() {
  clearTimeout(renewal);
  stopWatch?.();
  stopWatch = watchingScreens > 0 ? position.watch({ onAccess, onFix }) : undefined;
  if (!freshFix()) usePosition.setState({ fix: null });
}

/** Keeps the store current while the calling screen is in front. It never prompts. */
export function useWatchPosition(): void {
  const inFront = useInFront();
  useEffect(() => {
    if (!inFront) return;
    if (++watchingScreens === 1) resetWatch();
    return () => {
      if (--watchingScreens === 0) resetWatch();
    };
  }, [inFront]);
}

let asking: Promise<PositionAccess> | undefined;

/** Callers share one prompt: iOS would answer only the last of them. */
export async function askForPosition(): Promise<PositionAccess> {
  asking ??= position.ask().finally(() => (asking = undefined));
  const access = await asking;
  onAccess(access);
  resetWatch();
  return access;
}
