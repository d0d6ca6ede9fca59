import type { BadgeProgress } from "@statue-hunt/core/badges/progress";
import type { Badge } from "@statue-hunt/core/catalogue/types";
import { StyleSheet } from "react-native";
import { formatDay } from "@/components/finds/formatDay";
import { Card } from "@/components/ui/Card";
import { Copy } from "@/components/ui/Copy";
import { Frame } from "@/components/ui/elements";
import { Meter } from "@/components/ui/Meter";
import { space } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";
import { Medal } from "@/components/badges/Medal";

interface BadgeTileProps {
  badge: Badge;
  earnedAt: string | undefined;
  progress: BadgeProgress;
}

export function BadgeTile({ badge, earnedAt, progress }: BadgeTileProps) {
  const { bronzeWash } = usePalette();
  const standing = earnedAt ? `Earned ${formatDay(earnedAt)}` : progress.line;
  const lit = { backgroundColor: bronzeWash, borderColor: bronzeWash };
  return (
    <Card
      accessible
      role="listitem"
      aria-label={`${badge.title}${earnedAt ? "" : ", locked"}. ${standing}. ${badge.description}`}
      style={[styles.tile, !!earnedAt && lit]}
    >
      <Medal icon={badge.icon} earned={!!earnedAt} />
      <Frame style={styles.words}>
        <Copy kind="strong" style={styles.centred}>
          {badge.title}
        </Copy>
        <Copy kind="caption" colour={earnedAt ? "inkSoft" : "inkQuiet"} style={styles.centred}>
          {badge.description}
        </Copy>
      </Frame>
      {!earnedAt && <Meter share={progress.have / progress.need} label={badge.title} />}
      <Copy kind="caption" colour={earnedAt ? "bronzeInk" : "inkSoft"} style={styles.centred}>
        {standing}
      </Copy>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: "center", paddingTop: space.lg },
  words: { flexGrow: 1, alignSelf: "stretch", gap: space.hair },
  centred: { textAlign: "center" },
});
