import { Camera as MapboxCamera, type MapState, MapView } from "@rnmapbox/maps";
import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_ZOOM, MIN_ZOOM } from "../camera/projection";
import { MapFooter } from "../parts/MapFooter";
import { footerArea } from "../scene/useLabels";
import type { RendererProps } from "../scene/useScene";
import type { Background } from "../types";
import { MAPBOX_COLORS, MapboxContent } from "./MapboxContent";
import { MAPBOX_STYLE_URL } from "./setup";
import { StreetWatch } from "./StreetWatch";
import { useMapboxCamera } from "./useMapboxCamera";

const LOGO = { width: 92, height: 28, margin: 8 };

interface MapboxMapProps extends RendererProps {
  /** While it has no streets, the map waits under the grid. */
  isShown: boolean;
  onStyle(): void;
  onBackground(background: Background): void;
}

export function MapboxMap({ isShown, onStyle, onBackground, ...props }: MapboxMapProps) {
  const { scene, interactive = true } = props;
  const { controller, viewport, pressBackground } = scene;
  const [hasStyle, setHasStyle] = useState(false);
  const [streets] = useState(() => new StreetWatch(controller.sceneViewport, onBackground));
  const follow = useCallback((map: MapView | null) => streets.follow(map), [streets]);
  const { camera, start, onMoved } = useMapboxCamera(scene, isShown, hasStyle);
  const bottom = footerArea(props).bottom + LOGO.margin;

  const events = {
    onDidFinishLoadingStyle() {
      setHasStyle(true);
      onStyle();
      streets.lookSoon();
    },
    onCameraChanged(state: MapState) {
      onMoved(state);
      if (hasStyle) streets.lookSoon();
    },
    onMapIdle() {
      if (hasStyle && !isShown) void streets.look();
    },
  };

  return (
    <View aria-hidden={!isShown} collapsable={false} style={StyleSheet.absoluteFill}>
      <MapView
        ref={follow}
        style={StyleSheet.absoluteFill}
        styleURL={MAPBOX_STYLE_URL}
        projection="mercator"
        // A still map lies in a scrolling page, which Android's SurfaceView does not follow.
        surfaceView={interactive}
        scrollEnabled={interactive}
        zoomEnabled={interactive}
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        // Mapbox's terms require both, and the attribution button holds the telemetry choice.
        logoEnabled
        attributionEnabled
        logoPosition={{ bottom, left: LOGO.margin }}
        attributionPosition={{ bottom, left: LOGO.margin + LOGO.width }}
        onPress={pressBackground}
        {...events}
      >
        <MapboxCamera
          ref={camera}
          defaultSettings={start}
          minZoomLevel={MIN_ZOOM}
          maxZoomLevel={MAX_ZOOM}
        />
        {isShown && <MapboxContent {...props} />}
      </MapView>
      {isShown && (
        <MapFooter
          camera={viewport.camera}
          credits={[]}
          colors={MAPBOX_COLORS}
          bottom={bottom + LOGO.height}
        />
      )}
    </View>
  );
}
