import LineString from "ol/geom/LineString";
import type { Space } from "../../guide/Space";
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
/** Points kept free around a name. */
const PADDING = 10;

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

/** Writes as many names as fit without touching, the most important first. */
export function paintNames(
  { context, groups, project, zoom, colors }: PaintTarget,
  space: Space,
): void {
  const written = new Map<string, Spot[]>();

  function write(name: string, spot: Spot, width: number, height: number) {
    const same = written.get(name) ?? [];
    if (same.some(({ x, y }) => Math.hypot(x - spot.x, y - spot.y) < REPEAT)) return;
    const room = { width: width + PADDING, height: height + PADDING };
    if (!space.claim(spot.x, spot.y, room, (spot.angle * 180) / Math.PI)) return;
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
