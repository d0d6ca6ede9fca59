import type { Statue } from "@statue-hunt/core/catalogue/types";
import { nearestFirst } from "@statue-hunt/core/filters/nearest";
import { useMemo } from "react";
import { FlatList, StyleSheet } from "react-native";
import { openStatue } from "@/components/layout/openScreen";
import { StatueRow } from "@/components/statue/StatueRow";
import { Copy } from "@/components/ui/Copy";
import { pageStyles } from "@/components/ui/Page";
import { usePosition } from "@/stores/position";
import { space } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";
import { NoMatches } from "./NoMatches";

/** The same statues as the map shows, nearest first when the user's position is known. */
export function StatueList({ shown }: { shown: readonly Statue[] }) {
  const palette = usePalette();
  const fix = usePosition((position) => position.fix);
  const rows: { statue: Statue; metres?: number }[] = useMemo(
    () => (fix ? nearestFirst(shown, fix) : shown.map((statue) => ({ statue }))),
    [shown, fix],
  );
  return (
    <FlatList
      role="group"
      aria-label="Statues"
      data={rows}
      keyExtractor={(row) => row.statue.id}
      renderItem={({ item }) => (
        <StatueRow statue={item.statue} metres={item.metres} onPress={openStatue} />
      )}
      ListHeaderComponent={
        fix && rows.length > 0 ? (
          <Copy kind="overline" colour="inkQuiet">
            Nearest first
          </Copy>
        ) : null
      }
      ListEmptyComponent={NoMatches}
      initialNumToRender={8}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.page }]}
      contentContainerStyle={[pageStyles.column, styles.rows]}
    />
  );
}

const styles = StyleSheet.create({ rows: { gap: space.xs, paddingVertical: space.sm } });
