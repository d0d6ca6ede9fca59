import type { Walk } from "@statue-hunt/core/catalogue/walk";
import type { Standing } from "@statue-hunt/core/walks/stops";
import { useEffect, useLayoutEffect } from "react";
import { statueById } from "@/catalogue/statues";
import { PositionNotice } from "@/components/position/PositionNotice";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useInFront } from "@/hooks/useInFront";
import { useStayAwake } from "@/hooks/useStayAwake";
import { aimGuidance, guideByPosition } from "@/stores/guidance";
import { FoundMeter } from "../FoundMeter";
import { finish } from "../walkActions";
import { HandierStop } from "./HandierStop";
import { InstructionBanner } from "./InstructionBanner";
import { LeftToWalk } from "./LeftToWalk";
import { NextStopCard } from "./NextStopCard";
import { useGuidanceAlerts } from "./useGuidanceAlerts";

interface ActiveWalkProps {
  walk: Walk;
  standing: Standing;
  /** Called when guidance has something that must not be missed. */
  onAlert(): void;
}

/** The top of the page for the walk under way. Each part redraws only for its own figures. */
export function ActiveWalk({ walk, standing, onAlert }: ActiveWalkProps) {
  const inFront = useInFront();
  useLayoutEffect(() => aimGuidance(walk), [walk, standing]);
  useEffect(() => (inFront ? guideByPosition() : undefined), [inFront]);
  useGuidanceAlerts(onAlert);
  useStayAwake();

  const stop = walk.stops.find(({ statueId }) => statueId === standing.nextStopId);
  const statue = stop && statueById.get(stop.statueId);
  if (!statue) return null;
  return (
    <>
      {standing.allFound && (
        <Notice
          tone="good"
          icon="checkmark-circle"
          text="Every stop is found. Finish now, or follow the route first."
        >
          <Button title="Finish" icon="flag" look="main" onPress={() => finish(walk)} />
        </Notice>
      )}
      <InstructionBanner
        title={statue.title}
        startsAt={stop === walk.stops[0] ? walk.startsAt : null}
      />
      <HandierStop walk={walk} standing={standing} />
      <NextStopCard walk={walk} standing={standing} stop={stop} statue={statue} />
      <LeftToWalk walk={walk} standing={standing} />
      <FoundMeter standing={standing} />
      <PositionNotice />
    </>
  );
}
