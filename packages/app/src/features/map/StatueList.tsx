import type { Statue } from "@statue-hunt/core/catalogue/types";
import { nearestFirst } from "@statue-hunt/core/filters/nearest";
import { useMemo } from "react";
import { FlatList, StyleSheet } from "react-native";
import { openStatue } from "@/services/navigation";
import { StatueRow } from "@/components/statue/StatueRow";
import { Text } from "@/components/ui/Text";
import { pageStyles } from "@/components/ui/Page";
import { usePosition } from "@/stores/position";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { NoMatches } from "./NoMatches";

/** The same statues as the map shows, nearest first when the user's position is known. */
export function StatueList({ shown }: { shown: readonly Statue[] }) {
  const { colors } = useTheme();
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
          <Text variant="overline" color="textMuted">
            Nearest first
          </Text>
        ) : null
      }
      ListEmptyComponent={NoMatches}
      initialNumToRender={8}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
      contentContainerStyle={[pageStyles.column, styles.rows]}
    />
  );
}

const styles = StyleSheet.create({ rows: { gap: spacing.xs, paddingVertical: spacing.sm } });
