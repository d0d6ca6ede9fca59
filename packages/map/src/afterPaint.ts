import { startTransition, useEffect, useState } from "react";

/** Runs once the next frame has been drawn. Returns the way to cancel. */
export function afterPaint(run: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const frame = requestAnimationFrame(() => (timer = setTimeout(run)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/**
 * Follows a value one drawn frame behind. React's `useDeferredValue` starts on the new value at
 * once, which holds up the very frame that it is meant to spare.
 */
export function useAfterPaint<Value>(value: Value, first = value): Value {
  const [behind, setBehind] = useState(first);
  useEffect(() => {
    if (behind !== value) return afterPaint(() => startTransition(() => setBehind(value)));
  }, [behind, value]);
  return behind;
}
