import { useEffect } from "react";
import { haptics } from "@/services/haptics";
import { useGuidance } from "@/stores/guidance";

/** Buzzes on arriving or going astray, for a walker who is looking at the street. */
export function useGuidanceAlerts(onAlert: () => void): void {
  useEffect(
    () =>
      useGuidance.subscribe(({ guidance }, earlier) => {
        const [now, was] = [guidance?.following, earlier.guidance?.following];
        if (!now || !was) return;
        const arrived = now.arrived && !was.arrived;
        const astray =
          !now.arrived && ((was.onRoute && !now.onRoute) || (now.wrongWay && !was.wrongWay));
        if (arrived) haptics.celebrate();
        if (astray) haptics.pulse();
        if (arrived || astray) onAlert();
      }),
    [onAlert],
  );
}
