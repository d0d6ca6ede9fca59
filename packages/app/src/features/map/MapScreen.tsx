import { afterPaint } from "@statue-hunt/map/afterPaint";
import { useCallback } from "react";
import { StyleSheet } from "react-native";
import { FilterBar } from "./filters/FilterBar";
import { changeFilters, shownWith, useFiltered, useFilters } from "./filters/useFilters";
import { PositionWatch } from "@/components/position/PositionWatch";
import { Screen } from "@/components/layout/Screen";
import { Covered } from "@/components/ui/Covered";
import { Frame } from "@/components/ui/elements";
import { screens } from "@/screens";
import { useMapTab } from "@/stores/mapTab";
import { usePalette } from "@/theme/usePalette";
import { MapPane } from "./MapPane";
import { SearchRow } from "./SearchRow";
import { Suggestions } from "./Suggestions";
import { useMapCamera } from "./useMapCamera";

const StatueList = screens.screen("StatueList");

function Finder() {
  const palette = usePalette();
  const filters = useFilters();
  const filtered = useFiltered(filters);
  const listing = useMapTab((tab) => tab.view === "list");
  const { map, start, moves } = useMapCamera();

  const chooseDistricts = useCallback(
    (filterDistricts: string[]) => {
      changeFilters({ filterDistricts });
      if (filterDistricts.length > 0) afterPaint(() => moves.reveal(shownWith()));
    },
    [moves],
  );

  return (
    <>
      <Frame style={[styles.finder, { backgroundColor: palette.panel, borderColor: palette.line }]}>
        <SearchRow />
        <FilterBar filters={filters} filtered={filtered} onChooseDistricts={chooseDistricts} />
      </Frame>
      <Frame style={styles.body}>
        <Covered covered={listing}>
          <MapPane ref={map} start={start} moves={moves} shown={filtered.shown} />
          <Suggestions shown={filtered.shown} />
        </Covered>
        {listing && <StatueList shown={filtered.shown} />}
      </Frame>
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
