import { StyleSheet, View } from "react-native";
import { statueById } from "@/catalogue/statues";
import { useMapTab } from "@/stores/mapTab";
import { size } from "@/theme/tokens";
import { MapDock } from "./MapDock";
import { PickSheet } from "./PickSheet";
import type { CameraMoves } from "./useMapCamera";

interface MapFootProps {
  moves: CameraMoves;
  onHeight(height: number): void;
}

/** The picked statues' sheet, or else the dock. */
export function MapFoot({ moves, onHeight }: MapFootProps) {
  const picked = useMapTab((tab) => tab.pickedIds).flatMap((id) => statueById.get(id) ?? []);
  return (
    <View style={styles.bottom}>
      <View style={styles.column} onLayout={(event) => onHeight(event.nativeEvent.layout.height)}>
        {picked.length > 0 ? <PickSheet picked={picked} /> : <MapDock moves={moves} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bottom: {
    ...StyleSheet.absoluteFill,
    justifyContent: "flex-end",
    alignItems: "center",
    pointerEvents: "box-none",
  },
  column: { width: "100%", maxWidth: size.column, maxHeight: "75%", pointerEvents: "box-none" },
});
