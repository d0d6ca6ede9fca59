import type { Walk } from "@statue-hunt/core/catalogue/walk";
import { formatMinutes } from "@statue-hunt/core/walks/wording";
import { countOf } from "@statue-hunt/core/wording";
import type { ComponentProps } from "react";
import { Figure } from "@/components/ui/Figure";
import { Row } from "@/components/ui/Row";
import { DistanceToStart } from "./DistanceToStart";

export const lengthOf = ({ lengthKm }: Walk): string => `${lengthKm.toFixed(1)} km`;

export function figuresOf(walk: Walk) {
  const figures: ComponentProps<typeof Figure>[] = [
    { icon: "location-outline", text: countOf(walk.stopIds.length, "stop") },
    { icon: "walk-outline", text: lengthOf(walk) },
    { icon: "time-outline", text: formatMinutes(walk.estMinutes) },
  ];
  if (walk.hasSteps) figures.push({ icon: "trending-up-outline", text: "Has steps" });
  if (walk.hasIndoorStop) figures.push({ icon: "business-outline", text: "Indoor stop" });
  return figures;
}

export function WalkFigures({ walk }: { walk: Walk }) {
  return (
    <Row wrap gap="md">
      {figuresOf(walk).map((figure) => (
        <Figure key={figure.icon} {...figure} />
      ))}
      <DistanceToStart walk={walk} />
    </Row>
  );
}
