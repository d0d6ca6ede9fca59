import type { RoutedWalk } from "@statue-hunt/core/walks/routedWalk";
import { describeWalk } from "@statue-hunt/core/walks/wording";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { Pressable } from "@/components/ui/Pressable";
import { Grow, Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { openWalk } from "@/services/navigation";
import { useRecords } from "@/stores/records";
import { spacing } from "@/theme/tokens";
import { useWalkStatus } from "../useWalk";
import { FoundMeter, useFigures, WalkFigures } from "../WalkFigures";
import { RouteShape } from "./RouteShape";

const STATE_PILLS = {
  NOT_STARTED: null,
  ACTIVE: { text: "Active", icon: "walk" },
  COMPLETED: { text: "Completed", icon: "checkmark-circle" },
} as const;

export function WalkCard({ walk }: { walk: RoutedWalk }) {
  const state = useRecords(({ walks }) => walks[walk.id]?.state ?? "NOT_STARTED");
  const status = useWalkStatus(walk);
  const figures = useFigures(walk);
  const pill = STATE_PILLS[state];
  const region = walk.theme?.region;
  const summary = describeWalk(walk);
  const label = [walk.title, region, pill?.text, summary, ...figures.map(({ text }) => text)]
    .filter(Boolean)
    .join(", ");
  return (
    <Pressable
      label={`${label}, ${status.found}/${status.required} found`}
      onPress={() => openWalk(walk.id)}
    >
      <Card highlighted={state === "ACTIVE"}>
        <Row gap="md" style={styles.top}>
          <RouteShape walk={walk} />
          <Grow style={styles.words}>
            <Text variant="heading">{walk.title}</Text>
            {(region || pill) && (
              <Row wrap>
                {region && <Pill text={region} />}
                {pill && <Pill {...pill} tone="success" />}
              </Row>
            )}
            <Text variant="caption" color="textSecondary">
              {summary}
            </Text>
          </Grow>
        </Row>
        <WalkFigures figures={figures} />
        <FoundMeter status={status} />
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: "flex-start" },
  words: { gap: spacing.xs },
});
