import { isInPlace } from "@statue-hunt/core/catalogue/statue";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import type { LonLat } from "@statue-hunt/core/geo/types";
import { nearLine } from "@statue-hunt/core/guidance/drawing";
import type { Pin } from "@statue-hunt/map/types";
import { statueById, statues } from "@/catalogue/statues";
import { toPin } from "@/components/map/toPin";
import { useRecords } from "@/stores/records";

/** The statues still to be found that a line passes near, other than its stops. */
export function useStatuesNear(line: LonLat[], stopIds: readonly string[]): Statue[] {
  const finds = useRecords((records) => records.finds);
  const missed = useRecords((records) => records.missed);
  const isWanted = ({ id, access }: Statue) =>
    !finds[id] && !missed[id] && access !== "private" && !stopIds.includes(id);
  return nearLine(line, statues).filter((statue) => isInPlace(statue) && isWanted(statue));
}

/** A route's stops, numbered when there are several, and quiet pins for the statues near it. */
export function usePins(stopIds: readonly string[], nearby: readonly Statue[]): Pin[] {
  const finds = useRecords((records) => records.finds);
  const stops = stopIds.flatMap((id, index) => {
    const statue = statueById.get(id);
    if (!statue) return [];
    const pin = toPin(statue, id in finds);
    if (stopIds.length === 1) return pin;
    return { ...pin, stopNumber: index + 1, label: `Stop ${index + 1}: ${pin.label}` };
  });
  return [...stops, ...nearby.map((statue) => ({ ...toPin(statue, false), quiet: true }))];
}
