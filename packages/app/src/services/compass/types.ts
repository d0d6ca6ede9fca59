import type { ComponentType } from "react";

export type CompassAccess = "unasked" | "denied" | "granted";

export interface Heading {
  /** The way the user faces, clockwise from north. */
  degrees: number;
  lowAccuracy: boolean;
  /** False where the reading is right only while the phone lies flat. */
  holdsUpright: boolean;
}

export interface CompassWatchProps {
  /** Null when the last one no longer holds. */
  onHeading(heading: Heading | null): void;
}

export interface Compass {
  /** Safari prompts when this is called from a tap, and otherwise answers "unasked". */
  ask(): Promise<CompassAccess>;
  /** Reports headings while it is mounted. A device without a compass stays silent. */
  Watch: ComponentType<CompassWatchProps>;
}
