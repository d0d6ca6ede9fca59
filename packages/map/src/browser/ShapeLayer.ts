import Layer from "ol/layer/Layer";
import type { FrameState } from "ol/Map";
import { projector, type Viewport } from "../camera/projection";
import { shapePath } from "../scene/shapePath";
import type { Shape } from "../scene/shapes";
import { sheetFor, sheetServes } from "../scene/sheet";
import { viewportOf } from "./olCamera";

/** Paints shapes on a canvas, at a fraction of the download that a vector layer costs. */
export class ShapeLayer extends Layer {
  private readonly canvas = document.createElement("canvas");
  /** Given a bare canvas, OpenLayers paints the next layer on it, at the wrong scale. */
  private readonly element = document.createElement("div");
  private shapesFor: (viewport: Viewport) => Shape[] = () => [];

  private sheet: Viewport | null = null;

  constructor(zIndex: number) {
    super({ zIndex });
    this.canvas.style.cssText = "position:absolute;will-change:transform";
    this.element.append(this.canvas);
  }

  show(shapesFor: (viewport: Viewport) => Shape[]) {
    this.shapesFor = shapesFor;
    this.sheet = null;
    this.changed();
  }

  override render(frame: FrameState) {
    const viewport = viewportOf(frame);
    const isZooming = this.sheet && this.sheet.camera.zoom !== viewport.camera.zoom;
    if (!this.sheet || !sheetServes(this.sheet, viewport)) {
      // A zoom paints every frame afresh, so it has no use for a margin.
      this.sheet = isZooming ? viewport : sheetFor(viewport);
      this.paint(this.sheet, frame.pixelRatio);
    }
    const { x, y } = projector(viewport)(this.sheet.camera);
    this.canvas.style.transform = `translate(${x - this.sheet.width / 2}px,${y - this.sheet.height / 2}px)`;
    return this.element;
  }

  private paint(sheet: Viewport, pixelRatio: number) {
    const shapes = this.shapesFor(sheet).filter((shape) => shape.lines.length > 0);
    this.canvas.hidden = shapes.length === 0;
    const pen = shapes.length > 0 && this.canvas.getContext("2d");
    if (!pen) return;
    // Setting the size also clears the canvas.
    this.canvas.width = sheet.width * pixelRatio;
    this.canvas.height = sheet.height * pixelRatio;
    this.canvas.style.width = `${sheet.width}px`;
    pen.scale(pixelRatio, pixelRatio);
    pen.lineCap = pen.lineJoin = "round";
    for (const shape of shapes) {
      const path = new Path2D(shapePath(shape, sheet));
      pen.fillStyle = pen.strokeStyle = shape.colour;
      if (shape.fillOpacity) {
        pen.globalAlpha = shape.fillOpacity;
        pen.fill(path);
        pen.globalAlpha = 1;
      }
      pen.lineWidth = shape.width;
      pen.setLineDash(shape.dash ?? []);
      pen.stroke(path);
    }
  }
}
