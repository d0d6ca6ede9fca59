import { memo } from "react";
import { StyleSheet } from "react-native";
import { openOfflineMaps } from "@/components/layout/openScreen";
import { Pill } from "@/components/ui/Pill";
import { Tappable } from "@/components/ui/Tappable";
import { space } from "@/theme/measures";
import { LARGEST_IN_BAR } from "@/theme/typeScale";

const TEXT = "Map tiles unavailable offline";

/** It leads to the downloads, which offer the streets or say why there are none. */
export const GridBanner = memo(function GridBanner() {
  return (
    <Tappable label={`${TEXT}, see offline maps`} onPress={openOfflineMaps} style={styles.target}>
      <Pill
        tone="caution"
        icon="grid-outline"
        text={TEXT}
        trailingIcon="chevron-forward"
        maxFontSizeMultiplier={LARGEST_IN_BAR}
      />
    </Tappable>
  );
});

const styles = StyleSheet.create({ target: { maxWidth: "100%", paddingTop: space.sm } });
