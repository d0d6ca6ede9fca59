import { badgeProgressIn } from "@statue-hunt/core/badges/progress";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { badges } from "@/catalogue/badges";
import { walkOutlines } from "@/catalogue/outlines";
import { statueById, statues } from "@/catalogue/statues";
import { ProgressCard } from "@/components/finds/ProgressCard";
import { Screen } from "@/components/layout/Screen";
import { AfterPaint } from "@/components/ui/AfterPaint";
import { Frame } from "@/components/ui/elements";
import { Page } from "@/components/ui/Page";
import { useRecordsBehind } from "@/hooks/useRecordsBehind";
import { TILE_GAP, useTileGrid } from "@/hooks/useTileGrid";
import { BadgeTile } from "./BadgeTile";

const ROWS_DRAWN_FIRST = 3;

export function BadgesScreen() {
  const finds = useRecordsBehind("finds");
  const walks = useRecordsBehind("walks");
  const earned = useRecordsBehind("badges");
  const { columns } = useTileGrid();
  const earnedCount = badges.filter(({ id }) => earned[id]).length;
  const tiles = useMemo(() => {
    const progressOf = badgeProgressIn({
      finds,
      walks,
      statues,
      statueById,
      outlines: walkOutlines,
    });
    return badges.map((badge) => (
      <Frame key={badge.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
        <BadgeTile
          badge={badge}
          earnedAt={earned[badge.id]?.earnedAt}
          progress={progressOf(badge)}
        />
      </Frame>
    ));
  }, [columns, earned, finds, walks]);
  return (
    <Screen title="Badges">
      {/* With no control inside, the page itself must take the keyboard's focus to scroll. */}
      <Page tabIndex={0}>
        <ProgressCard have={earnedCount} of={badges.length} what="badges earned" />
        <Frame role="list" style={styles.grid}>
          {tiles.slice(0, columns * ROWS_DRAWN_FIRST)}
          <AfterPaint>{tiles.slice(columns * ROWS_DRAWN_FIRST)}</AfterPaint>
        </Frame>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -TILE_GAP / 2 },
  cell: { padding: TILE_GAP / 2 },
});
