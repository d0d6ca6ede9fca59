import { normaliseAngle } from "./sphere";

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
  return `${km < 100 ? km.toFixed(1) : Math.round(km)} km`;
}

export const compassPoint = (bearing: number): string =>
  COMPASS_POINTS[Math.round(normaliseAngle(bearing) / 45)] ?? "north";
