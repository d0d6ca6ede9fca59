import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { space } from "@/theme/measures";
import { Legend } from "./Legend";
import type { CameraMoves } from "./useMapCamera";

export function MapControls({ moves }: { moves: CameraMoves }) {
  const [explaining, setExplaining] = useState(false);
  return (
    <View style={styles.column}>
      <IconButton floating icon="information" label="Legend" onPress={() => setExplaining(true)} />
      <IconButton floating icon="add" label="Zoom in" onPress={() => moves.zoomBy(1)} />
      <IconButton floating icon="remove" label="Zoom out" onPress={() => moves.zoomBy(-1)} />
      {explaining && <Legend onClose={() => setExplaining(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: "absolute",
    top: space.sm,
    right: space.md,
    gap: space.sm,
    pointerEvents: "box-none",
  },
});
