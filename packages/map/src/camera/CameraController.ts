import type { Box, Point } from "@statue-hunt/core/geo/types";
import type { Camera, Insets, MapHandle, MapViewProps, ZoomLimits } from "../types";
import { centring, fitting, type Framing, zoomed } from "./framing";
import { clusterZoom, looksSame, pointsApart, type Size, type Viewport } from "./projection";

/** How a renderer moves its camera. It reports back through `moved` and `rested`. */
type Drive = (camera: Camera, milliseconds: number) => void;

interface Observer {
  onRest(viewport: Viewport): void;
  onGrab(): void;
}

/** Markers are kept this many points beyond each edge, and topped up in small steps during a pan. */
export const MARKER_OVERSCAN = 56;
const REDRAW_AFTER = 40;
/** Labels cost more, so a pan carries them along for this far before they are laid out again. */
const RELABEL_AFTER = 280;
const FLIGHT_MS = 350;
/** A longer flight would be a blur, and would fetch every tile on the way. */
const LONGEST_FLIGHT = 2000;
/** A screen is called focused as it starts to slide in, while its map is still covered. */
const SLIDE_IN_MS = 600;
/** Until a zoom ends, sheets are stretched by up to this many zooms, and shrunk by this many. */
const STRETCH = { most: 1.5, least: -0.5 };

/** The viewport that the scene is worked out for. It changes far less often than the camera. */
export interface SceneViewport extends Viewport {
  /** The zoom to draw the ground at. */
  sheetZoom: number;
  /** The viewport to lay the labels out for. */
  labelled: Viewport;
}

/** Owns the camera, so that it follows the same rules on every renderer and outlives each. */
export class CameraController implements MapHandle {
  /** The system asks for reduced motion. */
  private isStill = false;
  private live: Viewport;
  private coveredUntil = 0;
  private drawn: SceneViewport;
  /** The app's last request, until the user takes over. */
  private framing: Framing | null;
  private destination: Camera | null = null;
  private drive: Drive | null = null;
  private insets: Insets;
  private readonly drawListeners = new Set<() => void>();
  private observer: Observer | null = null;
  private lastRest: Viewport | null = null;

  constructor(start: MapViewProps["start"], size: Size, insets: Insets) {
    const unplaced = { ...size, camera: { lat: 0, lon: 0, zoom: 0 } };
    const camera = "fit" in start ? fitting(start.fit, start)(unplaced, insets) : start;
    this.framing = "fit" in start ? fitting(start.fit, start) : null;
    this.insets = insets;
    this.live = { ...size, camera };
    this.drawn = { ...this.live, sheetZoom: camera.zoom, labelled: this.live };
  }

  camera = (): Camera => this.live.camera;

  sceneViewport = (): SceneViewport => this.drawn;

  onRedraw = (listener: () => void) => {
    this.drawListeners.add(listener);
    return () => void this.drawListeners.delete(listener);
  };

  observe(observer: Observer) {
    this.observer = observer;
    this.lastRest = this.live;
    observer.onRest(this.live);
  }

  /** Hands the camera to a renderer, until the returned function is called. */
  attach(drive: Drive) {
    this.drive = drive;
    this.go(this.destination ?? this.live.camera, 0);
    return () => {
      if (this.drive === drive) this.drive = null;
    };
  }

  flyTo = (centre: Point, zoom = this.heading().zoom) => this.frame(centring(centre, zoom));

  fit = (box: Box, limits?: ZoomLimits) => this.frame(fitting(box, limits));

  zoomBy = (steps: number) => {
    this.frame(zoomed(this.heading(), steps, this.insets));
    this.framing = null;
  };

  frame(framing: Framing) {
    this.framing = framing;
    const from = this.live.camera;
    const to = framing({ ...this.live, camera: this.heading() }, this.insets);
    const isNear = pointsApart(from, to, Math.min(from.zoom, to.zoom)) < LONGEST_FLIGHT;
    // On iOS, Mapbox cancels a flight while its map is covered.
    const isSeen = performance.now() >= this.coveredUntil;
    this.go(to, isNear && isSeen && !this.isStill ? FLIGHT_MS : 0);
  }

  /** A hidden map has no size, and keeps its last one. */
  resize({ width, height }: Size) {
    const isSame = width === this.live.width && height === this.live.height;
    if (isSame || width === 0 || height === 0) return;
    this.live = { camera: this.heading(), width, height };
    this.go(this.framing?.(this.live, this.insets) ?? this.live.camera, 0);
  }

  /** A sheet that opens must not cover what was just asked for. One that closes moves nothing. */
  cover(insets: Insets) {
    const grew = insets.top > this.insets.top || insets.bottom > this.insets.bottom;
    this.insets = insets;
    if (grew && this.framing) this.frame(this.framing);
  }

  setStill = (isStill: boolean) => {
    this.isStill = isStill;
  };

  setInFront(isInFront: boolean) {
    this.coveredUntil = isInFront
      ? Math.min(this.coveredUntil, performance.now() + SLIDE_IN_MS)
      : Infinity;
    if (!isInFront && this.destination) this.go(this.destination, 0);
  }

  grabbed = () => {
    this.framing = this.destination = null;
    this.observer?.onGrab();
  };

  moved = (camera: Camera) => {
    this.live = { ...this.live, camera };
    const { camera: before, sheetZoom, labelled } = this.drawn;
    const hasZoomed =
      clusterZoom(camera.zoom) !== clusterZoom(before.zoom) || before.zoom - camera.zoom > 0.2;
    if (!hasZoomed && pointsApart(before, camera, camera.zoom) <= REDRAW_AFTER) return;
    const stretch = camera.zoom - sheetZoom;
    const keepsLabels =
      !hasZoomed && pointsApart(labelled.camera, camera, camera.zoom) < RELABEL_AFTER;
    this.redraw(
      stretch > STRETCH.least && stretch < STRETCH.most ? sheetZoom : camera.zoom,
      keepsLabels ? labelled : this.live,
    );
  };

  rested = (camera: Camera) => {
    this.destination = null;
    this.live = { ...this.live, camera };
    const { sheetZoom, labelled } = this.drawn;
    const areSheetsSharp = Math.abs(camera.zoom - sheetZoom) < 1e-6;
    if (!areSheetsSharp || !looksSame(this.drawn, this.live) || !looksSame(labelled, this.live))
      this.redraw(areSheetsSharp ? sheetZoom : camera.zoom, this.live);
    if (this.lastRest && looksSame(this.lastRest, this.live)) return;
    this.lastRest = this.live;
    this.observer?.onRest(this.live);
  };

  private heading(): Camera {
    return this.destination ?? this.live.camera;
  }

  private go(camera: Camera, milliseconds: number) {
    this.destination = camera;
    this.drive?.(camera, milliseconds);
    if (milliseconds === 0) this.rested(camera);
  }

  private redraw(sheetZoom: number, labelled: Viewport) {
    this.drawn = { ...this.live, sheetZoom, labelled };
    for (const listener of this.drawListeners) listener();
  }
}
