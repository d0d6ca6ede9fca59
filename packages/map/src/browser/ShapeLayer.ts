import Layer from "ol/layer/Layer";
import type { FrameState } from "ol/Map";
import type { Viewport } from "../camera/projection";
import { shapePath } from "../scene/shapePath";
import type { Shape } from "../scene/shapes";
import { viewportOf } from "./olCamera";

/** Paints shapes on a canvas, at a fraction of the download that a vector layer costs. */
export class ShapeLayer extends Layer {
  private readonly canvas = document.createElement("canvas");
  /** Given a bare canvas, OpenLayers paints the next layer on it, at the wrong scale. */
  private readonly element = document.createElement("div");
  private shapesFor: (viewport: Viewport) => Shape[] = () => [];

  constructor(zIndex: number) {
    super({ zIndex });
    this.element.style.cssText = this.canvas.style.cssText =
      "position:absolute;width:100%;height:100%";
    this.element.append(this.canvas);
  }

  show(shapesFor: (viewport: Viewport) => Shape[]) {
    this.shapesFor = shapesFor;
    this.changed();
  }

  override render(frame: FrameState) {
    const viewport = viewportOf(frame);
    const shapes = this.shapesFor(viewport).filter((shape) => shape.lines.length > 0);
    const pen = shapes.length > 0 && this.canvas.getContext("2d");
    if (!pen) return null;
    // Setting the size also clears the canvas.
    this.canvas.width = viewport.width * frame.pixelRatio;
    this.canvas.height = viewport.height * frame.pixelRatio;
    pen.scale(frame.pixelRatio, frame.pixelRatio);
    pen.lineCap = pen.lineJoin = "round";
    for (const shape of shapes) {
      const path = new Path2D(shapePath(shape, viewport));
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
    return this.element;
  }
}
