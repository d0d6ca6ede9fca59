import type { Point } from "@statue-hunt/core/geo/types";
import type { MapViewProps } from "@statue-hunt/map/types";
import { MapView } from "@statue-hunt/map/view";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { river } from "@/catalogue/regions";
import { useTileSource, useTilesReachable } from "@/stores/packs";
import { fixSource } from "@/stores/position";
import { size, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { GridBanner } from "./GridBanner";

type StatueMapProps = Omit<
  MapViewProps,
  | "dark"
  | "tiles"
  | "tilesReachable"
  | "river"
  | "user"
  | "heading"
  | "inFront"
  | "onBackgroundChange"
>;

/** The map with this app's tiles, theme and position, and the banner that explains the grid. */
export function StatueMap({ onCameraRest, ...props }: StatueMapProps) {
  const [centre, setCentre] = useState<Point | null>(null);
  const [onGrid, setOnGrid] = useState(false);
  return (
    <View style={styles.frame}>
      <MapView
        {...props}
        dark={useTheme().dark}
        tiles={useTileSource()}
        tilesReachable={useTilesReachable(centre)}
        river={river}
        user={fixSource}
        onBackgroundChange={(background) => setOnGrid(background === "grid")}
        onCameraRest={(camera, visible) => {
          setCentre(camera);
          onCameraRest?.(camera, visible);
        }}
      />
      {onGrid && (
        <View aria-live="polite" style={[styles.banner, { top: props.insets?.top ?? 0 }]}>
          <GridBanner />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  banner: {
    position: "absolute",
    left: spacing.sm,
    right: size.floating + spacing.lg,
    alignItems: "flex-start",
    pointerEvents: "box-none",
  },
});
