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
import { revealing } from "../camera/framing";
import { MARKER_OVERSCAN, CameraController } from "../camera/CameraController";
import { type Viewport, visibleBox, widened } from "../camera/projection";
import type { Background, MapViewProps, Pin } from "../types";
import type { Label } from "./labels";
import type { Marker } from "./markers";
import { PinIndex } from "./PinIndex";
import { type Sheet, sheetsOver } from "./sheets";
import { opening, pinsUnder } from "./taps";
import { useLabels } from "./useLabels";

/** All that a renderer draws, and what it calls when the user acts. */
export interface Scene {
  controller: CameraController;
  viewport: Viewport;
  sheets: Sheet[];
  markers: Marker[];
  labels: Label[];
  selected: Pin | undefined;
  press(marker: Marker): void;
  pressBackground(): void;
  reportBackground(background: Background): void;
}

export type RendererProps = Omit<MapViewProps, "ref"> & { scene: Scene };

export function useScene(props: Omit<MapViewProps, "ref">, ref: MapViewProps["ref"]): Scene {
  const { start, pins, selectedId, inFront = true } = props;
  const { top = 0, bottom = 0, right = 0, banner = 0 } = props.insets ?? {};
  // The window stands in for the map's size until layout, so the first render has pins.
  const [controller] = useState(() => {
    const { width, height } = Dimensions.get("window");
    return new CameraController(start, { width, height }, { top, bottom, right, banner });
  });
  const viewport = useSyncExternalStore(controller.onRedraw, controller.sceneViewport);
  const index = useMemo(() => new PinIndex(pins), [pins]);
  const selected = useMemo(() => pins.find((pin) => pin.id === selectedId), [pins, selectedId]);
  const markers = useMemo(
    () => index.markersIn(widened(viewport, MARKER_OVERSCAN), selected),
    [index, viewport, selected],
  );

  const sheets = useMemo(() => sheetsOver(viewport, viewport.sheetZoom), [viewport]);
  const [hasStreets, setHasStreets] = useState(false);
  const { labelled } = viewport;
  const labelledMarkers = useMemo(
    () => index.markersIn(widened(labelled, MARKER_OVERSCAN), selected),
    [index, labelled, selected],
  );
  const labels = useLabels(props, labelled, labelledMarkers, hasStreets);

  // The handlers below never change, so that a marker is drawn again only when it differs.
  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });

  useImperativeHandle(ref, () => controller, [controller]);
  useLayoutEffect(
    () => controller.cover({ top, bottom, right, banner }),
    [controller, top, bottom, right, banner],
  );
  useLayoutEffect(() => controller.setInFront(inFront), [controller, inFront]);
  useEffect(() => {
    controller.observe({
      onRest: (at) => latest.current.onCameraRest?.(at.camera, visibleBox(at)),
      onGrab: () => latest.current.onUserMove?.(),
    });
  }, [controller]);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(controller.setStill);
    const watch = AccessibilityInfo.addEventListener("reduceMotionChanged", controller.setStill);
    return () => watch.remove();
  }, [controller]);

  const press = useCallback(
    (marker: Marker) => {
      const props = latest.current;
      if (marker.type === "cluster") {
        props.onUserMove?.();
        return controller.frame(opening(marker));
      }
      controller.frame(revealing(marker));
      props.onPressPins?.(
        pinsUnder(marker, props.pins, controller.camera().zoom).map((pin) => pin.id),
      );
    },
    [controller],
  );
  const pressBackground = useCallback(() => latest.current.onPressBackground?.(), []);
  const reported = useRef<Background>(null);
  const reportBackground = useCallback((background: Background) => {
    if (background !== reported.current) latest.current.onBackgroundChange?.(background);
    reported.current = background;
    setHasStreets(background === "streets");
  }, []);

  return {
    controller,
    viewport,
    sheets,
    markers,
    labels,
    selected,
    press,
    pressBackground,
    reportBackground,
  };
}
