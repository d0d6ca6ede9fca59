import { useCallback, useEffect, useState } from "react";
import { prepareMapbox } from "./setup";

/** Android reports no loading error, so silence for this long counts as one. */
const STYLE_TIMEOUT_MS = 5000;
/** Each try lasts twice as long as the last: a slow link gets through, and a dead one costs little. */
const FIRST_TRY_MS = 15_000;

/** Tracks the loading of Mapbox's style, without which it draws nothing, not even pins. */
export function useMapboxStyle(token: string) {
  const [isPrepared, setPrepared] = useState(false);
  const [state, setState] = useState<"loading" | "late" | "loaded">("loading");
  const [attempt, setAttempt] = useState(0);
  const isLoaded = state === "loaded";

  useEffect(() => {
    if (isLoaded) return;
    prepareMapbox(token).then(
      () => setPrepared(true),
      () => setState("late"),
    );
    const timers = [
      setTimeout(() => setState("late"), STYLE_TIMEOUT_MS),
      setTimeout(() => setAttempt(attempt + 1), FIRST_TRY_MS * 2 ** attempt),
    ];
    return () => timers.forEach(clearTimeout);
  }, [token, isLoaded, attempt]);

  const onLoaded = useCallback(() => setState("loaded"), []);
  return { isPrepared, state, attempt, onLoaded };
}
