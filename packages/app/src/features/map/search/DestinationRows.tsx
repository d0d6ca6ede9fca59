import type { Place, PlaceKind } from "@statue-hunt/core/catalogue/place";
import type { Area } from "@statue-hunt/core/search/types";
import { countOf } from "@statue-hunt/core/wording";
import { StyleSheet, View } from "react-native";
import { statues } from "@/catalogue/statues";
import { Icon, type IconName } from "@/components/ui/Icon";
import { LinkRow } from "@/components/ui/LinkRow";
import { useSearch } from "@/stores/search";
import { radii, size } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { bestDestination, chooseDestination, statuesAt } from "./searchActions";

const KINDS: Record<PlaceKind, { name: string; icon: IconName }> = {
  metro: { name: "Metro", icon: "subway-outline" },
  station: { name: "Station", icon: "train-outline" },
  bridge: { name: "Bridge", icon: "location-outline" },
  square: { name: "Square", icon: "location-outline" },
  landmark: { name: "Landmark", icon: "location-outline" },
  park: { name: "Park", icon: "leaf-outline" },
  hill: { name: "Hill", icon: "leaf-outline" },
  quarter: { name: "Quarter", icon: "map-outline" },
};

/** "Metro M2 M3 · Budapest", or an area's "8 statues". */
export const describeDestination = (destination: Place | Area): string =>
  "kind" in destination
    ? `${[KINDS[destination.kind].name, ...destination.lines].join(" ")} · ${destination.town}`
    : countOf(statuesAt(destination, statues).length, "statue");

export function DestinationIcon({ destination }: { destination: Place | Area }) {
  return (
    <View style={[styles.disc, { backgroundColor: useTheme().colors.surfaceMuted }]}>
      <Icon
        name={"kind" in destination ? KINDS[destination.kind].icon : "map-outline"}
        size={22}
        color="textSecondary"
      />
    </View>
  );
}

/** The search's places: the one that goes before the statues, or else those that go after them. */
export function DestinationRows({ leading }: { leading?: boolean }) {
  const results = useSearch((search) => search.results);
  if (!results) return null;
  const best = bestDestination(results);
  const destinations = leading
    ? best
      ? [best]
      : []
    : results.places.filter((place) => place !== best);
  return destinations.map((destination, index) => (
    <LinkRow
      key={index}
      title={destination.name}
      detail={describeDestination(destination)}
      leading={<DestinationIcon destination={destination} />}
      onPress={() => chooseDestination(destination)}
    />
  ));
}

const styles = StyleSheet.create({
  disc: {
    width: size.touch,
    height: size.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
});
