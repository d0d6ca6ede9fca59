import { MAX_QUERY_CHARACTERS } from "@statue-hunt/core/search/searchIndex";
import { StyleSheet } from "react-native";
import { prepareSearch, shownWith } from "./filters/useFilters";
import { IconButton } from "@/components/ui/IconButton";
import { Grow, Row } from "@/components/ui/Row";
import { SearchField } from "@/components/ui/SearchField";
import { setQuery, showOnMap, useMapTab } from "@/stores/mapTab";
import { spacing } from "@/theme/tokens";

function showBestMatch() {
  const [best] = shownWith();
  if (best) showOnMap(best.id);
}

export function SearchRow() {
  const query = useMapTab((tab) => tab.query);
  const listing = useMapTab((tab) => tab.view === "list");
  return (
    <Row gap="xs" style={styles.row}>
      <Grow>
        <SearchField
          label="Search statues"
          placeholder="Statue, street or town"
          value={query}
          maxLength={MAX_QUERY_CHARACTERS}
          onChangeText={setQuery}
          onFocus={prepareSearch}
          onSubmitEditing={() => query.trim() && !listing && showBestMatch()}
        />
      </Grow>
      <IconButton
        icon={listing ? "map-outline" : "list"}
        label={listing ? "Show as map" : "Show as list"}
        onPress={() => useMapTab.setState({ view: listing ? "map" : "list", suggesting: false })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxs,
  },
});
