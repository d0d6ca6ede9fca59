import type { WalkOutline } from "@statue-hunt/core/catalogue/walk";
import { requiredStopIds } from "@statue-hunt/core/walks/stops";
import { statueById } from "@/catalogue/statues";
import { DistanceTo } from "@/components/position/DistanceTo";

export function DistanceToStart({ walk }: { walk: WalkOutline }) {
  const first = statueById.get(requiredStopIds(walk, statueById)[0] ?? "");
  return first && <DistanceTo point={first} suffix="to the start" />;
}
