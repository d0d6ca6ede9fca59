import type { Walk } from "@statue-hunt/core/catalogue/walk";
import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { Copy } from "@/components/ui/Copy";
import { Pill } from "@/components/ui/Pill";
import { Grow, Row } from "@/components/ui/Row";
import { Tappable } from "@/components/ui/Tappable";
import { useRecords } from "@/stores/records";
import { space } from "@/theme/measures";
import { DistanceToStart } from "../DistanceToStart";
import { FoundMeter } from "../FoundMeter";
import { useStanding } from "../useStanding";
import { figuresOf, WalkFigures } from "../WalkFigures";
import { RouteShape } from "./RouteShape";

const STATE_PILLS = {
  NOT_STARTED: null,
  ACTIVE: { text: "Active", icon: "walk" },
  COMPLETED: { text: "Completed", icon: "checkmark-circle" },
} as const;

export const WalkCard = memo(function WalkCard({ walk }: { walk: Walk }) {
  const state = useRecords(({ walks }) => walks[walk.id]?.state ?? "NOT_STARTED");
  const standing = useStanding(walk);
  const pill = STATE_PILLS[state];
  const found = `${standing.found}/${standing.required} found`;
  const facts = [walk.title, walk.region, ...Object.values(figuresOf(walk)), found, pill?.text];
  return (
    <Tappable
      label={facts.filter(Boolean).join(", ")}
      onPress={() => router.push(`/walk/${walk.id}`)}
    >
      <Card highlighted={state === "ACTIVE"}>
        <Row gap="md" style={styles.top}>
          <RouteShape walk={walk} />
          <Grow style={styles.words}>
            <Copy kind="heading">{walk.title}</Copy>
            <Row wrap>
              <Pill text={walk.region} />
              {pill && <Pill {...pill} tone="good" />}
            </Row>
            <Copy kind="caption" colour="inkSoft">
              {walk.summary}
            </Copy>
          </Grow>
        </Row>
        <WalkFigures walk={walk} />
        {state !== "ACTIVE" && <DistanceToStart walk={walk} />}
        <FoundMeter standing={standing} />
      </Card>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  top: { alignItems: "flex-start" },
  words: { gap: space.xs },
});
