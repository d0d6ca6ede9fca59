import { easeOut } from "ol/easing";
import DoubleClickZoom from "ol/interaction/DoubleClickZoom";
import DragPan from "ol/interaction/DragPan";
import KeyboardPan from "ol/interaction/KeyboardPan";
import KeyboardZoom from "ol/interaction/KeyboardZoom";
import MouseWheelZoom from "ol/interaction/MouseWheelZoom";
import PinchZoom from "ol/interaction/PinchZoom";
import Kinetic from "ol/Kinetic";
import OlMap from "ol/Map";
import { EXTENT } from "ol/proj/epsg3857";
import View from "ol/View";
import { revealing } from "../camera/framing";
import type { CameraController } from "../camera/CameraController";
import { MAX_ZOOM, MIN_ZOOM } from "../camera/projection";
import type { Scene } from "../scene/useScene";
import type { Camera } from "../types";
import { LabelElements } from "./LabelElements";
import { MarkerElements, type MarkerEvents } from "./MarkerElements";
import { cameraOf, centreOf, resolutionAt } from "./olCamera";
import { PinnedLayer } from "./PinnedLayer";
import { SheetLayer } from "./SheetLayer";

/** A finger that slips by fewer points than this has still tapped. */
const TAP_SLOP = 6;
const MOVING_KEYS = /^(Arrow.*|\+|-)$/;

function gestures() {
  const duration = matchMedia("(prefers-reduced-motion: reduce)").matches ? 0 : 200;
  return [
    new DoubleClickZoom({ duration }),
    new DragPan(duration ? { kinetic: new Kinetic(-0.005, 0.05, 100) } : {}),
    new PinchZoom({ duration }),
    new KeyboardPan({ duration: duration / 2 }),
    new KeyboardZoom({ duration }),
    new MouseWheelZoom({ duration }),
  ];
}

/** The OpenLayers map and its layers, tied to the camera. Street tiles go in at z-index 1. */
export class BrowserMap {
  readonly ground = new SheetLayer(0);
  readonly shapes = new SheetLayer(2);
  readonly pinned = new PinnedLayer(3);
  readonly labels: LabelElements;
  readonly markers: MarkerElements;
  readonly ol: OlMap;
  /** A drag that starts on a pin carries the pin along, so the browser ends it with a click. */
  private wasDragged = false;
  private readonly controller: CameraController;
  private readonly interactive: boolean;

  constructor({ controller, press, pressBackground }: Scene, interactive: boolean) {
    this.controller = controller;
    this.interactive = interactive;
    const events = interactive ? this.markerEvents(press) : null;
    this.labels = new LabelElements(this.pinned, events);
    this.markers = new MarkerElements(this.pinned, events);
    const view = new View({
      resolutions: Array.from({ length: MAX_ZOOM + 1 }, (_, zoom) => resolutionAt(zoom)),
      minZoom: MIN_ZOOM,
      extent: EXTENT,
      constrainOnlyCenter: true,
      multiWorld: true,
      enableRotation: false,
      smoothResolutionConstraint: false,
      smoothExtentConstraint: false,
    });
    const layers = [this.ground, this.shapes, this.pinned];
    const ol = new OlMap({ view, layers, controls: [], interactions: [], moveTolerance: TAP_SLOP });
    this.ol = ol;

    ol.on("change:size", () => {
      const [width = 0, height = 0] = ol.getSize() ?? [];
      controller.resize({ width, height });
    });
    ol.on("postrender", () => controller.moved(cameraOf(view.getState())));
    ol.on("moveend", () => view.getAnimating() || controller.rested(cameraOf(view.getState())));
    ol.on("pointerdrag", () => {
      if (!this.wasDragged) controller.grabbed();
      this.wasDragged = true;
    });
    ol.on("dblclick", controller.grabbed);
    ol.on("click", ({ originalEvent: { target } }) => {
      if (!(target instanceof Node && this.pinned.element.contains(target))) pressBackground();
    });
  }

  /** Shows the map in an element, until the returned function is called. */
  mount(element: HTMLElement) {
    const { ol, controller, interactive } = this;
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: true };
    element.addEventListener("pointerdown", () => (this.wasDragged = false), options);
    element.addEventListener("wheel", controller.grabbed, options);
    element.addEventListener(
      "keydown",
      ({ key }) => MOVING_KEYS.test(key) && controller.grabbed(),
      options,
    );
    ol.getInteractions().extend(interactive ? gestures() : []);
    // Focusing a pin beyond the edge would scroll an element that merely hides its overflow.
    ol.getViewport()?.style.setProperty("overflow", "clip");
    const detach = controller.attach((camera, milliseconds) => this.moveTo(camera, milliseconds));
    ol.setTarget(element);
    ol.renderSync();
    return () => {
      detach();
      listening.abort();
      ol.getInteractions().clear();
      ol.setTarget(undefined);
    };
  }

  private markerEvents(press: Scene["press"]): MarkerEvents {
    return {
      onKeyboardFocus: (marker) => this.controller.frame(revealing(marker)),
      onClick: (marker, { detail: clicks }) => {
        if (clicks > 0 && this.wasDragged) return;
        // The cluster is about to go, and would take the keyboard's place in the page with it.
        if (marker.type === "cluster") this.ol.getTargetElement()?.focus({ preventScroll: true });
        press(marker);
      },
    };
  }

  private moveTo(camera: Camera, milliseconds: number) {
    const view = this.ol.getView();
    const center = centreOf(camera);
    view.cancelAnimations();
    if (milliseconds > 0)
      return view.animate({ center, zoom: camera.zoom, duration: milliseconds, easing: easeOut });
    view.setZoom(camera.zoom);
    view.setCenter(center);
  }
}
