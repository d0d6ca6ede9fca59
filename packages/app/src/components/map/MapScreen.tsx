import { StyleSheet, View } from "react-native";
import { FilterBar } from "@/components/filters/FilterBar";
import { changeFilters, shownWith, useFiltered } from "@/components/filters/useFilters";
import { Screen } from "@/components/shell/Screen";
import { Covered } from "@/components/ui/Covered";
import { screens } from "@/screens";
import { useMapTab } from "@/stores/mapTab";
import { useWatchPosition } from "@/stores/position";
import { usePalette } from "@/theme/usePalette";
import { MapPane } from "./MapPane";
import { SearchRow } from "./SearchRow";
import { Suggestions } from "./Suggestions";
import { useMapCamera } from "./useMapCamera";

const StatueList = screens.screen("StatueList");

function PositionWatch() {
  useWatchPosition();
  return null;
}

export function MapScreen() {
  const palette = usePalette();
  const filtered = useFiltered();
  const listing = useMapTab((tab) => tab.view === "list");
  const { map, start, moves } = useMapCamera();

  function chooseDistricts(filterDistricts: string[]) {
    changeFilters({ filterDistricts });
    if (filterDistricts.length > 0) moves.reveal(shownWith({ filterDistricts }));
  }

  return (
    <Screen title="Map">
      <PositionWatch />
      <View style={[styles.finder, { backgroundColor: palette.panel, borderColor: palette.line }]}>
        <SearchRow best={filtered.shown[0]} />
        <FilterBar filtered={filtered} onChooseDistricts={chooseDistricts} />
      </View>
      <View style={styles.body}>
        <Covered covered={listing}>
          <MapPane ref={map} start={start} moves={moves} shown={filtered.shown} />
          <Suggestions shown={filtered.shown} />
        </Covered>
        {listing && <StatueList />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  finder: { borderBottomWidth: StyleSheet.hairlineWidth },
  body: { flex: 1 },
});
