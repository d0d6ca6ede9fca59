import { activeProgress } from "@statue-hunt/core/walks/state";
import { isAvailable, standingOf } from "@statue-hunt/core/walks/stops";
import { StyleSheet } from "react-native";
import { walkOutlines } from "@/catalogue/outlines";
import { statueById } from "@/catalogue/statues";
import { openWalk } from "@/components/layout/openScreen";
import { Copy } from "@/components/ui/Copy";
import { Icon } from "@/components/ui/Icon";
import { Grow } from "@/components/ui/Row";
import { Tappable } from "@/components/ui/Tappable";
import { useRecords } from "@/stores/records";
import { corner, lift, space } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";

/** Leads from the Map tab back to the walk under way. */
export function ActiveWalkBar() {
  const palette = usePalette();
  const progress = useRecords(({ walks }) => activeProgress(walks));
  const finds = useRecords((records) => records.finds);
  const walk = walkOutlines.find(({ id }) => id === progress?.walkId);
  if (!walk || !isAvailable(walk, statueById)) return null;

  const { found, required, allFound, nextStopId } = standingOf(walk, progress, finds, statueById);
  const next = allFound ? undefined : statueById.get(nextStopId ?? "");
  const detail = `${found}/${required} found · ${next ? `Next: ${next.title}` : "Ready to finish"}`;
  return (
    <Tappable
      label={`Return to walk: ${walk.title}, ${detail}`}
      onPress={() => openWalk(walk.id)}
      style={[styles.bar, { backgroundColor: palette.accent }]}
    >
      <Icon name="walk" size={22} colour="onAccent" />
      <Grow>
        <Copy kind="strong" colour="onAccent" numberOfLines={1}>
          {walk.title}
        </Copy>
        <Copy kind="caption" colour="onAccent" numberOfLines={1}>
          {detail}
        </Copy>
      </Grow>
      <Icon name="chevron-forward" colour="onAccent" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.md,
    ...lift.floating,
  },
});
