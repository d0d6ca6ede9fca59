import { fromWorld, toWorld } from "@statue-hunt/core/geo/mercator";
import type { Point, XY } from "@statue-hunt/core/geo/types";
import { clusterZoom, type Size, worldSize } from "../camera/projection";
import type { Drawing } from "../look/drawing";
import { hasTip, markerBox, type Placement } from "../look/markerBox";
import { type Label, labelBox, type LabelRequest } from "../scene/labels";
import type { Marker } from "../scene/markers";
import { type Bounds, type Line, overlaps, viewportBounds } from "../scene/sheets";
import { type Font, settingsOf, written } from "./lettering";
import { Space } from "./Space";
import { lengthOf, straightStretches } from "./straightStretches";

/** Right, left, below and above, then the corners. */
// prettier-ignore
const SIDES = [[1, 0], [-1, 0], [0, 1], [0, -1], [1, 0.5], [-1, 0.5], [1, -0.5], [-1, -0.5]] as const;
/** Steps away from a place, the shortest first. */
const NUDGES = [
  { away: 0, x: 0, y: 0 },
  ...[7, 14, 28, 42, 56].flatMap((away) =>
    SIDES.map(([across, down]) => ({ away, x: across * away, y: down * away })),
  ),
];
/** A symbol moves no further than this merely to make room for its name. */
const NUDGE_FOR_NAME = 14;
const NAME_GAP = 1.5;
const USER_DOT = 24;
const ROUTE_WIDTH = 4;

/** What can be seen of a marker. The rest of its box is only there to be tapped. */
export function artOf(marker: Marker): Placement {
  const { left, top, width, height } = markerBox(marker);
  const isSmall = marker.type === "pin" && marker.pin.quiet && !marker.selected;
  const across = width * (isSmall ? 0.26 : 0.08);
  const down = hasTip(marker) ? 1 : across;
  return {
    left: left + across,
    top: top + down,
    width: width - 2 * across,
    height: height - 2 * down,
  };
}

/**
 * Finds room for one screen's labels, first come first served. Places are in world units. A label
 * that still fits where it was last time stays there, so that names do not hop about during a pan.
 */
export class LabelLayout {
  readonly labels = new Map<string, Label>();
  readonly view: Bounds;
  private readonly scale: number;
  private readonly space: Space;
  private readonly before: ReadonlyMap<string, Label>;
  /** A label is kept only while this is the same. */
  private readonly look: string;

  constructor(request: LabelRequest, before: ReadonlyMap<string, Label>) {
    const { viewport, markers, covered, user, dark } = request;
    this.view = viewportBounds(viewport);
    this.scale = worldSize(viewport.camera.zoom);
    this.space = new Space(viewport);
    this.before = before;
    this.look = `${clusterZoom(viewport.camera.zoom)} ${dark}`;
    for (const area of covered) {
      const { width, height } = area;
      const left = "left" in area ? area.left : viewport.width - area.right - width;
      const top = "top" in area ? area.top : viewport.height - area.bottom - height;
      this.space.block(left + width / 2, top + height / 2, width, height);
    }
    for (const marker of markers) this.block(marker, artOf(marker));
    const half = -USER_DOT / 2;
    if (user) this.block(user, { left: half, top: half, width: USER_DOT, height: USER_DOT });
  }

  /** Keeps the labels that follow off a line. */
  avoid({ points, runs }: Line) {
    const { view, scale } = this;
    for (const run of runs) {
      if (!overlaps(run, view)) continue;
      for (let at = run.from; at < run.to; at += 2) {
        const x = (points[at]! - view.left) * scale;
        const y = (points[at + 1]! - view.top) * scale;
        const across = (points[at + 2]! - points[at]!) * scale;
        const down = (points[at + 3]! - points[at + 1]!) * scale;
        const step = (3 * ROUTE_WIDTH) / Math.hypot(across, down);
        for (let share = 0; share < 1; share += step)
          this.space.block(x + across * share, y + down * share, ROUTE_WIDTH, ROUTE_WIDTH);
      }
    }
  }

  /** A symbol that stands on its place whatever else is there. */
  plant(id: string, place: Point, drawing: Drawing): Label {
    const label = this.add(id, toWorld(place), drawing, 0, 2 - drawing.height / 2, 0);
    this.block(place, labelBox(label));
    return label;
  }

  /** On a place, or at most `reach` points from it. */
  near(id: string, place: XY, drawing: Drawing, reach: number): Label | undefined {
    let label = this.keep(id);
    for (const { away, x, y } of NUDGES) {
      if (label || away > reach) break;
      label = this.put(id, place, drawing, x, y);
    }
    return label;
  }

  /** A name on whichever side of a pin or symbol is free. */
  beside(id: string, place: XY, box: Placement, text: string, font: Font, marker?: Marker) {
    const own = `${id} beside ${box.left} ${box.top}`;
    const kept = this.keep(own, marker);
    if (kept) return kept;
    for (const { lines, size } of settingsOf(text, font))
      for (const side of SIDES) {
        const x = box.left + box.width / 2 + side[0] * ((box.width + size.width) / 2 + NAME_GAP);
        // Level with a pin's head, not with the middle of its box.
        const middle = marker && hasTip(marker) && side[1] === 0 ? 0.43 : 0.5;
        const y = box.top + box.height * middle + (side[1] * (box.height + size.height + 1)) / 2;
        if (!this.claim(place, x, y, size, 0)) continue;
        return Object.assign(this.add(own, place, written(lines, font, -side[0]), x, y, 0), {
          marker,
        });
      }
    return undefined;
  }

  /** A symbol with its name beside it, or neither. */
  named(id: string, place: XY, symbol: Drawing, text: string, font: Font, reach: number): boolean {
    const { width, height } = symbol;
    const last = this.before.get(`${this.look} ${id}`)?.offset;
    let furthest = reach;
    for (const { away, x, y } of last ? [{ away: 0, ...last }, ...NUDGES] : NUDGES) {
      if (away > furthest) break;
      const at = this.onScreen(place);
      if (!this.space.isFree(at.x + x, at.y + y, width, height)) continue;
      furthest = Math.max(away, NUDGE_FOR_NAME);
      const box = { left: x - width / 2, top: y - height / 2, width, height };
      if (!this.beside(id, place, box, text, font)) continue;
      return !!(
        (last?.x === x && last.y === y && this.keep(id)) ||
        this.put(id, place, symbol, x, y)
      );
    }
    return false;
  }

  /** A name along one of some lines, at the first of the distances `aside` that is free. */
  along(
    id: string,
    lines: Line[],
    text: string,
    font: Font,
    aside: number[],
    mayOverhang = false,
  ): boolean {
    if (this.labels.has(`${this.look} ${id}`) || this.keep(id)) return true;
    const drawing = written([text], font);
    for (const line of lines) {
      const room = lengthOf(line) * this.scale;
      const width = mayOverhang ? Math.min(drawing.width, room / 3) : drawing.width;
      if (room < width) continue;
      const stretches = straightStretches(line, width, this.view, this.scale);
      for (const away of aside)
        for (const stretch of stretches) {
          const turn = (stretch.angle * Math.PI) / 180;
          if (
            this.put(
              id,
              stretch,
              drawing,
              away * Math.sin(turn),
              -away * Math.cos(turn),
              stretch.angle,
            )
          )
            return true;
        }
    }
    return false;
  }

  private onScreen({ x, y }: XY): XY {
    return { x: (x - this.view.left) * this.scale, y: (y - this.view.top) * this.scale };
  }

  private block(place: Point, { left, top, width, height }: Placement) {
    const { x, y } = this.onScreen(toWorld(place));
    this.space.block(x + left + width / 2, y + top + height / 2, width, height);
  }

  private claim(place: XY, right: number, down: number, size: Size, angle: number): boolean {
    const { x, y } = this.onScreen(place);
    return this.space.claim(x + right, y + down, size, angle);
  }

  private keep(id: string, marker?: Marker): Label | undefined {
    const label = this.before.get(`${this.look} ${id}`);
    if (!label || label.marker !== marker) return undefined;
    const { offset, drawing, angle } = label;
    if (!this.claim(toWorld(label), offset.x, offset.y, drawing, angle)) return undefined;
    this.labels.set(`${this.look} ${id}`, label);
    return label;
  }

  private put(id: string, place: XY, drawing: Drawing, x: number, y: number, angle = 0) {
    return this.claim(place, x, y, drawing, angle)
      ? this.add(id, place, drawing, x, y, angle)
      : undefined;
  }

  private add(id: string, place: XY, drawing: Drawing, x: number, y: number, angle: number): Label {
    const key = [this.look, id, place.x, place.y, x, y, drawing.width].join(" ");
    const label = { key, ...fromWorld(place), drawing, offset: { x, y }, angle };
    this.labels.set(`${this.look} ${id}`, label);
    return label;
  }
}
