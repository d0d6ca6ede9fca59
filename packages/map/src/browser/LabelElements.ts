import { type Drawing, HALO_WIDTH } from "../look/drawing";
import { type Label, labelBox } from "../scene/labels";
import type { MarkerEvents } from "./MarkerElements";
import type { PinnedLayer } from "./PinnedLayer";

const FONTS = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

/** A canvas can narrow a name to the room kept for it, whatever font the browser has. */
function canvasOf({ width, height, strokes, lettering }: Drawing): HTMLCanvasElement {
  const canvas = document.createElement("canvas");
  // Twice the pixels at least, or a name that is turned would blur.
  const density = Math.max(2, devicePixelRatio);
  canvas.width = Math.round(width * density);
  canvas.height = Math.round(height * density);
  // Kept off the graphics card, where each name would become a layer of its own.
  const pen = canvas.getContext("2d", { willReadFrequently: true })!;
  pen.scale(density, density);
  pen.lineJoin = "round";
  for (const { d, fill, stroke, strokeWidth = 1, strokeLinecap = "butt" } of strokes) {
    const path = new Path2D(d);
    Object.assign(pen, { fillStyle: fill, strokeStyle: stroke });
    Object.assign(pen, { lineWidth: strokeWidth, lineCap: strokeLinecap });
    if (fill) pen.fill(path);
    if (stroke) pen.stroke(path);
  }
  pen.lineWidth = HALO_WIDTH;
  for (const isHalo of [true, false])
    for (const { text, x, y, fill, halo, letterSpacing = 0, ...font } of lettering) {
      pen.textAlign = font.textAnchor === "middle" ? "center" : font.textAnchor;
      pen.font = `${font.fontStyle ?? ""} ${font.fontWeight} ${font.fontSize}px ${FONTS}`;
      Object.assign(pen, {
        fillStyle: fill,
        strokeStyle: halo,
        letterSpacing: `${letterSpacing}px`,
      });
      if (!isHalo) pen.fillText(text, x, y, width - HALO_WIDTH);
      else if (halo) pen.strokeText(text, x, y, width - HALO_WIDTH);
    }
  canvas.dataset.text = lettering.map(({ text }) => text).join(" ");
  return canvas;
}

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
    const canvas = element.appendChild(canvasOf(label.drawing));
    if (label.angle) canvas.style.rotate = `${label.angle}deg`;
    this.layer.pin(element, label, labelBox(label));
    return this.parent.appendChild(element);
  }
}
