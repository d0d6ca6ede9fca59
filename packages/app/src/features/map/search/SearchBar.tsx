import { isFiltering, NO_FILTERS } from "@statue-hunt/core/filters/applyFilters";
import { MAX_QUERY_CHARACTERS } from "@statue-hunt/core/search/types";
import { StyleSheet, type ViewProps } from "react-native";
import { statues } from "@/catalogue/statues";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Grow, Row } from "@/components/ui/Row";
import { SearchField } from "@/components/ui/SearchField";
import { useMapTab } from "@/stores/mapTab";
import { prepareSearch, useSearch } from "@/stores/search";
import { spacing } from "@/theme/tokens";
import { changeFilters, useFilters } from "../filters/useFilters";
import { useIsWide } from "../layout";
import { chooseBestResult, setQuery } from "./searchActions";

/** At ordinary text size. */
export const SEARCH_BAR_HEIGHT = 60;

function beginSearch() {
  useMapTab.setState({ suggesting: true });
  void prepareSearch();
}

interface SearchBarProps extends Pick<ViewProps, "onLayout"> {
  shownCount: number;
}

export function SearchBar({ shownCount, onLayout }: SearchBarProps) {
  const query = useSearch((search) => search.query);
  const listing = useMapTab((tab) => tab.view === "list");
  const isWide = useIsWide();
  const filtering = isFiltering(useFilters());
  return (
    <Row style={styles.row} onLayout={onLayout}>
      <Grow>
        <SearchField
          floating
          label="Search statues"
          placeholder={isWide ? "Statue, street or place" : "Search"}
          caption={`${shownCount} of ${statues.length} shown`}
          value={query}
          maxLength={MAX_QUERY_CHARACTERS}
          onChangeText={setQuery}
          onFocus={beginSearch}
          onSubmitEditing={listing ? undefined : chooseBestResult}
          whileEmpty={
            filtering && (
              <Button
                variant="ghost"
                title="Clear"
                label="Clear filters"
                style={styles.clear}
                onPress={() => changeFilters(NO_FILTERS)}
              />
            )
          }
        />
      </Grow>
      <IconButton
        floating
        icon={listing ? "map-outline" : "list"}
        label={listing ? "Show as map" : "Show as list"}
        onPress={() => useMapTab.setState({ view: listing ? "map" : "list", suggesting: false })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxs,
    pointerEvents: "box-none",
  },
  clear: { paddingLeft: spacing.xs, paddingVertical: 0 },
});
