import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import type { Aim } from "./useAim";

/** The distance, and the arrow in words. It keeps its height while either is unknown. */
export function Readout({ aim, compact }: { aim: Aim | null; compact?: boolean }) {
  const align = !compact && styles.centred;
  return (
    <View style={styles.readout}>
      <Text
        variant={compact ? "title" : "readout"}
        maxFontSizeMultiplier={1.5}
        style={[styles.figures, align]}
      >
        {aim?.readout ?? "– m"}
      </Text>
      <Text variant={compact ? "strong" : "heading"} color="textSecondary" style={align}>
        {aim?.arrow?.direction ?? "finding the way"}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flexShrink: 1 },
  figures: { fontVariant: ["tabular-nums"] },
  centred: { textAlign: "center" },
});
