import type { Walk } from "@statue-hunt/core/catalogue/walk";
import { formatMinutes } from "@statue-hunt/core/walks/wording";
import { countOf } from "@statue-hunt/core/wording";
import { Figure } from "@/components/ui/Figure";
import { Row } from "@/components/ui/Row";

export function figuresOf({ stopIds, lengthKm, estMinutes }: Walk) {
  return {
    stops: countOf(stopIds.length, "stop"),
    length: `${lengthKm.toFixed(1)} km`,
    time: formatMinutes(estMinutes),
  };
}

export function WalkFigures({ walk }: { walk: Walk }) {
  const { stops, length, time } = figuresOf(walk);
  return (
    <Row wrap gap="md">
      <Figure icon="location-outline" text={stops} />
      <Figure icon="walk-outline" text={length} />
      <Figure icon="time-outline" text={time} />
      {walk.hasSteps && <Figure icon="trending-up-outline" text="Steps" />}
      {walk.hasIndoorStop && <Figure icon="business-outline" text="Indoor stop" />}
    </Row>
  );
}
