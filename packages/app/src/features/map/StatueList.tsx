import type { Statue } from "@statue-hunt/core/catalogue/types";
import { goneLast, nearestFirst } from "@statue-hunt/core/filters/nearest";
import { distanceMetres } from "@statue-hunt/core/geo/sphere";
import { useEffect, useRef, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { StatueRow } from "@/components/statue/StatueRow";
import { pageStyles } from "@/components/ui/Page";
import { Text } from "@/components/ui/Text";
import { openStatue } from "@/services/navigation";
import { usePosition } from "@/stores/position";
import { useSearch } from "@/stores/search";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { useFilters } from "./filters/useFilters";
import { DestinationRows } from "./search/DestinationRows";
import { NoMatches } from "./search/NoMatches";
import { mapCamera } from "./useMapCamera";

/** The same statues as the map shows: by relevance during a search, and otherwise nearest first. */
export function StatueList({ shown }: { shown: readonly Statue[] }) {
  const { colors } = useTheme();
  const list = useRef<FlatList>(null);
  const [centre] = useState(mapCamera);
  const [isScrolled, setScrolled] = useState(false);
  const fix = usePosition((position) => position.fix);
  const results = useSearch((search) => search.results);
  const filters = useFilters();
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filters, results]);

  const ordered = results
    ? shown
    : goneLast(nearestFirst(shown, fix ?? centre)).map(({ statue }) => statue);
  const order = results
    ? "Best match first"
    : fix
      ? "Nearest first"
      : "Nearest the map's centre first";

  return (
    <FlatList
      ref={list}
      role="group"
      aria-label="Statues"
      data={ordered}
      renderItem={({ item }) => (
        <StatueRow
          statue={item}
          metres={fix ? distanceMetres(fix, item) : undefined}
          onPress={openStatue}
        />
      )}
      ListHeaderComponent={
        <>
          <DestinationRows leading />
          <NoMatches shown={shown} />
          {shown.length > 0 && (
            <Text variant="overline" color="textMuted" style={styles.order}>
              {order}
            </Text>
          )}
        </>
      }
      ListFooterComponent={<DestinationRows />}
      // At its top the list draws one screenful, and a new filter rewrites those rows in place.
      keyExtractor={(_statue, index) => String(index)}
      initialNumToRender={12}
      windowSize={isScrolled ? 7 : 1}
      onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={[styles.list, { backgroundColor: colors.background }]}
      contentContainerStyle={[pageStyles.column, styles.rows]}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  rows: { gap: 0, paddingTop: 0, paddingLeft: spacing.md, paddingRight: spacing.xs },
  order: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
