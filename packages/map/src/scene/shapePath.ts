import { toPoint } from "@statue-hunt/core/geo/sphere";
import type { XY } from "@statue-hunt/core/geo/types";
import { projector, type Viewport } from "../camera/projection";
import type { Shape } from "./shapes";

/** A shape as SVG path data in screen points, less the stretches that are out of sight. */
export function shapePath(shape: Shape, viewport: Viewport): string {
  const project = projector(viewport);
  const reach = shape.fillOpacity ? Infinity : shape.width;
  const isHidden = (a: XY, b: XY) =>
    Math.max(a.x, b.x) < -reach ||
    Math.max(a.y, b.y) < -reach ||
    Math.min(a.x, b.x) > viewport.width + reach ||
    Math.min(a.y, b.y) > viewport.height + reach;
  const write = ({ x, y }: XY) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;

  let path = "";
  for (const line of shape.lines) {
    let previous: XY | undefined;
    let penDown = false;
    for (const position of line) {
      const next = project(toPoint(position));
      if (previous && !isHidden(previous, next)) {
        path += `${penDown ? "" : `M${write(previous)}`}L${write(next)}`;
        penDown = true;
      } else penDown = false;
      previous = next;
    }
  }
  return path;
}
