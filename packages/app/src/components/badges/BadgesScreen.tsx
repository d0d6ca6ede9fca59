import { badgeProgress } from "@statue-hunt/core/badges/progress";
import { StyleSheet, View } from "react-native";
import { badges } from "@/catalogue/badges";
import { walkOutlines } from "@/catalogue/outlines";
import { statues } from "@/catalogue/statues";
import { Tally } from "@/components/finds/Tally";
import { Screen } from "@/components/shell/Screen";
import { Page } from "@/components/ui/Page";
import { TILE_GAP, useTileGrid } from "@/hooks/useTileGrid";
import { useRecords } from "@/stores/records";
import { BadgeTile } from "./BadgeTile";

export function BadgesScreen() {
  const finds = useRecords((records) => records.finds);
  const walks = useRecords((records) => records.walks);
  const earned = useRecords((records) => records.badges);
  const { columns } = useTileGrid();
  const earnedCount = badges.filter(({ id }) => earned[id]).length;
  return (
    <Screen title="Badges">
      {/* With no control inside, the page itself must take the keyboard's focus to scroll. */}
      <Page tabIndex={0}>
        <Tally have={earnedCount} of={badges.length} what="badges earned" />
        <View role="list" style={styles.grid}>
          {badges.map((badge) => (
            <View key={badge.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
              <BadgeTile
                badge={badge}
                earnedAt={earned[badge.id]?.earnedAt}
                progress={badgeProgress(badge, { finds, walks, statues, outlines: walkOutlines })}
              />
            </View>
          ))}
        </View>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -TILE_GAP / 2 },
  cell: { padding: TILE_GAP / 2 },
});
