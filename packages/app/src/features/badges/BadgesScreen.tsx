import { badgeProgressIn } from "@statue-hunt/core/badges/progress";
import { StyleSheet, View } from "react-native";
import { badges } from "@/catalogue/badges";
import { walkOutlines } from "@/catalogue/outlines";
import { statueById, statues } from "@/catalogue/statues";
import { ProgressCard } from "@/components/finds/ProgressCard";
import { Screen } from "@/components/layout/Screen";
import { Page } from "@/components/ui/Page";
import { useRecords } from "@/stores/records";
import { TILE_GAP, useTileGrid } from "@/hooks/useTileGrid";
import { BadgeTile } from "./BadgeTile";

export function BadgesScreen() {
  const finds = useRecords((records) => records.finds);
  const walks = useRecords((records) => records.walks);
  const earned = useRecords((records) => records.badges);
  const { columns } = useTileGrid();
  const earnedCount = badges.filter(({ id }) => earned[id]).length;
  const progressOf = badgeProgressIn({
    finds,
    walks,
    statues,
    statueById,
    outlines: walkOutlines,
  });
  const tiles = badges.map((badge) => (
    <View key={badge.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
      <BadgeTile badge={badge} earnedAt={earned[badge.id]?.earnedAt} progress={progressOf(badge)} />
    </View>
  ));
  return (
    <Screen title="Badges">
      {/* With no control inside, the page itself must take the keyboard's focus to scroll. */}
      <Page tabIndex={0}>
        <ProgressCard have={earnedCount} of={badges.length} what="badges earned" />
        <View role="list" style={styles.grid}>
          {tiles}
        </View>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -TILE_GAP / 2 },
  cell: { padding: TILE_GAP / 2 },
});
