import { create } from "zustand";
import { shallow } from "zustand/shallow";
import { compass } from "@/services/compass";
import type { CompassAccess, Heading } from "@/services/compass/types";

/** No platform reliably says that it has no compass, so silence has to. */
const SILENT_FOR_MS = 1500;

interface CompassState {
  access: CompassAccess | null;
  heading: Heading | null;
  /** The first heading may still come. */
  starting: boolean;
}

export const useCompass = create<CompassState>(() => ({
  access: null,
  heading: null,
  starting: true,
}));

export async function askForCompass(): Promise<void> {
  useCompass.setState({ access: await compass.ask() });
}

/** Keeps whole degrees, so that a phone held still redraws nothing. */
export function setHeading(reading: Heading | null): void {
  const heading = reading && { ...reading, degrees: Math.round(reading.degrees) };
  if (!shallow(heading, useCompass.getState().heading))
    useCompass.setState({ heading, starting: false });
}

/** One screen may start listening before another has stopped. */
let listeners = 0;

/** Starts the wait for a first heading. When the last listener stops, the heading is forgotten. */
export function awaitHeading(): () => void {
  listeners++;
  const timer = setTimeout(() => useCompass.setState({ starting: false }), SILENT_FOR_MS);
  return () => {
    clearTimeout(timer);
    if (--listeners === 0) useCompass.setState({ heading: null, starting: true });
  };
}
