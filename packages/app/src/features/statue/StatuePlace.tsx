import { isApproximate } from "@statue-hunt/core/catalogue/statue";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import { circleBox } from "@statue-hunt/core/geo/box";
import { router } from "expo-router";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { AfterPaint } from "@/components/map/AfterPaint";
import { StatueMap } from "@/components/map/StatueMap";
import { toPin } from "@/components/map/toPin";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { Figure } from "@/components/ui/Figure";
import { Section } from "@/components/ui/Section";
import { showOnMap } from "@/stores/mapTab";
import { radii } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { approximateHint } from "@/components/statue/statueWording";

const SURROUNDINGS_METRES = 60;

export function StatuePlace({ statue, found }: { statue: Statue; found: boolean }) {
  const { colors } = useTheme();
  const pins = useMemo(() => [toPin(statue, found)], [statue, found]);

  function viewOnMap() {
    showOnMap(statue.id);
    router.dismissTo("/");
  }

  return (
    <Section title="Where to look">
      <Text variant="strong">{statue.addressHint}</Text>
      {statue.spot && <Text>{statue.spot}</Text>}
      {isApproximate(statue) && (
        <Figure icon="scan-circle-outline" text={approximateHint(statue)} />
      )}
      <View
        style={[styles.map, { borderColor: colors.border, backgroundColor: colors.surfaceMuted }]}
      >
        <AfterPaint>
          <StatueMap
            label={`Map around ${statue.title}`}
            start={{ fit: circleBox(statue, Math.max(SURROUNDINGS_METRES, statue.accuracyMetres)) }}
            pins={pins}
            selectedId={statue.id}
            interactive={false}
          />
        </AfterPaint>
      </View>
      <Button title="View on map" icon="map-outline" onPress={viewOnMap} />
    </Section>
  );
}

const styles = StyleSheet.create({
  map: { height: 200, borderWidth: 1, borderRadius: radii.md, overflow: "hidden" },
});
