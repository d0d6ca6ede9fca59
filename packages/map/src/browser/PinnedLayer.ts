import type { Point } from "@statue-hunt/core/geo/types";
import Layer from "ol/layer/Layer";
import type { FrameState } from "ol/Map";
import { projector, type Viewport } from "../camera/projection";
import type { Placement } from "../look/markerBox";
import { viewportOf } from "./olCamera";

/** Browsers place elements less exactly the further they are from the origin. */
const FURTHEST_SLIDE = 20_000;

const translate = (element: HTMLElement, x: number, y: number) => {
  element.style.transform = `translate(${Math.round(x)}px,${Math.round(y)}px)`;
};

/** Holds elements to places on the map. A pan slides them as one; only a zoom moves each. */
export class PinnedLayer extends Layer {
  readonly element = document.createElement("div");
  private readonly places = new Map<HTMLElement, [Point, Placement]>();
  private origin: Viewport | null = null;

  constructor(zIndex: number) {
    super({ zIndex });
    this.element.style.cssText = "position:absolute;will-change:transform";
  }

  pin(element: HTMLElement, place: Point, box: Placement) {
    this.places.set(element, [place, box]);
    element.style.width = `${box.width}px`;
    element.style.height = `${box.height}px`;
    this.position(element, place, box);
  }

  unpin(element: HTMLElement) {
    this.places.delete(element);
  }

  override render(frame: FrameState) {
    const viewport = viewportOf(frame);
    const { camera } = viewport;
    const project = projector(viewport);
    let slide = this.origin?.camera.zoom === camera.zoom && project(this.origin.camera);
    if (!slide || Math.hypot(slide.x, slide.y) > FURTHEST_SLIDE) {
      this.origin = { camera, width: 0, height: 0 };
      for (const [element, placing] of this.places) this.position(element, ...placing);
      slide = project(camera);
    }
    translate(this.element, slide.x, slide.y);
    return this.element;
  }

  private position(element: HTMLElement, place: Point, { left, top }: Placement) {
    if (!this.origin) return;
    const { x, y } = projector(this.origin)(place);
    translate(element, x + left, y + top);
  }
}
