import type { BadgeProgress } from "@statue-hunt/core/badges/progress";
import type { Badge } from "@statue-hunt/core/catalogue/types";
import { StyleSheet, View } from "react-native";
import { formatDay } from "@/components/finds/formatDay";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { Medal } from "@/components/badges/Medal";

interface BadgeTileProps {
  badge: Badge;
  earnedAt: string | undefined;
  progress: BadgeProgress;
}

export function BadgeTile({ badge, earnedAt, progress }: BadgeTileProps) {
  const { bronzeMuted } = useTheme().colors;
  const standing = earnedAt ? `Earned ${formatDay(earnedAt)}` : progress.line;
  const lit = { backgroundColor: bronzeMuted, borderColor: bronzeMuted };
  return (
    <Card
      accessible
      role="listitem"
      aria-label={`${badge.title}${earnedAt ? "" : ", locked"}. ${standing}. ${badge.description}`}
      style={[styles.tile, !!earnedAt && lit]}
    >
      <Medal icon={badge.icon} earned={!!earnedAt} />
      <View style={styles.words}>
        <Text variant="strong" style={styles.centred}>
          {badge.title}
        </Text>
        <Text
          variant="caption"
          color={earnedAt ? "textSecondary" : "textMuted"}
          style={styles.centred}
        >
          {badge.description}
        </Text>
      </View>
      {!earnedAt && <ProgressBar share={progress.have / progress.need} label={badge.title} />}
      <Text
        variant="caption"
        color={earnedAt ? "bronzeText" : "textSecondary"}
        style={styles.centred}
      >
        {standing}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: "center", paddingTop: spacing.lg },
  words: { flexGrow: 1, alignSelf: "stretch", gap: spacing.xxs },
  centred: { textAlign: "center" },
});
