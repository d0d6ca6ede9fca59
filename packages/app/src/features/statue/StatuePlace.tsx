import { isApproximate } from "@statue-hunt/core/catalogue/statue";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import { circleBox } from "@statue-hunt/core/geo/box";
import { router } from "expo-router";
import { memo, useMemo } from "react";
import { StyleSheet } from "react-native";
import { StatueMap } from "@/components/map/StatueMap";
import { toPin } from "@/components/map/toPin";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import { Frame } from "@/components/ui/elements";
import { Figure } from "@/components/ui/Figure";
import { Section } from "@/components/ui/Section";
import { showOnMap } from "@/stores/mapTab";
import { corner } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";
import { approximateHint } from "@/components/statue/statueWording";

const SURROUNDINGS_METRES = 60;

export const StatuePlace = memo(function StatuePlace({
  statue,
  found,
}: {
  statue: Statue;
  found: boolean;
}) {
  const palette = usePalette();
  const pins = useMemo(() => [toPin(statue, found)], [statue, found]);

  function viewOnMap() {
    showOnMap(statue.id);
    router.dismissTo("/");
  }

  return (
    <Section title="Where to look">
      <Copy kind="strong">{statue.addressHint}</Copy>
      {statue.spot && <Copy>{statue.spot}</Copy>}
      {isApproximate(statue) && (
        <Figure icon="scan-circle-outline" text={approximateHint(statue)} />
      )}
      <Frame style={[styles.map, { borderColor: palette.line, backgroundColor: palette.well }]}>
        <StatueMap
          label={`Map around ${statue.title}`}
          start={{ fit: circleBox(statue, Math.max(SURROUNDINGS_METRES, statue.accuracyMetres)) }}
          pins={pins}
          selectedId={statue.id}
          interactive={false}
        />
      </Frame>
      <Button title="View on map" icon="map-outline" onPress={viewOnMap} />
    </Section>
  );
});

const styles = StyleSheet.create({
  map: { height: 200, borderWidth: 1, borderRadius: corner.md, overflow: "hidden" },
});
