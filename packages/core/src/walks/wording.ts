import { formatDistance } from "../geo/wording";
import type { RoutedWalk } from "./routedWalk";

/** "45 min", "1 h", "1 h 20 min". */
export function formatMinutes(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  if (hours === 0) return `${rest} min`;
  return rest === 0 ? `${hours} h` : `${hours} h ${rest} min`;
}

/** To the nearest 10 m: as much as a walker can use, and steady enough to read. */
export const formatWalkingDistance = (metres: number): string =>
  formatDistance(Math.max(10, Math.round(metres / 10) * 10));

/** The editor's summary, or for a made walk where it starts and ends. */
export function describeWalk({ theme, start, back }: RoutedWalk): string {
  if (theme) return theme.summary;
  const from = start ? (start.name ?? "where you made it") : "its first stop";
  return `${back ? "A loop" : "One way"} from ${from}.`;
}

export const OTHER_END = "Walk it from the other end";

/** Names an order of a walk's stops that is not its own. */
export function describeOrder(
  stopIds: readonly string[],
  order: readonly { id: string }[],
): string {
  const numbers = order.map(({ id }) => stopIds.indexOf(id) + 1).filter((number) => number > 0);
  const runsBackwards = numbers.every((number, index) => number < (numbers[index - 1] ?? Infinity));
  return numbers.length > 1 && runsBackwards ? OTHER_END : `Join it at stop ${numbers[0]}`;
}
