import { newestFirst } from "@statue-hunt/core/records/findRules";
import type { Find, FindsByStatue } from "@statue-hunt/core/records/schema";
import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { statueById } from "@/catalogue/statues";
import { openStatue } from "@/services/navigation";
import { Text } from "@/components/ui/Text";
import { pageStyles } from "@/components/ui/Page";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { TILE_GAP, useTileGrid } from "@/hooks/useTileGrid";
import { ArchivedFindSheet } from "./ArchivedFindSheet";
import { ExportReminder } from "./ExportReminder";
import { FindTile } from "./FindTile";
import { FindTotals } from "./FindTotals";
import { RecoveredPhotos } from "./RecoveredPhotos";

/** A row of tiles, or the heading over the archived ones. */
type Line = { key: string; finds: Find[] } | { key: "archived" };

const isArchived = ({ statueId }: Find) => !statueById.has(statueId);

function inRows(finds: Find[], columns: number): Line[] {
  return Array.from({ length: Math.ceil(finds.length / columns) }, (_, row) => {
    const tiles = finds.slice(row * columns, (row + 1) * columns);
    return { key: tiles.map((find) => find.statueId).join(), finds: tiles };
  });
}

function linesOf(finds: FindsByStatue, columns: number): Line[] {
  const sorted = Object.values(finds).sort(newestFirst);
  const listed = sorted.filter((find) => !isArchived(find));
  const archived = sorted.filter(isArchived);
  const heading: Line[] = archived.length > 0 ? [{ key: "archived" }] : [];
  return [...inRows(listed, columns), ...heading, ...inRows(archived, columns)];
}

/** Only the rows near the screen are mounted, each tile with one photo. */
export function FindsGrid({ finds }: { finds: FindsByStatue }) {
  const { columns, tileWidth } = useTileGrid();
  const lines = linesOf(finds, columns);
  const [readingId, setReadingId] = useState<string | null>(null);
  const reading = readingId && finds[readingId];

  function open(find: Find) {
    if (isArchived(find)) setReadingId(find.statueId);
    else openStatue(find.statueId);
  }

  const renderLine = ({ item }: { item: Line }) =>
    "finds" in item ? (
      <Row style={styles.row}>
        {item.finds.map((find) => (
          <FindTile key={find.statueId} find={find} width={tileWidth} onOpen={open} />
        ))}
      </Row>
    ) : (
      <Section title="Archived">
        <Text color="textSecondary">
          The guide no longer lists these statues. Your finds are kept.
        </Text>
      </Section>
    );

  return (
    <>
      <FlatList
        data={lines}
        renderItem={renderLine}
        ListHeaderComponent={
          <View style={styles.header}>
            <FindTotals finds={finds} />
            <ExportReminder />
          </View>
        }
        ListFooterComponent={RecoveredPhotos}
        initialNumToRender={3}
        maxToRenderPerBatch={3}
        windowSize={3}
        contentContainerStyle={[pageStyles.column, styles.list]}
      />
      {reading && <ArchivedFindSheet find={reading} onClose={() => setReadingId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The list measures its rows without any gap between them, so each brings its own.
  list: { gap: 0 },
  header: { gap: TILE_GAP },
  row: { alignItems: "stretch", columnGap: TILE_GAP, paddingTop: TILE_GAP },
});
