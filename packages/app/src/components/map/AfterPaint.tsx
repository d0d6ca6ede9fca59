import { type ReactNode, useDeferredValue } from "react";

/** Mounts a map after the rest of its screen, so that the screen opens without waiting for it. */
export function AfterPaint({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
