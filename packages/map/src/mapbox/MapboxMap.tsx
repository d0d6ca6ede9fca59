import { Camera as MapboxCamera, type MapState, MapView } from "@rnmapbox/maps";
import { toLonLat } from "@statue-hunt/core/geo/sphere";
import { type ComponentRef, useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { MAX_ZOOM, MIN_ZOOM } from "../camera/projection";
import { MapFooter } from "../parts/MapFooter";
import type { RendererProps } from "../scene/useScene";
import type { Camera } from "../types";
import { MAPBOX_COLOURS, MapboxContent } from "./MapboxContent";
import { MAPBOX_STYLE_URL } from "./setup";

const LOGO = { width: 92, height: 28, margin: 8 };

/** Mapbox's own idle event also waits for tiles, which may never come. */
const REST_AFTER_MS = 200;

const stopAt = (camera: Camera) => ({ centerCoordinate: toLonLat(camera), zoomLevel: camera.zoom });

const cameraOf = ({ properties: { center, zoom } }: MapState): Camera => ({
  lon: center[0] ?? 0,
  lat: center[1] ?? 0,
  zoom,
});

interface MapboxMapProps extends RendererProps {
  /** Until its style has loaded, the map waits under the grid and leaves the camera alone. */
  isLoaded: boolean;
  onLoaded(): void;
}

export function MapboxMap({ isLoaded, onLoaded, ...props }: MapboxMapProps) {
  const { scene, insets, interactive = true } = props;
  const { pilot, viewport, pressBackground } = scene;
  const camera = useRef<ComponentRef<typeof MapboxCamera>>(null);
  const isGrabbed = useRef(false);
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [start] = useState(() => stopAt(pilot.camera()));
  const bottom = (insets?.bottom ?? 0) + LOGO.margin;

  useEffect(() => {
    if (!isLoaded) return;
    const detach = pilot.attach((to, animationDuration) => {
      const animationMode = animationDuration > 0 ? "easeTo" : "none";
      camera.current?.setCamera({ ...stopAt(to), animationDuration, animationMode });
    });
    return () => {
      detach();
      clearTimeout(restTimer.current);
    };
  }, [pilot, isLoaded]);

  const onCameraChanged = (state: MapState) => {
    if (!isLoaded) return;
    if (state.gestures.isGestureActive && !isGrabbed.current) pilot.grabbed();
    isGrabbed.current = state.gestures.isGestureActive;
    pilot.moved(cameraOf(state));
    clearTimeout(restTimer.current);
    restTimer.current = setTimeout(() => {
      isGrabbed.current = false;
      pilot.rested(pilot.camera());
    }, REST_AFTER_MS);
  };

  return (
    <>
      <MapView
        style={StyleSheet.absoluteFill}
        styleURL={MAPBOX_STYLE_URL}
        projection="mercator"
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
        onDidFinishLoadingStyle={onLoaded}
        onCameraChanged={onCameraChanged}

        onPress={pressBackground}
      >
        <MapboxCamera
          ref={camera}
          defaultSettings={start}
          minZoomLevel={MIN_ZOOM}
          maxZoomLevel={MAX_ZOOM}
        />
        {isLoaded && <MapboxContent {...props} />}
      </MapView>
      {isLoaded && (
        <MapFooter
          camera={viewport.camera}
          credits={[]}
          colours={MAPBOX_COLOURS}
          bottom={bottom + LOGO.height}
        />
      )}
    </>
  );
}
