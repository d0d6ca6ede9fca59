import { StyleSheet } from "react-native";
import { openOfflineMaps } from "@/services/navigation";
import { Pill } from "@/components/ui/Pill";
import { Pressable } from "@/components/ui/Pressable";
import { spacing } from "@/theme/tokens";
import { LARGEST_IN_BAR } from "@/theme/typography";

const TEXT = "Map tiles unavailable offline";

/** It leads to the downloads, which offer the streets or say why there are none. */
export function GridBanner() {
  return (
    <Pressable label={`${TEXT}, see offline maps`} onPress={openOfflineMaps} style={styles.target}>
      <Pill
        tone="warning"
        icon="grid-outline"
        text={TEXT}
        trailingIcon="chevron-forward"
        maxFontSizeMultiplier={LARGEST_IN_BAR}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({ target: { maxWidth: "100%", paddingTop: spacing.sm } });
