import type { Walk } from "@statue-hunt/core/catalogue/walk";
import type { FindsByStatue, WalkProgress } from "@statue-hunt/core/records/schema";
import { standingOf } from "@statue-hunt/core/walks/stops";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { statueById } from "@/catalogue/statues";
import { openWalk } from "@/services/navigation";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { Pill } from "@/components/ui/Pill";
import { Grow, Row } from "@/components/ui/Row";
import { Pressable } from "@/components/ui/Pressable";
import { spacing } from "@/theme/tokens";
import { useDistanceToStart } from "../DistanceToStart";
import { FoundMeter } from "../FoundMeter";
import { figuresOf, WalkFigures } from "../WalkFigures";
import { RouteShape } from "./RouteShape";

const STATE_PILLS = {
  NOT_STARTED: null,
  ACTIVE: { text: "Active", icon: "walk" },
  COMPLETED: { text: "Completed", icon: "checkmark-circle" },
} as const;

interface CardButtonProps {
  walk: Walk;
  /** The words on either side of the distance to the start. */
  before: (string | undefined)[];
  after: string;
  children: ReactNode;
}

/** Says all that the card shows. A new position changes its label and redraws nothing inside. */
function CardButton({ walk, before, after, children }: CardButtonProps) {
  const distance = useDistanceToStart(walk);
  return (
    <Pressable
      label={[...before, distance, after].filter(Boolean).join(", ")}
      onPress={() => openWalk(walk.id)}
    >
      {children}
    </Pressable>
  );
}

interface WalkCardProps {
  walk: Walk;
  progress: WalkProgress | undefined;
  finds: FindsByStatue;
}

export const WalkCard = memo(function WalkCard({ walk, progress, finds }: WalkCardProps) {
  const state = progress?.state ?? "NOT_STARTED";
  const standing = standingOf(walk, progress, finds, statueById);
  const pill = STATE_PILLS[state];
  const figures = figuresOf(walk).map(({ text }) => text);
  return (
    <CardButton
      walk={walk}
      before={[walk.title, walk.region, pill?.text, walk.summary, ...figures]}
      after={`${standing.found}/${standing.required} found`}
    >
      <Card highlighted={state === "ACTIVE"}>
        <Row gap="md" style={styles.top}>
          <RouteShape walk={walk} />
          <Grow style={styles.words}>
            <Text variant="heading">{walk.title}</Text>
            <Row wrap>
              <Pill text={walk.region} />
              {pill && <Pill {...pill} tone="success" />}
            </Row>
            <Text variant="caption" color="textSecondary">
              {walk.summary}
            </Text>
          </Grow>
        </Row>
        <WalkFigures walk={walk} />

        <FoundMeter standing={standing} />
      </Card>
    </CardButton>
  );
});

const styles = StyleSheet.create({
  top: { alignItems: "flex-start" },
  words: { gap: spacing.xs },
});
