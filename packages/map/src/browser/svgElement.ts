import type { Stroke } from "../look/drawing";

const attributeOf = (prop: string) =>
  prop === "viewBox" ? prop : prop.replace(/[A-Z]/g, "-$&").toLowerCase();

/** Takes attributes by the names that they have in JSX. */
export function svgElement(tag: string, props: object = {}): SVGElement {
  const element = document.createElementNS("http://www.w3.org/2000/svg", tag);
  for (const [prop, value] of Object.entries(props))
    if (value !== undefined) element.setAttribute(attributeOf(prop), value);
  return element;
}

export function svgOf(strokes: Stroke[], side: number): SVGElement {
  const svg = svgElement("svg", { viewBox: `0 0 ${side} ${side}` });
  svg.append(...strokes.map((stroke) => svgElement("path", stroke)));
  return svg;
}
