import { normaliseAngle } from "@statue-hunt/core/geo/sphere";
import { headingFromOrientation } from "@statue-hunt/core/radar/attitude";
import { useEffect } from "react";
import type { Compass, CompassWatchProps, Heading } from "./types";

const GOOD_WITHIN_DEGREES = 35;

interface OrientationEvent extends DeviceOrientationEvent {
  webkitCompassHeading?: number;
  /** Degrees either way, or -1 when uncalibrated. */
  webkitCompassAccuracy?: number;
}

declare const window: Window & {
  DeviceOrientationEvent?: { requestPermission?(): Promise<PermissionState> };
};

function toHeading(event: OrientationEvent): Heading | null {
  const { alpha, beta, gamma, webkitCompassHeading, webkitCompassAccuracy = 0 } = event;
  const screenAngle = screen.orientation.angle;
  // Safari's alpha starts from wherever the phone happened to point.
  if (webkitCompassHeading !== undefined)
    return {
      degrees: normaliseAngle(webkitCompassHeading + screenAngle),
      lowAccuracy: webkitCompassAccuracy < 0 || webkitCompassAccuracy > GOOD_WITHIN_DEGREES,
      holdsUpright: true,
    };
  const fromNorth = event.absolute || event.type === "deviceorientationabsolute";
  if (!fromNorth || alpha === null) return null;
  const degrees = headingFromOrientation(
    { alpha, beta: beta ?? 0, gamma: gamma ?? 0 },
    screenAngle,
  );
  return { degrees, lowAccuracy: false, holdsUpright: true };
}

function Watch({ onHeading }: CompassWatchProps) {
  useEffect(() => {
    const lifetime = new AbortController();
    const report = (event: OrientationEvent) => {
      const heading = toHeading(event);
      if (heading) onHeading(heading);
    };
    window.addEventListener("deviceorientationabsolute", report, { signal: lifetime.signal });
    window.addEventListener("deviceorientation", report, { signal: lifetime.signal });
    return () => lifetime.abort();
  }, [onHeading]);
  return null;
}

export const compass: Compass = {
  async ask() {
    const request = window.DeviceOrientationEvent?.requestPermission?.();
    const state = request ? await request.catch(() => "prompt" as const) : "granted";
    return state === "prompt" ? "unasked" : state;
  },
  Watch,
};
