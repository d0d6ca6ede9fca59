import { useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { FilterBar } from "./filters/FilterBar";
import { changeFilters, shownWith, useFiltered, useFilters } from "./filters/useFilters";
import { PositionWatch } from "@/components/position/PositionWatch";
import { Screen } from "@/components/layout/Screen";
import { Covered } from "@/components/ui/Covered";
import { useMapTab } from "@/stores/mapTab";
import { useTheme } from "@/theme/useTheme";
import { MapPane } from "./MapPane";
import { SearchRow } from "./SearchRow";
import { StatueList } from "./StatueList";
import { Suggestions } from "./Suggestions";
import { useMapCamera } from "./useMapCamera";

function Finder() {
  const { colors } = useTheme();
  const filters = useFilters();
  const filtered = useFiltered(filters);
  const listing = useMapTab((tab) => tab.view === "list");
  const { map, start, moves } = useMapCamera();

  const chooseDistricts = useCallback(
    (filterDistricts: string[]) => {
      changeFilters({ filterDistricts });
      if (filterDistricts.length > 0) moves.reveal(shownWith());
    },
    [moves],
  );

  return (
    <>
      <View
        style={[styles.finder, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        <SearchRow />
        <FilterBar filters={filters} filtered={filtered} onChooseDistricts={chooseDistricts} />
      </View>
      <View style={styles.body}>
        <Covered covered={listing}>
          <MapPane ref={map} start={start} moves={moves} shown={filtered.shown} />
          <Suggestions shown={filtered.shown} />
        </Covered>
        {listing && <StatueList shown={filtered.shown} />}
      </View>
    </>
  );
}

export function MapScreen() {
  return (
    <Screen title="Map">
      <PositionWatch />
      <Finder />
    </Screen>
  );
}

const styles = StyleSheet.create({
  finder: { borderBottomWidth: StyleSheet.hairlineWidth },
  body: { flex: 1 },
});
