import type { Walk } from "@statue-hunt/core/catalogue/walk";
import type { Standing } from "@statue-hunt/core/walks/stops";
import { useLayoutEffect } from "react";
import { statueById } from "@/catalogue/statues";
import { PositionNotice } from "@/components/position/PositionNotice";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Grow, Row } from "@/components/ui/Row";
import { useStayAwake } from "@/hooks/useStayAwake";
import { aimGuidance } from "@/stores/guidance";
import { FoundMeter } from "../FoundMeter";
import { finish, leave } from "../walkActions";
import { HandierStop } from "./HandierStop";
import { InstructionBanner } from "./InstructionBanner";
import { LeftToWalk } from "./LeftToWalk";
import { NextStopCard } from "./NextStopCard";
import { useFollowing } from "./useFollowing";

interface ActiveWalkProps {
  walk: Walk;
  standing: Standing;
  /** Called when guidance has something that must not be missed. */
  onAlert(): void;
}

/** The top of the page for the walk under way. Each part redraws only for its own figures. */
export function ActiveWalk({ walk, standing, onAlert }: ActiveWalkProps) {
  useLayoutEffect(() => aimGuidance(walk), [walk, standing]);
  useFollowing(walk, standing, onAlert);
  useStayAwake();

  const stop = walk.stops.find(({ statueId }) => statueId === standing.nextStopId);
  const statue = stop && statueById.get(stop.statueId);
  if (!statue) return null;
  return (
    <>
      {standing.allFound && (
        <Notice
          tone="success"
          icon="checkmark-circle"
          text="Every stop is found. Finish now, or follow the route first."
        >
          <Button title="Finish" icon="flag" variant="primary" onPress={() => finish(walk)} />
        </Notice>
      )}
      <InstructionBanner
        stopId={statue.id}
        title={statue.title}
        addressHint={statue.addressHint}
        startsAt={stop === walk.stops[0] ? walk.startsAt : null}
      />
      <HandierStop walk={walk} standing={standing} />
      <NextStopCard walk={walk} standing={standing} stop={stop} statue={statue} />

      <PositionNotice />
      <LeftToWalk walk={walk} standing={standing} />
      <Row>
        <Grow>
          <FoundMeter standing={standing} />
        </Grow>
        <Button title="Stop walk" variant="ghost" onPress={leave} />
      </Row>
    </>
  );
}
