import { toWorld } from "@statue-hunt/core/geo/mercator";
import type { LonLat } from "@statue-hunt/core/geo/types";
import { type Viewport, widened, worldSize } from "../camera/projection";
import type { Stroke } from "../look/drawing";

/**
 * The ground is drawn on square sheets of this many points. A pan only slides them and adds a few at
 * the edge, so nothing the size of the screen is ever painted again.
 */
export const SHEET_SIZE = 256;
/** A sheet's paths count in quarter points, since whole numbers are quicker to write. */
export const UNITS_PER_POINT = 4;
/** Sheets are ready this many points beyond each edge. */
const OVERSCAN = 80;
const RUN_POINTS = 12;

export interface Sheet {
  zoom: number;
  column: number;
  row: number;
}

export const sheetKey = ({ zoom, column, row }: Sheet): string => `${zoom}/${column}/${row}`;

/** In world units: 0 to 1, from the top left corner of Web Mercator. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Points as x, y, x, y in world units, in short runs that a sheet can pass over whole. */
export interface Line extends Bounds {
  points: number[];
  runs: (Bounds & { from: number; to: number })[];
}

/** Widths and dashes are in points. */
export interface Paint {
  fill?: string;
  fillOpacity?: number;
  color?: string;
  width?: number;
  dash?: number[];
  squareEnds?: boolean;
}

export const overlaps = (a: Bounds, b: Bounds): boolean =>
  a.left <= b.right && b.left <= a.right && a.top <= b.bottom && b.top <= a.bottom;

export function viewportBounds({ camera, width, height }: Viewport): Bounds {
  const { x, y } = toWorld(camera);
  const across = width / 2 / worldSize(camera.zoom);
  const down = height / 2 / worldSize(camera.zoom);
  return { left: x - across, top: y - down, right: x + across, bottom: y + down };
}

/** The sheets, drawn at `zoom`, that cover a viewport. */
export function sheetsOver(viewport: Viewport, zoom: number): Sheet[] {
  const { left, top, right, bottom } = viewportBounds(widened(viewport, OVERSCAN));
  const count = worldSize(zoom) / SHEET_SIZE;
  const sheets = [];
  for (let row = Math.floor(top * count); row < bottom * count; row++)
    for (let column = Math.floor(left * count); column < right * count; column++)
      sheets.push({ zoom, column, row });
  return sheets;
}

function runOf(points: number[], from: number, to: number): Line["runs"][number] {
  const run = { from, to, left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (let at = from; at <= to; at += 2) {
    const x = points[at]!;
    const y = points[at + 1]!;
    if (x < run.left) run.left = x;
    if (x > run.right) run.right = x;
    if (y < run.top) run.top = y;
    if (y > run.bottom) run.bottom = y;
  }
  return run;
}

export function toLine(points: number[]): Line {
  const last = points.length - 2;
  const runs = [];
  for (let from = 0; from < last; from += 2 * RUN_POINTS)
    runs.push(runOf(points, from, Math.min(last, from + 2 * RUN_POINTS)));
  const { left, top, right, bottom } = runOf(points, 0, last);
  return { left, top, right, bottom, points, runs };
}

export function projectLine(positions: readonly LonLat[]): Line {
  const points = [];
  for (const position of positions) {
    const { x, y } = toWorld({ lon: position[0], lat: position[1] });
    points.push(x, y);
  }
  return toLine(points);
}

/** Lines `width` points wide as SVG path data, less what is off the sheet or too fine to see. */
export function pathOn(
  sheet: Sheet,
  lines: readonly Line[],
  width: number,
  areRings = false,
): string {
  const scale = worldSize(sheet.zoom) * UNITS_PER_POINT;
  const side = SHEET_SIZE * UNITS_PER_POINT;
  const left = sheet.column * side;
  const top = sheet.row * side;
  const reach = (width / 2 + 2) * UNITS_PER_POINT;
  const west = (left - reach) / scale;
  const east = (left + side + reach) / scale;
  const bounds = {
    left: west,
    right: east,
    top: (top - reach) / scale,
    bottom: (top + side + reach) / scale,
  };
  const finest = (1.5 * UNITS_PER_POINT) ** 2;
  let path = "";
  // Written for an interpreter, where calls and iterators cost more than the sums.
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index]!;
    if (line.left > east || line.right < west || !overlaps(line, bounds)) continue;
    const { points } = line;
    let penDown = false;
    let penX = 0;
    let penY = 0;
    for (const run of line.runs) {
      const isSeen = overlaps(run, bounds);
      if (!isSeen && !areRings) {
        penDown = false;
        continue;
      }
      // A ring must stay closed, so it cuts straight across a run that is out of sight.
      const stride = isSeen ? 2 : run.to - run.from;
      for (let at: number = penDown ? run.from + stride : run.from; at <= run.to; at += stride) {
        const x = points[at]! * scale - left;
        const y = points[at + 1]! * scale - top;
        if (penDown && at < run.to && (x - penX) * (x - penX) + (y - penY) * (y - penY) < finest)
          continue;
        path += (penDown ? "L" : "M") + (x | 0) + " " + (y | 0);
        penDown = true;
        penX = x;
        penY = y;
      }
    }
    if (areRings) path += "z";
  }
  return path;
}

/** Nothing for an empty path. */
export function painted(d: string, paint: Paint): Stroke[] {
  const { fill = "none", fillOpacity, color, width = 1, dash, squareEnds } = paint;
  if (!d) return [];
  return [
    {
      d,
      fill,
      fillOpacity,
      stroke: color,
      strokeWidth: width * UNITS_PER_POINT,
      strokeDasharray: dash?.map((length) => length * UNITS_PER_POINT).join(" "),
      strokeLinecap: squareEnds ? undefined : "round",
    },
  ];
}
