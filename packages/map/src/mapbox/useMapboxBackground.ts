import { useEffect, useState } from "react";
import type { Background } from "../types";
import { prepareMapbox } from "./setup";

/** Android reports no loading error, so silence for this long counts as one. */
const STYLE_TIMEOUT_MS = 5000;
/** Each try lasts twice as long as the last: a slow link gets through, and a dead one costs little. */
const FIRST_TRY_MS = 15_000;
const LONGEST_TRY_MS = 240_000;

/** Whether Mapbox has streets to show (null at first), and when to try again with a new map. */
export function useMapboxBackground(token: string) {
  const [isPrepared, setPrepared] = useState(false);
  const [background, setBackground] = useState<Background | null>(null);
  const [attempt, setAttempt] = useState(0);
  const hasStreets = background === "streets";

  useEffect(() => {
    if (hasStreets) return;
    prepareMapbox(token).then(
      () => setPrepared(true),
      () => setBackground("grid"),
    );
    const late = setTimeout(() => setBackground("grid"), STYLE_TIMEOUT_MS);
    let retry: ReturnType<typeof setTimeout>;
    function retryAfter(milliseconds: number) {
      retry = setTimeout(() => {
        setAttempt((made) => made + 1);
        retryAfter(Math.min(2 * milliseconds, LONGEST_TRY_MS));
      }, milliseconds);
    }
    retryAfter(FIRST_TRY_MS);
    return () => [late, retry].forEach(clearTimeout);
  }, [token, hasStreets]);

  // A style that comes in time is trusted to bring tiles. After a failure, they must be seen first.
  const onStyle = () => setBackground((known) => known ?? "streets");
  return { isPrepared, background, attempt, onStyle, onBackground: setBackground };
}
