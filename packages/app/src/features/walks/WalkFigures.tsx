import { formatDistanceFrom } from "@statue-hunt/core/geo/wording";
import type { RoutedWalk } from "@statue-hunt/core/walks/routedWalk";
import { requiredStopIds, type WalkStatus } from "@statue-hunt/core/walks/stops";
import { formatMinutes } from "@statue-hunt/core/walks/wording";
import { countOf } from "@statue-hunt/core/wording";
import type { ComponentProps } from "react";
import { statueById } from "@/catalogue/statues";
import { Figure } from "@/components/ui/Figure";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Grow, Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { usePosition } from "@/stores/position";

type Figures = ComponentProps<typeof Figure>[];

export const lengthOf = ({ lengthMetres }: RoutedWalk): string =>
  `${(lengthMetres / 1000).toFixed(1)} km`;

export function useFigures(walk: RoutedWalk): Figures {
  const first = walk.start ?? statueById.get(requiredStopIds(walk, statueById)[0] ?? "");
  const distance = usePosition(({ fix }) => fix && first && formatDistanceFrom(fix, first));
  const figures: Figures = [
    { icon: "location-outline", text: countOf(walk.stopIds.length, "stop") },
    { icon: "walk-outline", text: lengthOf(walk) },
    { icon: "time-outline", text: formatMinutes(walk.minutes) },
    walk.hasSteps
      ? { icon: "trending-up-outline", text: "Has steps" }
      : { icon: "remove", text: "No steps" },
  ];
  if (walk.theme?.hasIndoorStop) figures.push({ icon: "business-outline", text: "Indoor stop" });
  if (distance) figures.push({ icon: "navigate-outline", text: `${distance} to the start` });
  return figures;
}

export function WalkFigures({ figures }: { figures: Figures }) {
  return (
    <Row wrap gap="md">
      {figures.map((figure) => (
        <Figure key={figure.icon} {...figure} />
      ))}
    </Row>
  );
}

export function FoundMeter({ status: { found, required } }: { status: WalkStatus }) {
  return (
    <Row>
      <Grow>
        <ProgressBar share={found / required} label="Stops found" />
      </Grow>
      <Text variant="caption" color="textSecondary">{`${found}/${required}`}</Text>
    </Row>
  );
}
