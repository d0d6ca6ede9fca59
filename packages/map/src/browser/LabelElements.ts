import { type Label, labelBox } from "../scene/labels";
import type { MarkerEvents } from "./MarkerElements";
import type { PinnedLayer } from "./PinnedLayer";
import { svgOfDrawing } from "./svgElement";

/** Keeps an element in the page for each label. A label's key changes whenever its look does. */
export class LabelElements {
  private readonly parent = document.createElement("div");
  private shown = new Map<string, HTMLElement>();
  private readonly layer: PinnedLayer;
  private readonly events: MarkerEvents | null;

  constructor(layer: PinnedLayer, events: MarkerEvents | null) {
    this.layer = layer;
    this.events = events;
    this.parent.className = "map-labels";
    this.parent.ariaHidden = "true";
    layer.element.append(this.parent);
  }

  show(labels: Label[]) {
    const before = this.shown;
    this.shown = new Map();
    for (const label of labels) {
      const { key, marker } = label;
      const element = before.get(key) ?? this.add(label);
      if (marker) element.onclick = (event) => this.events?.onClick(marker, event);
      this.shown.set(key, element);
      before.delete(key);
    }
    for (const element of before.values()) {
      this.layer.unpin(element);
      element.remove();
    }
  }

  private add(label: Label): HTMLElement {
    const element = document.createElement("div");
    element.className = label.marker && this.events ? "map-pinned name" : "map-pinned";
    const picture = svgOfDrawing(label.drawing);
    picture.style.cssText = `display:block;overflow:visible;rotate:${label.angle ? `${label.angle}deg` : "none"}`;
    // A label is a picture, so its words are kept out of the page's text.
    element.attachShadow({ mode: "closed" }).append(picture);
    element.dataset.text = label.drawing.lettering.map(({ text }) => text).join(" ");
    this.layer.pin(element, label, labelBox(label));
    return this.parent.appendChild(element);
  }
}
