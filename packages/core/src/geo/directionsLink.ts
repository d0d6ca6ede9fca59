import type { Point } from "./types";

/** Latitude first, with decimal points in every locale and never an exponent. */
export const coordinatesOf = ({ lat, lon }: Point): string =>
  [lat, lon].map((degrees) => Number(degrees.toFixed(6))).join(",");

/** Holds the destination alone: a maps app would search for a title, and finds the user itself. */
export const walkingDirectionsLink = (to: Point, platform: string): string =>
  platform === "ios"
    ? `https://maps.apple.com/?daddr=${coordinatesOf(to)}&dirflg=w`
    : `https://www.google.com/maps/dir/?api=1&destination=${coordinatesOf(to)}&travelmode=walking`;
