import { isPrecise } from "./fix";
import { distanceMetres, normaliseAngle } from "./sphere";
import type { Fix, Point } from "./types";

const COMPASS_POINTS = [
  "north",
  "north-east",
  "east",
  "south-east",
  "south",
  "south-west",
  "west",
  "north-west",
];

/** "85 m", "1.2 km", "340 km". */
export function formatDistance(metres: number): string {
  if (Math.round(metres) < 1000) return `${Math.round(metres)} m`;
  const km = Math.round(metres / 100) / 10;
  return `${km < 100 ? km.toFixed(1) : Math.round(metres / 1000)} km`;
}

/** "85 m", or "About 85 m" from a rough fix. */
export const formatDistanceFrom = (fix: Fix, to: Point): string =>
  `${isPrecise(fix) ? "" : "About "}${formatDistance(distanceMetres(fix, to))}`;

export const compassPoint = (bearing: number): string =>
  COMPASS_POINTS[Math.round(normaliseAngle(bearing) / 45)] ?? "north";
