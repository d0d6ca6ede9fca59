import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { GridMap } from "./grid/GridMap";
import { MapboxOrGrid } from "./mapbox/MapboxOrGrid";
import { useScene } from "./scene/useScene";
import type { MapViewProps } from "./types";

export function MapView({ ref, ...props }: MapViewProps) {
  const { label, tiles, tilesReachable, interactive = true } = props;
  const scene = useScene(props, ref);
  const { controller, reportBackground } = scene;
  const token = tiles.kind === "mapbox" && tilesReachable ? tiles.token.trim() : "";
  useEffect(() => {
    if (!token) reportBackground("grid");
  }, [token, reportBackground]);

  return (
    <View
      aria-label={label}
      {...(!interactive && { accessible: true, role: "img" })}
      style={styles.frame}
      onLayout={({ nativeEvent }) => controller.resize(nativeEvent.layout)}
    >
      {token ? (
        <MapboxOrGrid key={token} token={token} {...props} scene={scene} />
      ) : (
        <GridMap {...props} scene={scene} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: "hidden" } });
