import type { WalkProgress } from "@statue-hunt/core/records/schema";
import type { RoutedWalk } from "@statue-hunt/core/walks/routedWalk";
import { countWalks } from "@statue-hunt/core/walks/state";
import type { WalkStatus } from "@statue-hunt/core/walks/stops";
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
import { lengthOf } from "../WalkFigures";

/** One large figure over its name. Several share a Row equally. */
function Result({ value, name }: { value: string; name: string }) {
  return (
    <Grow accessible>
      <Text variant="heading" style={styles.centred}>
        {value}
      </Text>
      <Text variant="caption" color="textMuted" style={styles.centred}>
        {name}
      </Text>
    </Grow>
  );
}

interface WalkSummaryProps {
  walk: RoutedWalk;
  progress: WalkProgress;
  status: WalkStatus;
}

/** How an outing ended: with the walk completed, or with stops that were not found. */
export function WalkSummary({ walk, progress, status }: WalkSummaryProps) {
  const { colors } = useTheme();
  const walks = useRecords((records) => records.walks);
  const earned = useRecords((records) => records.badges);
  const photos = useRecords(
    ({ finds }) => walk.stopIds.flatMap((id) => finds[id]?.photos ?? []).length,
  );
  const { completed, available } = countWalks(walks, walkOutlines, statueById);
  const minutes = minutesTaken(progress);
  const { completedAt } = progress;
  const endedAt = completedAt ?? progress.endedAt;
  const count = completedAt ? `${completed} of ${available} walks done` : "Not completed yet";
  return (
    <Card highlighted>
      <Row gap="md">
        <Icon name={completedAt ? "checkmark-circle" : "flag"} size={40} color="primary" />
        <Grow>
          <Heading>
            {completedAt ? "Completed" : `${status.found} of ${status.required} found`}
          </Heading>
          <Text color="textMuted">
            {[endedAt && formatDay(endedAt), walk.theme && count].filter(Boolean).join(" · ")}
          </Text>
        </Grow>
      </Row>
      <Row>
        {completedAt ? (
          <Result value={`${status.found}/${status.required}`} name="found" />
        ) : (
          <Result value={`${status.required - status.found}`} name="still to find" />
        )}
        <Result value={lengthOf(walk)} name="route" />
        {minutes !== null && <Result value={formatMinutes(minutes)} name="taken" />}
        {photos > 0 && <Result value={`${photos}`} name={photos === 1 ? "photo" : "photos"} />}
      </Row>
      {walk.theme &&
        badgesWonBy(progress, walks, badges, earned).map(({ id, title, icon }) => (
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

const styles = StyleSheet.create({
  badge: { padding: spacing.sm, borderRadius: radii.md },
  centred: { textAlign: "center" },
});
