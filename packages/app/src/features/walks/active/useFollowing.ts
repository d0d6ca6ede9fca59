import type { Walk } from "@statue-hunt/core/catalogue/walk";
import { eventBetween } from "@statue-hunt/core/guidance/events";
import { onwardStopId } from "@statue-hunt/core/guidance/itinerary";
import type { Standing } from "@statue-hunt/core/walks/stops";
import { useEffect } from "react";
import { useInFront } from "@/services/useInFront";
import { haptics } from "@/services/haptics";
import { guideByPosition, useGuidance } from "@/stores/guidance";
import { headFor } from "../walkActions";

/**
 * Follows the walker while the screen is in front. It buzzes on arriving or going astray, for
 * someone who is looking at the street, and moves on by itself from a stop with nothing to find.
 */
export function useFollowing(walk: Walk, standing: Standing, onAlert: () => void): void {
  const inFront = useInFront();

  useEffect(() => {
    if (!inFront) return;
    return useGuidance.subscribe((now, before) => {
      const onwardId = now.guidance && onwardStopId(walk, standing, now.guidance);
      if (onwardId) return void headFor(walk, onwardId);
      const event = before.guidance && now.guidance && eventBetween(before.guidance, now.guidance);
      if (!event) return;
      if (event === "arrived") haptics.celebrate();
      else haptics.pulse();
      onAlert();
    });
  }, [inFront, walk, standing, onAlert]);

  useEffect(() => (inFront ? guideByPosition() : undefined), [inFront]);
}
