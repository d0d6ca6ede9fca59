import { markerBox } from "../look/markerBox";
import { emblemOf, markerDrawing } from "../look/markerDrawing";
import { isSelected, type Marker } from "../scene/markers";
import type { PinnedLayer } from "./PinnedLayer";
import { svgOfDrawing } from "./svgElement";

function markerPicture(marker: Marker): Element[] {
  const art = svgOfDrawing(markerDrawing(marker));
  const emblem = emblemOf(marker);
  if (typeof emblem?.source !== "object" || !("uri" in emblem.source)) return [art];
  const image = Object.assign(new Image(), { src: emblem.source.uri, alt: "", decoding: "async" });
  image.style.cssText = `left:${emblem.left}px;top:${emblem.top}px;width:${emblem.width}px`;
  return [image, art];
}

export interface MarkerEvents {
  onClick(marker: Marker, event: MouseEvent): void;
  onKeyboardFocus(marker: Marker): void;
}

/** Keeps an element in the page for each marker. A filter swaps most of them, and React is slower. */
export class MarkerElements {
  private readonly parent = document.createElement("div");
  private readonly pictures = new WeakMap<Marker, Element[]>();
  private shown = new Map<string, { marker: Marker; element: HTMLElement }>();
  private readonly layer: PinnedLayer;
  private readonly events: MarkerEvents | null;

  /** With no events, the markers are pictures only. */
  constructor(layer: PinnedLayer, events: MarkerEvents | null) {
    this.layer = layer;
    this.events = events;
    this.parent.className = "map-markers";
    layer.element.append(this.parent);
  }

  show(markers: Marker[]) {
    const before = this.shown;
    this.shown = new Map();
    for (const marker of markers) {
      const known = before.get(marker.key);
      const element = known?.element ?? document.createElement(this.events ? "button" : "div");
      if (known?.marker !== marker) this.dress(element, marker);
      this.shown.set(marker.key, { marker, element });
      before.delete(marker.key);
    }
    for (const { element } of before.values()) {
      this.layer.unpin(element);
      element.remove();
    }
    this.putInOrder();
  }

  private dress(element: HTMLElement, marker: Marker) {
    const picture = this.pictures.get(marker) ?? markerPicture(marker);
    this.pictures.set(marker, picture);
    element.replaceChildren(...picture);
    element.className = isSelected(marker) ? "map-pinned selected" : "map-pinned";
    this.layer.pin(element, marker, markerBox(marker));

    const { events } = this;
    if (!events) return;
    element.ariaLabel = marker.label;
    element.ariaCurrent = isSelected(marker) ? "true" : null;
    element.onclick = (event) => events.onClick(marker, event);
    element.onfocus = () => element.matches(":focus-visible") && events.onKeyboardFocus(marker);
  }

  private putInOrder() {
    let next = this.parent.firstChild;
    for (const { element } of this.shown.values()) {
      // An element that is moved loses the focus, so the others move around that one.
      if (element === next || element === document.activeElement) next = element.nextSibling;
      else this.parent.insertBefore(element, next);
    }
  }
}
