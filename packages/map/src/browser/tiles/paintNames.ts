import LineString from "ol/geom/LineString";
import type { PaintTarget } from "./paintGround";
import { nameLookOf } from "./streetStyle";

/** The middle of a name, and its slope in radians. */
interface Spot {
  x: number;
  y: number;
  angle: number;
}

const FONT_FAMILY = '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';
/** Points between two writings of one name. */
const REPEAT = 260;
const STEP = 40;
/** A stretch is straight enough when its ends are this share of its length apart. */
const STRAIGHT = 0.99;
/** Names keep apart by claiming the squares of a grid with this side. */
const CELL = 8;

/** The straight stretches of a line that have room for a text, from its middle outwards. */
export function spotsAlong(points: [number, number][], width: number): Spot[] {
  if (points.length === 1) return points.map(([x, y]) => ({ x, y, angle: 0 }));
  const line = new LineString(points);
  const length = line.getLength();
  const shifts: number[] = [];
  for (let shift = 0; 2 * shift + width <= length; shift += STEP)
    shifts.push(...(shift ? [shift, -shift] : [0]));
  return shifts.flatMap((shift) => {
    const end = (side: number) => line.getCoordinateAt(0.5 + (shift + (side * width) / 2) / length);
    const [[x1 = 0, y1 = 0], [x2 = 0, y2 = 0]] = [end(-1), end(1)];
    if (Math.hypot(x2 - x1, y2 - y1) < STRAIGHT * width) return [];
    return { x: (x1 + x2) / 2, y: (y1 + y2) / 2, angle: Math.atan((y2 - y1) / (x2 - x1)) };
  });
}

function cellsUnder({ x, y, angle }: Spot, width: number, height: number): string[] {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const cell = (points: number) => Math.floor(points / CELL);
  const cells: string[] = [];
  for (let along = -width / 2 - CELL; along <= width / 2 + CELL; along += CELL / 2)
    for (const across of [-height / 2, 0, height / 2])
      cells.push(`${cell(x + along * cos - across * sin)} ${cell(y + along * sin + across * cos)}`);
  return cells;
}

/** Writes as many names as fit without touching, the most important first. */
export function paintNames({ context, groups, project, zoom, colors }: PaintTarget): void {
  const taken = new Set<string>();
  const written = new Map<string, Spot[]>();

  function write(name: string, spot: Spot, width: number, height: number) {
    const same = written.get(name) ?? [];
    if (same.some(({ x, y }) => Math.hypot(x - spot.x, y - spot.y) < REPEAT)) return;
    const cells = cellsUnder(spot, width, height);
    if (cells.some((cell) => taken.has(cell))) return;
    for (const cell of cells) taken.add(cell);
    written.set(name, [...same, spot]);
    context.save();
    context.translate(spot.x, spot.y);
    context.rotate(spot.angle);
    context.strokeText(name, 0, 0);
    context.fillText(name, 0, 0);
    context.restore();
  }

  context.textAlign = "center";
  context.textBaseline = "middle";
  context.strokeStyle = colors.halo;
  context.lineWidth = 3;
  const named = groups
    .flatMap(({ layer, kind, shapes }) => {
      const look = nameLookOf(layer, kind, Math.round(zoom), colors);
      return look ? { ...look, shapes } : [];
    })
    .sort((a, b) => b.rank - a.rank);

  for (const { shapes, size, weight, color, drop = 0 } of named) {
    context.font = `${weight} ${size}px ${FONT_FAMILY}`;
    context.fillStyle = color;
    for (const { name, lines } of shapes) {
      if (!name) continue;
      const { width } = context.measureText(name);
      for (const spot of lines.flatMap((line) => spotsAlong(line.map(project), width)))
        write(name, { ...spot, y: spot.y + drop }, width, size);
    }
  }
}
