import { formatDistance } from "../geo/wording";

/** "45 min", "1 h", "1 h 20 min". */
export function formatMinutes(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  if (hours === 0) return `${rest} min`;
  return rest === 0 ? `${hours} h` : `${hours} h ${rest} min`;
}

/** To the nearest 10 m: as much as a walker can use, and steady enough to read. */
export const formatWalkingDistance = (metres: number): string =>
  formatDistance(Math.max(10, Math.round(metres / 10) * 10));
