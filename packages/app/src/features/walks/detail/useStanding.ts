import type { WalkOutline } from "@statue-hunt/core/catalogue/walk";
import { type Standing, standingOf } from "@statue-hunt/core/walks/stops";
import { useMemo } from "react";
import { statueById } from "@/catalogue/statues";
import { useRecords } from "@/stores/records";

export function useStanding(walk: WalkOutline): Standing {
  const progress = useRecords(({ walks }) => walks[walk.id]);
  const finds = useRecords((records) => records.finds);
  return useMemo(() => standingOf(walk, progress, finds, statueById), [walk, progress, finds]);
}
