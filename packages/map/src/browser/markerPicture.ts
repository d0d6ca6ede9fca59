import { ART_SIZE } from "../look/markerBox";
import { markerDrawing } from "../look/markerDrawing";
import type { Marker } from "../scene/markers";
import { svgElement } from "./svgElement";

export function markerPicture(marker: Marker): SVGElement {
  const { strokes, figure } = markerDrawing(marker);
  const picture = svgElement("svg", { viewBox: `0 0 ${ART_SIZE} ${ART_SIZE}` });
  picture.append(...strokes.map((stroke) => svgElement("path", stroke)));
  if (figure) {
    const { text, ...attributes } = figure;
    picture.appendChild(svgElement("text", attributes)).append(text);
  }
  return picture;
}
