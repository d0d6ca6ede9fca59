import type { Statue } from "@statue-hunt/core/catalogue/types";
import { MAX_QUERY_CHARACTERS } from "@statue-hunt/core/search/searchIndex";
import { StyleSheet } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { Grow, Row } from "@/components/ui/Row";
import { SearchField } from "@/components/ui/SearchField";
import { setQuery, showOnMap, useMapTab } from "@/stores/mapTab";
import { space } from "@/theme/measures";

export function SearchRow({ best }: { best: Statue | undefined }) {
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
          onSubmitEditing={() => best && query.trim() && !listing && showOnMap(best.id)}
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
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingTop: space.sm,
    paddingBottom: space.hair,
  },
});
