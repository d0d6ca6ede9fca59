import type { Coordinate } from "ol/coordinate";
import type { ShapeGroup } from "./readVectorTile";
import type { StreetColors } from "./streetColors";
import { paintsOf } from "./streetStyle";

/** What the worker paints with. The context counts in points. */
export interface PaintTarget {
  context: OffscreenCanvasRenderingContext2D;
  /** Only the shapes that reach into the picture. */
  groups: ShapeGroup[];
  project(place: Coordinate): [x: number, y: number];
  zoom: number;
  colors: StreetColors;
}

export function paintGround({ context, groups, project, zoom, colors }: PaintTarget): void {
  context.fillStyle = colors.land;
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
  const passes = groups
    .flatMap(({ layer, kind, shapes }) =>
      paintsOf(layer, kind, zoom, colors).map((paint) => ({ ...paint, shapes })),
    )
    .sort((a, b) => a.order - b.order);

  for (const { shapes, color, width, dash } of passes) {
    context.fillStyle = context.strokeStyle = color;
    context.lineWidth = width ?? 1;
    context.lineCap = dash ? "butt" : "round";
    context.setLineDash(dash ?? []);
    for (const { lines } of shapes) {
      context.beginPath();
      for (const line of lines)
        line.forEach((place, index) => context[index ? "lineTo" : "moveTo"](...project(place)));
      if (width) context.stroke();
      else context.fill();
    }
  }
}
