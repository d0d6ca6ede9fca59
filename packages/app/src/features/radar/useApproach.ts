import type { Statue } from "@statue-hunt/core/catalogue/types";
import { isPrecise } from "@statue-hunt/core/geo/fix";
import { distanceMetres } from "@statue-hunt/core/geo/sphere";
import type { Point } from "@statue-hunt/core/geo/types";
import { hasArrived, isInLookingRange } from "@statue-hunt/core/radar/nearness";
import { useState } from "react";
import { usePosition } from "@/stores/position";

interface Approach {
  /** Null without a fix good enough to hunt by. */
  metres: number | null;
  /** It outlasts a rough fix, so that one bad reading is not a second arrival. */
  arrived: boolean;
}

export function useApproach(target: Point): Approach {
  const located = usePosition(({ fix }) => fix !== null);
  const metres = usePosition(({ access, fix }) =>
    access === "granted" && fix && isPrecise(fix) ? distanceMetres(fix, target) : null,
  );
  const [hadArrived, setHadArrived] = useState(false);
  const arrived = metres === null ? located && hadArrived : hasArrived(metres, hadArrived);
  if (arrived !== hadArrived) setHadArrived(arrived);
  return { metres, arrived };
}

/** Any fix will do, and losing it changes nothing: the clues matter most where GPS is poor. */
export function useLookingRange(statue: Statue): boolean {
  const [wasInRange, setWasInRange] = useState(false);
  const inRange = usePosition(({ fix }) =>
    fix
      ? isInLookingRange(distanceMetres(fix, statue), statue.accuracyMetres, wasInRange)
      : wasInRange,
  );
  if (inRange !== wasInRange) setWasInRange(inRange);
  return inRange;
}
