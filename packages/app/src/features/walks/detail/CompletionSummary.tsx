import type { Walk } from "@statue-hunt/core/catalogue/walk";
import type { WalkProgress } from "@statue-hunt/core/records/schema";
import { countWalks } from "@statue-hunt/core/walks/state";
import type { Standing } from "@statue-hunt/core/walks/stops";
import { badgesWonBy, minutesTaken } from "@statue-hunt/core/walks/summary";
import { formatMinutes } from "@statue-hunt/core/walks/wording";
import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { badges } from "@/catalogue/badges";
import { walkOutlines } from "@/catalogue/outlines";
import { statueById } from "@/catalogue/statues";
import { Medal } from "@/components/badges/Medal";
import { formatDay } from "@/components/finds/formatDay";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text, Heading } from "@/components/ui/Text";
import { Icon } from "@/components/ui/Icon";
import { Grow, Row } from "@/components/ui/Row";
import { useRecords } from "@/stores/records";
import { radii, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { Tally } from "../Tally";
import { lengthOf } from "../WalkFigures";

interface CompletionSummaryProps {
  walk: Walk;
  progress: WalkProgress;
  standing: Standing;
}

export function CompletionSummary({ walk, progress, standing }: CompletionSummaryProps) {
  const { colors } = useTheme();
  const walks = useRecords((records) => records.walks);
  const earned = useRecords((records) => records.badges);
  const photos = useRecords(
    ({ finds }) => walk.stopIds.flatMap((id) => finds[id]?.photos ?? []).length,
  );
  const { completed, available } = countWalks(walks, walkOutlines, statueById);
  const minutes = minutesTaken(progress);
  return (
    <Card highlighted>
      <Row gap="md">
        <Icon name="checkmark-circle" size={40} color="primary" />
        <Grow>
          <Heading>Completed</Heading>
          <Text color="textMuted">
            {progress.completedAt && `${formatDay(progress.completedAt)} · `}
            {`${completed} of ${available} walks done`}
          </Text>
        </Grow>
      </Row>
      <Row>
        <Tally value={`${standing.found}/${standing.required}`} name="found" />
        <Tally value={lengthOf(walk)} name="route" />
        {minutes !== null && <Tally value={formatMinutes(minutes)} name="taken" />}
        {photos > 0 && <Tally value={`${photos}`} name={photos === 1 ? "photo" : "photos"} />}
      </Row>
      {badgesWonBy(progress, walks, badges, earned).map(({ id, title, icon }) => (
        <Row
          key={id}
          gap="md"
          accessible
          style={[styles.badge, { backgroundColor: colors.bronzeMuted }]}
        >
          <Medal icon={icon} earned />
          <Grow>
            <Text variant="overline" color="bronzeText">
              Badge
            </Text>
            <Text variant="heading">{title}</Text>
          </Grow>
        </Row>
      ))}
      {completed < available && (
        <Button
          title="Choose another walk"
          variant="primary"
          onPress={() => router.dismissTo("/walks")}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ badge: { padding: spacing.sm, borderRadius: radii.md } });
