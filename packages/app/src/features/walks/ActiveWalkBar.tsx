import { activeProgress } from "@statue-hunt/core/walks/state";
import { isAvailable, standingOf } from "@statue-hunt/core/walks/stops";
import { StyleSheet } from "react-native";
import { walkOutlines } from "@/catalogue/outlines";
import { statueById } from "@/catalogue/statues";
import { openWalk } from "@/services/navigation";
import { Text } from "@/components/ui/Text";
import { Icon } from "@/components/ui/Icon";
import { Grow } from "@/components/ui/Row";
import { Pressable } from "@/components/ui/Pressable";
import { useRecords } from "@/stores/records";
import { radii, shadows, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

/** Leads from the Map tab back to the walk under way. */
export function ActiveWalkBar() {
  const { colors } = useTheme();
  const progress = useRecords(({ walks }) => activeProgress(walks));
  const finds = useRecords((records) => records.finds);
  const walk = walkOutlines.find(({ id }) => id === progress?.walkId);
  if (!walk || !isAvailable(walk, statueById)) return null;

  const { found, required, allFound, nextStopId } = standingOf(walk, progress, finds, statueById);
  const next = allFound ? undefined : statueById.get(nextStopId ?? "");
  const detail = `${found}/${required} found · ${next ? `Next: ${next.title}` : "Ready to finish"}`;
  return (
    <Pressable
      label={`Return to walk: ${walk.title}, ${detail}`}
      onPress={() => openWalk(walk.id)}
      style={[styles.bar, { backgroundColor: colors.primary }]}
    >
      <Icon name="walk" size={22} color="onPrimary" />
      <Grow>
        <Text variant="strong" color="onPrimary" numberOfLines={1}>
          {walk.title}
        </Text>
        <Text variant="caption" color="onPrimary" numberOfLines={1}>
          {detail}
        </Text>
      </Grow>
      <Icon name="chevron-forward" color="onPrimary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    ...shadows.floating,
  },
});
