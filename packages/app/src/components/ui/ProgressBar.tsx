import { StyleSheet, View } from "react-native";
import { radii } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

/** A progress bar. `share` runs from 0 to 1. */
export function ProgressBar({ share, label }: { share: number; label: string }) {
  const { colors } = useTheme();
  const percent = Math.floor(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, alignSelf: "stretch", borderRadius: radii.full, overflow: "hidden" },
  fill: { height: "100%" },
});
