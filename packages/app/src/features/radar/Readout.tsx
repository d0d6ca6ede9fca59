import { StyleSheet } from "react-native";
import { Copy } from "@/components/ui/Copy";
import { Frame } from "@/components/ui/elements";
import type { Aim } from "./useAim";

/** The distance, and the arrow in words. It keeps its height while either is unknown. */
export function Readout({ aim, compact }: { aim: Aim | null; compact?: boolean }) {
  const align = !compact && styles.centred;
  return (
    <Frame style={styles.readout}>
      <Copy
        kind={compact ? "title" : "readout"}
        maxFontSizeMultiplier={1.5}
        style={[styles.figures, align]}
      >
        {aim?.readout ?? "– m"}
      </Copy>
      <Copy kind={compact ? "strong" : "heading"} colour="inkSoft" style={align}>
        {aim?.arrow?.direction ?? "finding the way"}
      </Copy>
    </Frame>
  );
}

const styles = StyleSheet.create({
  readout: { flexShrink: 1 },
  figures: { fontVariant: ["tabular-nums"] },
  centred: { textAlign: "center" },
});
