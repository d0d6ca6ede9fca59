import type { Statue } from "@statue-hunt/core/catalogue/types";
import type { Walk, WalkStop } from "@statue-hunt/core/catalogue/walk";
import { hasArrived, metresAlongToStop } from "@statue-hunt/core/guidance/guidance";
import { type Standing, stopAfterNext } from "@statue-hunt/core/walks/stops";
import { formatWalkingDistance } from "@statue-hunt/core/walks/wording";
import { HuntButtons } from "@/components/statue/HuntButtons";
import { StatuePicture } from "@/components/statue/StatuePicture";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text, Heading } from "@/components/ui/Text";
import { Grow, Row } from "@/components/ui/Row";
import { useGuidance } from "@/stores/guidance";
import { size } from "@/theme/tokens";
import { SpotHint } from "../SpotHint";
import { headFor } from "../walkActions";

interface NextStopCardProps {
  walk: Walk;
  standing: Standing;
  stop: WalkStop;
  statue: Statue;
}

function StopLine({ walk, stop }: Pick<NextStopCardProps, "walk" | "stop">) {
  const distance = useGuidance(({ guidance }) => {
    const metres = guidance && metresAlongToStop(guidance);
    if (!guidance || metres === null) return "";
    return ` · ${formatWalkingDistance(metres)} ${guidance.atMetres > stop.atMetres ? "back" : "ahead"}`;
  });
  return (
    <Text color="textSecondary">{`Stop ${walk.stops.indexOf(stop) + 1} of ${walk.stops.length}${distance}`}</Text>
  );
}

/** Names the stop ahead. On arrival it takes over from the directions, with the hint and the story. */
export function NextStopCard({ walk, standing, stop, statue }: NextStopCardProps) {
  const arrived = useGuidance(({ guidance }) => !!guidance && hasArrived(guidance));
  const afterId = stopAfterNext(standing);
  const { allFound } = standing;
  return (
    <Card highlighted>
      <Row>
        <StatuePicture statue={statue} size={size.floating} />
        <Grow>
          <Heading>{statue.title}</Heading>
          <StopLine walk={walk} stop={stop} />
        </Grow>
        {afterId && (
          <Button
            title={allFound ? "Move on" : "Skip"}
            label={allFound ? "Move on" : "Skip for now"}
            variant="ghost"
            onPress={() => headFor(walk, afterId)}
          />
        )}
      </Row>

      <HuntButtons statueId={statue.id} found={allFound} quiet={!arrived || allFound} />
      {arrived && <SpotHint stop={stop} statue={statue} />}
      {arrived && <Text>{stop.story}</Text>}
    </Card>
  );
}
