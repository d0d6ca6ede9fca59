import type { Box, Point } from "@statue-hunt/core/geo/types";
import type { MapViewProps, Source } from "@statue-hunt/map/types";
import { MapView } from "@statue-hunt/map/view";
import { useEffect, useState } from "react";
import { type GestureResponderEvent, Platform, StyleSheet, View } from "react-native";
import { loadGuideMap, useGuideMap } from "@/catalogue/guideMap";
import { CompassWatch } from "@/components/position/CompassWatch";
import { isDoubleTap } from "@/services/doubleTap";
import { useInFront } from "@/services/useInFront";
import { useCompass } from "@/stores/compass";
import { useConnection } from "@/stores/connection";
import { useStoredStreets, useTileSource } from "@/stores/packs";
import { fixSource, usePosition } from "@/stores/position";
import { size, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { GridBanner } from "./GridBanner";

type StatueMapProps = Omit<
  MapViewProps,
  | "dark"
  | "tiles"
  | "tilesReachable"
  | "guide"
  | "user"
  | "heading"
  | "inFront"
  | "onBackgroundChange"
>;

const NO_INSETS = { top: 0, bottom: 0 };
/** The pill, without the rest of its touch target. */
const BANNER_HEIGHT = 34;
/** The cone turns in steps of this many degrees, so that a trembling hand redraws nothing. */
const HEADING_STEP = 5;

const headingSource: Source<number> = {
  get() {
    const { heading } = useCompass.getState();
    return heading && Math.round(heading.degrees / HEADING_STEP) * HEADING_STEP;
  },
  subscribe: useCompass.subscribe,
};

/** The second half of a double tap on a pin then leaves alone what has opened under the finger. */
function noteTap({ nativeEvent: { pageX, pageY, timestamp }, timeStamp }: GestureResponderEvent) {
  isDoubleTap({ pageX, pageY, timestamp: timestamp ?? timeStamp });
}

// Captured on a phone, because Mapbox's markers stop a touch from bubbling.
const NOTE_TAPS = Platform.OS === "web" ? { onClick: noteTap } : { onTouchEndCapture: noteTap };

/** The map with this app's guide map, tiles, theme and position, and the banner for missing tiles. */
export function StatueMap({ onCameraRest, insets = NO_INSETS, ...props }: StatueMapProps) {
  const [view, setView] = useState<{ centre: Point; visible: Box } | null>(null);
  const tiles = useTileSource();
  const [onGrid, setOnGrid] = useState(tiles.kind === "none");
  const stored = useStoredStreets(view);
  const online = useConnection((connection) => connection.online);
  const hasFix = usePosition(({ fix }) => fix !== null);
  const inFront = useInFront();

  // A first visit may lose its connection between the app and the guide map.
  useEffect(() => {
    if (online) loadGuideMap().catch(() => {});
  }, [online]);

  // With no source there were never any tiles to miss, until the device is offline as well.
  const lacksTiles = !stored.atCentre || (onGrid && (!online || tiles.kind !== "none"));
  const showsHeading = hasFix && inFront && props.interactive !== false;
  return (
    <View style={styles.frame}>
      <View style={styles.frame} {...NOTE_TAPS}>
        <MapView
          {...props}
          dark={useTheme().dark}
          guide={useGuideMap()}
          tiles={tiles}
          tilesReachable={stored.inView}
          user={fixSource}
          heading={showsHeading ? headingSource : undefined}
          inFront={inFront}
          insets={lacksTiles ? { ...insets, banner: BANNER_HEIGHT } : insets}
          onBackgroundChange={(background) => setOnGrid(background === "grid")}
          onCameraRest={(camera, visible) => {
            setView({ centre: camera, visible });
            onCameraRest?.(camera, visible);
          }}
        />
      </View>
      {showsHeading && <CompassWatch />}
      {lacksTiles && (
        <View aria-live="polite" style={[styles.banner, { top: insets.top }]}>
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
