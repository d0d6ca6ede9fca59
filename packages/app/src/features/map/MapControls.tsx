import { useState } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { radii, shadows, size, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import type { Locating } from "./useLocating";
import { usePanels } from "./usePanels";

interface MapControlsProps extends Pick<ViewProps, "onLayout"> {
  /** The height that they may take. The legend gives way first, then the zoom buttons. */
  room: number;
  locating: Locating;
  onZoom(steps: number): void;
}

/** The column of round buttons at the map's right edge, within reach of a thumb. */
export function MapControls({ room, locating, onZoom, onLayout }: MapControlsProps) {
  const { colors } = useTheme();
  const [explaining, setExplaining] = useState(false);
  const panels = usePanels();
  const buttons = room / (size.floating + spacing.sm);
  return (
    <View style={styles.column} onLayout={onLayout}>
      {buttons >= 4 && (
        <IconButton
          floating
          icon="information"
          label="Legend"
          onPress={() => setExplaining(true)}
        />
      )}
      {buttons >= 3 && (
        <View
          style={[
            styles.pair,
            { backgroundColor: colors.floating, borderColor: colors.floatingBorder },
          ]}
        >
          <IconButton repeatable icon="add" label="Zoom in" onPress={() => onZoom(1)} />
          <View style={[styles.divider, { backgroundColor: colors.floatingBorder }]} />
          <IconButton repeatable icon="remove" label="Zoom out" onPress={() => onZoom(-1)} />
        </View>
      )}
      <IconButton
        floating
        icon={locating.waiting ? "close" : "locate"}
        label={locating.waiting ? "Stop looking for my position" : "Show my position"}
        onPress={locating.waiting ? locating.stopWaiting : locating.showUser}
      />
      {explaining && panels && <panels.Legend onClose={() => setExplaining(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm, paddingBottom: spacing.sm, pointerEvents: "box-none" },
  pair: { borderWidth: 1, borderRadius: radii.full, ...shadows.floating },
  divider: { height: 1, marginHorizontal: spacing.sm },
});
