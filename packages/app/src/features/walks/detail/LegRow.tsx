import type { Leg } from "@statue-hunt/core/routing/leg";
import { wordSights } from "@statue-hunt/core/routing/wording";
import { formatMinutes, formatWalkingDistance } from "@statue-hunt/core/walks/wording";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Figure } from "@/components/ui/Figure";
import { Icon } from "@/components/ui/Icon";
import { Pressable } from "@/components/ui/Pressable";
import { Grow } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { StepList } from "../StepList";
import { useStatuesNear } from "../usePins";

interface LegRowProps {
  leg: Leg;
  minutes: number;
  /** "stop 2", or "the start". */
  to: string;
  stopIds: readonly string[];
}

/** The way between two stops and what it passes, with its directions folded away. */
export function LegRow({ leg, minutes, to, stopIds }: LegRowProps) {
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const nearby = useStatuesNear(leg.line, stopIds).map(({ title }) => title);
  const sights = wordSights(leg);
  const figures = [
    formatWalkingDistance(leg.lengthMetres),
    minutes > 0 && formatMinutes(minutes),
    leg.hasSteps && "has steps",
  ]
    .filter(Boolean)
    .join(" · ");
  return (
    <View style={[styles.leg, { borderColor: colors.border }]}>
      <Pressable
        label={`${figures}, Directions to ${to}`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.head}
      >
        <Grow>
          <Text variant="caption" color="textMuted">
            {figures}
          </Text>
        </Grow>
        <Text variant="caption" color="primaryText">
          Directions
        </Text>
        <Icon name={open ? "chevron-up" : "chevron-down"} color="primaryText" />
      </Pressable>
      {(sights || nearby.length > 0) && (
        <View style={styles.passes}>
          {sights && <Figure icon="eye-outline" text={sights} />}
          {nearby.length > 0 && (
            <Figure icon="location-outline" text={`Also near the way: ${nearby.join(", ")}`} />
          )}
        </View>
      )}
      {open && <StepList steps={leg.steps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The rule runs under the middle of the stops' number discs.
  leg: { marginLeft: 22, paddingLeft: spacing.lg, paddingRight: spacing.sm, borderLeftWidth: 2 },
  head: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  passes: { gap: spacing.xs, paddingBottom: spacing.md },
});
