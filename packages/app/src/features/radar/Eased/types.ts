import type { ReactNode } from "react";

export const EASE_MS = 200;

/** A layer that fills its parent, and glides to each new value unless motion is reduced. */
export interface EasedProps {
  /** Degrees clockwise, or points to the right. */
  motion: "turn" | "slide";
  to: number;
  children: ReactNode;
}
