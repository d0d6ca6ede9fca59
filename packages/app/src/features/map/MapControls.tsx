import { memo, useState } from "react";
import { StyleSheet } from "react-native";
import { Frame } from "@/components/ui/elements";
import { IconButton } from "@/components/ui/IconButton";
import { space } from "@/theme/measures";
import { Legend } from "./Legend";
import type { CameraMoves } from "./useMapCamera";

export const MapControls = memo(function MapControls({ moves }: { moves: CameraMoves }) {
  const [explaining, setExplaining] = useState(false);
  return (
    <Frame style={styles.column}>
      <IconButton floating icon="information" label="Legend" onPress={() => setExplaining(true)} />
      <IconButton floating icon="add" label="Zoom in" onPress={() => moves.zoomBy(1)} />
      <IconButton floating icon="remove" label="Zoom out" onPress={() => moves.zoomBy(-1)} />
      {explaining && <Legend onClose={() => setExplaining(false)} />}
    </Frame>
  );
});

const styles = StyleSheet.create({
  column: {
    position: "absolute",
    top: space.sm,
    right: space.md,
    gap: space.sm,
    pointerEvents: "box-none",
  },
});
