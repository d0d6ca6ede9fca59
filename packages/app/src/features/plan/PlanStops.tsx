import type { Statue } from "@statue-hunt/core/catalogue/types";
import { OMISSION_WORDS } from "@statue-hunt/core/planner/advice";
import type { Plan } from "@statue-hunt/core/planner/planWalk";
import { minutesOfLegs, SEARCH_MINUTES_PER_STOP } from "@statue-hunt/core/walks/pace";
import { formatMinutes } from "@statue-hunt/core/walks/wording";
import { CATEGORY_LOOK } from "@statue-hunt/map/categoryLook";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { statueById } from "@/catalogue/statues";
import { cautionsOf } from "@/components/statue/CautionPills";
import { StatuePicture } from "@/components/statue/StatuePicture";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Pressable } from "@/components/ui/Pressable";
import { Grow, Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { openStatue } from "@/services/navigation";
import { radii, size, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

const walkingTime = (minutes = 0) =>
  minutes === 0 ? "A few steps on" : `${formatMinutes(minutes)} walk`;

interface StopProps {
  statue: Statue;
  number?: number;
  detail: string;
  /** The row's own button. */
  children?: ReactNode;
}

function Stop({ statue, number, detail, children }: StopProps) {
  const borderColor = useTheme().colors.background;
  const backgroundColor = CATEGORY_LOOK[statue.category].color;
  return (
    <Row role="listitem" gap="xs">
      <Pressable
        label={`${number ? `Stop ${number}: ` : ""}${statue.title}, ${detail}`}
        onPress={() => openStatue(statue.id)}
        style={styles.stop}
      >
        <View>
          <StatuePicture statue={statue} size={size.touch} />
          {!!number && (
            <View style={[styles.number, { backgroundColor, borderColor }]}>
              <Text variant="caption" color="onFill" maxFontSizeMultiplier={1}>
                {number}
              </Text>
            </View>
          )}
        </View>
        <Grow>
          <Text variant="strong">{statue.title}</Text>
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        </Grow>
      </Pressable>
      {children}
    </Row>
  );
}

interface PlanStopsProps {
  plan: Plan;
  hasSteps: boolean;
  /** Where a loop ends. */
  backTo: string | null;
  onDrop(statueId: string): void;
}

export function PlanStops({ plan, hasSteps, backTo, onDrop }: PlanStopsProps) {
  const { colors } = useTheme();
  const stops = plan.stopIds.flatMap((id) => statueById.get(id) ?? []);
  const minutes = minutesOfLegs(plan.legMetres);
  return (
    <>
      <View role="list" aria-label="Stops" style={styles.list}>
        {stops.map((statue, index) => (
          <Stop
            key={statue.id}
            statue={statue}
            number={index + 1}
            detail={[walkingTime(minutes[index]), ...cautionsOf(statue)].join(" · ")}
          >
            <IconButton
              icon="remove-circle-outline"
              color="textMuted"
              label={`Drop ${statue.title}`}
              onPress={() => onDrop(statue.id)}
            />
          </Stop>
        ))}
        {backTo !== null && (
          <Row role="listitem" gap="md">
            <View style={[styles.flag, { backgroundColor: colors.surfaceMuted }]}>
              <Icon name="flag" color="text" />
            </View>
            <Grow>
              <Text variant="strong">{`Back to ${backTo}`}</Text>
              <Text variant="caption" color="textMuted">
                {walkingTime(minutes.at(-1))}
              </Text>
            </Grow>
          </Row>
        )}
      </View>
      <Text variant="caption" color="textMuted">
        {`The time includes ${SEARCH_MINUTES_PER_STOP} min to look for each statue.`}
        {hasSteps && " There are steps on the way."}
      </Text>
    </>
  );
}

interface LeftOutProps {
  leftOut: Plan["leftOut"];
  onPutBack(statueId: string): void;
}

export function LeftOut({ leftOut, onPutBack }: LeftOutProps) {
  if (leftOut.length === 0) return null;
  return (
    <Section title="Left out" count={leftOut.length}>
      <View role="list" aria-label="Left out" style={styles.list}>
        {leftOut.map(({ statue, why }) => (
          <Stop key={statue.id} statue={statue} detail={OMISSION_WORDS[why]}>
            {why === "dropped" && (
              <Button
                variant="ghost"
                title="Put back"
                label={`Put back ${statue.title}`}
                onPress={() => onPutBack(statue.id)}
              />
            )}
          </Stop>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingTop: spacing.sm },
  stop: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  number: {
    position: "absolute",
    top: -spacing.sm,
    left: -spacing.sm,
    minWidth: spacing.xl,
    height: spacing.xl,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: radii.full,
  },
  flag: {
    width: size.touch,
    height: size.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
  },
});
