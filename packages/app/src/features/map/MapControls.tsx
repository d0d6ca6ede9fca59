import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { spacing } from "@/theme/tokens";
import { Legend } from "./Legend";
import type { CameraMoves } from "./useMapCamera";

export function MapControls({ moves }: { moves: CameraMoves }) {
  const [explaining, setExplaining] = useState(false);
  return (
    <View style={styles.column}>
      <IconButton floating icon="information" label="Legend" onPress={() => setExplaining(true)} />
      <IconButton floating repeatable icon="add" label="Zoom in" onPress={() => moves.zoomBy(1)} />
      <IconButton
        floating
        repeatable
        icon="remove"
        label="Zoom out"
        onPress={() => moves.zoomBy(-1)}
      />
      {explaining && <Legend onClose={() => setExplaining(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: "absolute",
    top: spacing.sm,
    right: spacing.md,
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
});
