import Layer from "ol/layer/Layer";
import type { FrameState } from "ol/Map";
import { projector, type Viewport } from "../camera/projection";
import { shapePath } from "../scene/shapePath";
import type { Shape } from "../scene/shapes";
import { sheetFor, sheetServes } from "../scene/sheet";
import { viewportOf } from "./olCamera";
import { svgElement } from "./svgElement";

const pathOf = (shape: Shape, sheet: Viewport) =>
  svgElement("path", {
    d: shapePath(shape, sheet),
    stroke: shape.color,
    strokeWidth: shape.width,
    strokeDasharray: shape.dash?.join(" "),
    ...(shape.fillOpacity && { fill: shape.color, fillOpacity: shape.fillOpacity }),
  });

/** Draws shapes as SVG: a fraction of a vector layer's download, and painted off the main thread. */
export class ShapeLayer extends Layer {
  private readonly svg = svgElement("svg");
  private readonly element = document.createElement("div");
  private shapesFor: (viewport: Viewport) => Shape[] = () => [];

  private sheet: Viewport | null = null;

  constructor(zIndex: number) {
    super({ zIndex });
    this.element.className = "map-shapes";
    this.element.ariaHidden = "true";
    this.element.append(this.svg);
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
      this.paint(this.sheet);
    }
    const { x, y } = projector(viewport)(this.sheet.camera);
    this.element.style.transform = `translate(${x - this.sheet.width / 2}px,${y - this.sheet.height / 2}px)`;
    return this.element;
  }

  private paint(sheet: Viewport) {
    const shapes = this.shapesFor(sheet).filter((shape) => shape.lines.length > 0);
    this.element.hidden = shapes.length === 0;
    this.svg.setAttribute("width", `${sheet.width}`);
    this.svg.setAttribute("height", `${sheet.height}`);
    this.svg.replaceChildren(...shapes.map((shape) => pathOf(shape, sheet)));
  }
}
