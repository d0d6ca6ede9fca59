import { nearestStation, stationName } from "@statue-hunt/core/catalogue/place";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import { circleBox } from "@statue-hunt/core/geo/box";
import { formatDistance } from "@statue-hunt/core/geo/wording";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { usePlaces } from "@/catalogue/places";
import { AfterPaint } from "@/components/map/AfterPaint";
import { StatueMap } from "@/components/map/StatueMap";
import { toPin } from "@/components/map/toPin";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { Icon } from "@/components/ui/Icon";
import { Grow, Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { showOnMap } from "@/stores/mapTab";
import { radii } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

const SURROUNDINGS_METRES = 150;

export function StatuePlace({ statue, found }: { statue: Statue; found: boolean }) {
  const { colors } = useTheme();

  function viewOnMap() {
    showOnMap(statue.id);
    router.dismissTo("/");
  }

  return (
    <Section title="On the map">
      <NearestStation statue={statue} />
      <View
        style={[styles.map, { borderColor: colors.border, backgroundColor: colors.surfaceMuted }]}
      >
        <AfterPaint>
          <StatueMap
            label={`Map around ${statue.title}`}
            start={{ fit: circleBox(statue, Math.max(SURROUNDINGS_METRES, statue.accuracyMetres)) }}
            pins={[toPin(statue, found)]}
            selectedId={statue.id}
            interactive={false}
          />
        </AfterPaint>
      </View>
      <Button title="View on map" icon="map-outline" onPress={viewOnMap} />
    </Section>
  );
}

function NearestStation({ statue }: { statue: Statue }) {
  const nearest = nearestStation(usePlaces(), statue);
  if (!nearest) return null;
  const { station, metres } = nearest;
  return (
    <Row gap="md">
      <Icon name={station.kind === "metro" ? "subway-outline" : "train-outline"} size={24} />
      <Grow>
        <Text variant="strong">{stationName(station)}</Text>
        <Text variant="caption" color="textMuted">
          {`Nearest station, ${formatDistance(metres)} away in a straight line`}
        </Text>
      </Grow>
    </Row>
  );
}

const styles = StyleSheet.create({
  map: { height: 200, borderWidth: 1, borderRadius: radii.md, overflow: "hidden" },
});
