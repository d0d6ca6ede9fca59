import type { Fix } from "@statue-hunt/core/geo/types";
import { useEffect, useState } from "react";
import { askForPosition, freshFix, givesFixes, usePosition } from "@/stores/position";

type Action = (fix: Fix) => void;

/** Runs an action on the user's position: at once if it is known, else after asking and waiting. */
export function useWithFix() {
  const [pending, setPending] = useState<{ action: Action } | null>(null);

  useEffect(() => {
    if (!pending) return;
    const stop = usePosition.subscribe(({ fix }) => {
      if (!fix) return;
      stop();
      setPending(null);
      pending.action(fix);
    });
    return stop;
  }, [pending]);

  async function withFix(action: Action, withoutLocation?: () => void) {
    const access = freshFix() ? "granted" : await askForPosition();
    const fix = freshFix();
    if (fix) action(fix);
    else if (withoutLocation && !givesFixes(access)) withoutLocation();
    else setPending({ action });
  }

  return { withFix, waiting: pending !== null, stopWaiting: () => setPending(null) };
}
