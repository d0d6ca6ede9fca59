import { useFocusEffect } from "expo-router";
import { useState } from "react";
import { BackHandler, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScreenRoot } from "@/components/layout/Screen";
import { PositionWatch } from "@/components/position/PositionWatch";
import { Covered } from "@/components/ui/Covered";
import { Heading } from "@/components/ui/Text";
import { closeUppermost, useHasSheet, useMapTab } from "@/stores/mapTab";
import { useSearch } from "@/stores/search";
import { size } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { FILTER_BAR_HEIGHT, FilterBar } from "./filters/FilterBar";
import { useFiltered, useStatuesInScope } from "./filters/useFilters";
import { useHeight, useIsTall } from "./layout";
import { MapPane } from "./MapPane";
import { SEARCH_BAR_HEIGHT, SearchBar } from "./search/SearchBar";
import { usePanels } from "./usePanels";

/** The value, or for as long as `isHeld` lasts, the one from when it began. */
function useHeld<Value>(value: Value, isHeld: boolean): Value {
  const [held, setHeld] = useState<Value | null>(null);
  if (isHeld !== (held !== null)) setHeld(isHeld ? value : null);
  return held ?? value;
}

function closeOnHardwareBack() {
  if (Platform.OS !== "android") return;
  const subscription = BackHandler.addEventListener("hardwareBackPress", closeUppermost);
  return () => subscription.remove();
}

export function MapScreen() {
  useFocusEffect(closeOnHardwareBack);
  const { colors } = useTheme();
  const statusBar = useSafeAreaInsets().top;
  const isTall = useIsTall();
  const [searchBar, measureSearchBar] = useHeight(SEARCH_BAR_HEIGHT);
  const panels = usePanels();
  const listing = useMapTab((tab) => tab.view === "list");
  const picking = useMapTab((tab) => tab.districtsBefore !== null);
  const hasSheet = useHasSheet() && !listing;
  const results = useSearch((search) => search.results);
  const suggesting = useMapTab((tab) => tab.suggesting) && !!results && !listing;

  const unsearched = useFiltered(useStatuesInScope());
  const searched = useFiltered(results?.statues ?? []);
  const filtered = results ? searched : unsearched;
  // Pins under the suggestions, the list or the picker are not worth redrawing at every key or tap.
  const pinned = useHeld((suggesting ? unsearched : filtered).shown, listing || picking);

  const roomForFilters = isTall || !hasSheet;
  const isEmptyMap = filtered.shown.length === 0 && !listing && !hasSheet;

  return (
    <ScreenRoot>
      <PositionWatch />
      <Heading aria-level={1} style={styles.unseen}>
        Map
      </Heading>
      <View
        style={[
          styles.top,
          { paddingTop: statusBar },
          listing && { backgroundColor: colors.background },
        ]}
      >
        <View style={styles.column}>
          <SearchBar shownCount={filtered.shown.length} onLayout={measureSearchBar} />
          {roomForFilters && (
            <View style={suggesting && styles.hidden}>
              <FilterBar filtered={filtered} />
            </View>
          )}
          {(suggesting || isEmptyMap) && panels && <panels.Suggestions shown={filtered.shown} />}
        </View>
      </View>
      <View style={StyleSheet.absoluteFill}>
        <Covered covered={listing}>
          <MapPane
            shown={pinned}
            top={statusBar + searchBar + (roomForFilters ? FILTER_BAR_HEIGHT : 0)}
          />
        </Covered>
        {/* Keeps the clock and the battery legible over the map. */}
        <View
          style={[styles.statusBar, { height: statusBar, backgroundColor: colors.background }]}
        />
      </View>
      {listing && panels && <panels.StatueList shown={filtered.shown} />}
    </ScreenRoot>
  );
}

const styles = StyleSheet.create({
  // The map is drawn over it; a screen reader would skip a view with no size or opacity.
  unseen: { position: "absolute", top: 0, left: 0 },
  top: { zIndex: 1, flexShrink: 1, pointerEvents: "box-none" },
  column: {
    flexShrink: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: size.column,
    pointerEvents: "box-none",
  },
  hidden: { display: "none" },
  statusBar: { position: "absolute", top: 0, left: 0, right: 0, opacity: 0.7 },
});
