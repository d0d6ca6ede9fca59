import { countOf } from "@statue-hunt/core/wording";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Pressable } from "@/components/ui/Pressable";
import { Grow } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { openPlanner } from "@/services/navigation";
import { useRecords } from "@/stores/records";
import { radii, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

const PROMISE = "The most statues in the time you have";

/** The ways into the planner, at the top of Walks. */
export function MakeWalkCard() {
  const { colors } = useTheme();
  const starredCount = useRecords((records) => Object.keys(records.starred).length);
  return (
    <View style={styles.stack}>
      <Pressable
        label={`Make me a walk, ${PROMISE}`}
        onPress={() => openPlanner()}
        style={[styles.card, { backgroundColor: colors.primary }]}
      >
        <Icon name="color-wand" size={28} color="onPrimary" />
        <Grow>
          <Text variant="heading" color="onPrimary">
            Make me a walk
          </Text>
          <Text color="onPrimary">{PROMISE}</Text>
        </Grow>
        <Icon name="chevron-forward" color="onPrimary" />
      </Pressable>
      {starredCount > 0 && (
        <Button
          icon="star"
          title={`Walk my list (${starredCount})`}
          label={`Walk my list, ${countOf(starredCount, "statue")}`}
          onPress={() => openPlanner({ list: "1" })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
  },
});
