import type { WalkLeg } from "@statue-hunt/core/catalogue/walk";
import { formatMinutes, formatWalkingDistance } from "@statue-hunt/core/walks/wording";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { Icon } from "@/components/ui/Icon";
import { Grow, Row } from "@/components/ui/Row";
import { Pressable } from "@/components/ui/Pressable";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { ManoeuvreSign } from "../ManoeuvreSign";

/** The way between two stops, with its directions folded away. */
export const LegRow = memo(function LegRow({ leg, toNumber }: { leg: WalkLeg; toNumber: number }) {
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const figures = `${formatWalkingDistance(leg.lengthMetres)} · ${formatMinutes(leg.minutes)}`;
  return (
    <View style={[styles.leg, { borderColor: colors.border }]}>
      <Pressable
        label={`${figures}, Directions to stop ${toNumber}`}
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
      {open &&
        leg.steps.map(({ manoeuvre, text, atMetres, lengthMetres }) => (
          <Row key={atMetres} gap="md" accessible style={styles.step}>
            <ManoeuvreSign manoeuvre={manoeuvre} size={20} color="textSecondary" />
            <Grow>
              <Text>{text}</Text>
            </Grow>
            <Text variant="caption" color="textMuted">
              {formatWalkingDistance(lengthMetres)}
            </Text>
          </Row>
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  // The rule runs under the middle of the stops' number discs.
  leg: { marginLeft: 22, paddingLeft: spacing.lg, paddingRight: spacing.sm, borderLeftWidth: 2 },
  head: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  step: { paddingBottom: spacing.md },
});
