import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
} from "react";
import { AccessibilityInfo, Dimensions } from "react-native";
import { useAfterPaint } from "../afterPaint";
import { revealing } from "../camera/framing";
import { MARKER_OVERSCAN, Pilot } from "../camera/Pilot";
import { type Viewport, visibleBox, widened } from "../camera/projection";
import { ART_SIZE } from "../look/markerBox";
import type { Background, MapViewProps, Pin } from "../types";
import type { Marker } from "./markers";
import { RecentIndexes } from "./RecentIndexes";
import { opening, pinsUnder } from "./taps";

/** All that a renderer draws, and what it calls when the user acts. */
export interface Scene {
  pilot: Pilot;
  viewport: Viewport;
  markers: Marker[];
  selected: Pin | undefined;
  press(marker: Marker): void;
  pressBackground(): void;
  reportBackground(background: Background): void;
}

export type RendererProps = Omit<MapViewProps, "ref"> & { scene: Scene };

export function useScene(props: Omit<MapViewProps, "ref">, ref: MapViewProps["ref"]): Scene {
  const { start, pins, selectedId } = props;
  const { top = 0, bottom = 0, right = 0 } = props.insets ?? {};
  // The window stands in for the map's size until layout, so the first render has pins.
  const [pilot] = useState(() => {
    const { width, height } = Dimensions.get("window");
    return new Pilot(start, { width, height }, { top, bottom, right });
  });
  const viewport = useSyncExternalStore(pilot.onRedraw, pilot.sceneViewport);
  const [indexes] = useState(() => new RecentIndexes());
  const index = useMemo(() => indexes.of(pins), [indexes, pins]);
  // New pins are drawn on the screen first, and beyond its edges a frame later.
  const margin = useAfterPaint(index) === index ? MARKER_OVERSCAN : ART_SIZE / 2;
  const selected = useMemo(() => pins.find((pin) => pin.id === selectedId), [pins, selectedId]);
  const markers = useMemo(
    () => index.markersIn(widened(viewport, margin), selected),
    [index, viewport, margin, selected],
  );

  // The handlers below never change, so that a marker is drawn again only when it differs.
  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });

  useImperativeHandle(ref, () => pilot, [pilot]);
  useLayoutEffect(() => pilot.cover({ top, bottom, right }), [pilot, top, bottom, right]);
  useEffect(() => {
    pilot.observe({
      onRest: (at) => latest.current.onCameraRest?.(at.camera, visibleBox(at)),
      onGrab: () => latest.current.onUserMove?.(),
    });
  }, [pilot]);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(pilot.setStill);
    const watch = AccessibilityInfo.addEventListener("reduceMotionChanged", pilot.setStill);
    return () => watch.remove();
  }, [pilot]);

  const press = useCallback(
    (marker: Marker) => {
      const props = latest.current;
      if (marker.type === "cluster") {
        props.onUserMove?.();
        return pilot.frame(opening(marker));
      }
      pilot.frame(revealing(marker));
      props.onPressPins?.(pinsUnder(marker, props.pins, pilot.camera().zoom).map((pin) => pin.id));
    },
    [pilot],
  );
  const pressBackground = useCallback(() => latest.current.onPressBackground?.(), []);
  const reported = useRef<Background>(null);
  const reportBackground = useCallback((background: Background) => {
    if (background !== reported.current) latest.current.onBackgroundChange?.(background);
    reported.current = background;
  }, []);

  return { pilot, viewport, markers, selected, press, pressBackground, reportBackground };
}
