import type { Records } from "@statue-hunt/core/records/schema";
import { activeWalk } from "@statue-hunt/core/walks/state";
import { isAvailable, walkStatus } from "@statue-hunt/core/walks/stops";
import { StyleSheet } from "react-native";
import { walkOutlines } from "@/catalogue/outlines";
import { statueById } from "@/catalogue/statues";
import { Icon } from "@/components/ui/Icon";
import { Pressable } from "@/components/ui/Pressable";
import { Grow } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { openWalk } from "@/services/navigation";
import { useRecords } from "@/stores/records";
import { radii, shadows, size, spacing } from "@/theme/tokens";
import { LARGEST_IN_BAR } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

function walkUnderWay(records: Records) {
  const walk = activeWalk(records, walkOutlines);
  return walk && isAvailable(walk, statueById) ? walk : undefined;
}

function describeProgress(records: Records): string | undefined {
  const walk = walkUnderWay(records);
  if (!walk) return undefined;
  const { found, required, nextStopId } = walkStatus(walk, records, statueById);
  const next = statueById.get(nextStopId ?? "");
  const ending = records.madeWalks[walk.id]?.choices.back ? "Back to the start" : "Ready to finish";
  return `${found}/${required} found · ${next ? `Next: ${next.title}` : ending}`;
}

export const useHasActiveWalk = (): boolean => useRecords((records) => !!walkUnderWay(records));

/** Leads from the Map tab back to the walk under way. */
export function ActiveWalkBar() {
  const { colors } = useTheme();
  const walk = useRecords(walkUnderWay);
  const detail = useRecords(describeProgress);
  if (!walk) return null;
  return (
    <Pressable
      label={`Return to walk: ${walk.title}, ${detail}`}
      onPress={() => openWalk(walk.id)}
      style={[styles.bar, { backgroundColor: colors.primary }]}
    >
      <Icon name="walk" size={22} color="onPrimary" />
      <Grow>
        <Text variant="strong" {...ONE_LINE}>
          {walk.title}
        </Text>
        <Text variant="caption" {...ONE_LINE}>
          {detail}
        </Text>
      </Grow>
      <Icon name="chevron-forward" color="onPrimary" />
    </Pressable>
  );
}

const ONE_LINE = {
  color: "onPrimary",
  numberOfLines: 1,
  maxFontSizeMultiplier: LARGEST_IN_BAR,
} as const;

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: size.floating,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    ...shadows.floating,
  },
});
