import { useAfterPaint } from "@statue-hunt/map/afterPaint";
import type { ReactNode } from "react";

/** Mounts costly content once the rest of the screen has been drawn, so that a tap answers at once. */
export function AfterPaint({ children }: { children: ReactNode }) {
  return useAfterPaint(true, false) ? children : null;
}
