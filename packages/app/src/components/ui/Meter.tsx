import { StyleSheet } from "react-native";
import { corner } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";
import { Frame } from "./elements";

/** A progress bar. `share` runs from 0 to 1. */
export function Meter({ share, label }: { share: number; label: string }) {
  const palette = usePalette();
  const percent = Math.floor(Math.min(1, Math.max(0, share)) * 100);
  return (
    <Frame
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: palette.line }]}
    >
      <Frame style={[styles.fill, { width: `${percent}%`, backgroundColor: palette.accent }]} />
    </Frame>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, alignSelf: "stretch", borderRadius: corner.round, overflow: "hidden" },
  fill: { height: "100%" },
});
