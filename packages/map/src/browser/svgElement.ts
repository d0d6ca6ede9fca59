import { type Drawing, withHalos } from "../look/drawing";

const attributeOf = (prop: string) =>
  prop === "viewBox" ? prop : prop.replace(/[A-Z]/g, "-$&").toLowerCase();

/** Takes attributes by the names that they have in JSX. */
function svgElement(tag: string, props: object = {}): SVGElement {
  const element = document.createElementNS("http://www.w3.org/2000/svg", tag);
  for (const [prop, value] of Object.entries(props))
    if (value !== undefined) element.setAttribute(attributeOf(prop), value);
  return element;
}

export function svgOfDrawing({ width, height, strokes, lettering }: Drawing): SVGElement {
  const svg = svgElement("svg", { viewBox: `0 0 ${width} ${height}` });
  svg.append(...strokes.map((stroke) => svgElement("path", stroke)));
  for (const { text, ...font } of withHalos(lettering))
    svg.appendChild(svgElement("text", font)).append(text);
  return svg;
}
