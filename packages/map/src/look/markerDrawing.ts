import { CATEGORY_LOOK, FOUND_COLOR, GONE_LOOK } from "../categoryLook";
import {
  type GroupMarker,
  kindOf,
  type Marker,
  PIN_KINDS,
  type PinKind,
  type PinMarker,
} from "../scene/markers";
import type { Pin } from "../types";
import { baseline, disc, type Drawing, type Lettering, type Stroke } from "./drawing";
import { ART_SIZE, hasTip, HEAD, markerBox } from "./markerBox";
import { SYMBOL_PATHS } from "./symbols";

const WHITE = "#ffffff";
const INK = "#0f172a";
const SHADOW = "rgba(15, 23, 42, 0.22)";
/** Plain to see on a light map and on a dark one. */
const GOLD = "#fbbf24";
const MIDDLE = ART_SIZE / 2;
const DROP =
  "M22 41C20.4 37.2 18.3 34.2 14.6 31.5A14.5 14.5 0 1 1 29.4 31.5C25.7 34.2 23.6 37.2 22 41z";
const EMBLEM_RADIUS = 11.5;
const RING_GAP = 1.5;

const STAR: Stroke = {
  d: "M8.5 1.2l2.2 4.5 4.9.7-3.55 3.5.85 4.9-4.4-2.3-4.4 2.3.85-4.9L1.4 6.4l4.9-.7z",
  fill: GOLD,
  stroke: "#78350f",
  strokeWidth: 1.1,
};

const CHECK: Stroke[] = [
  { d: disc(35, 9, 7.25), fill: FOUND_COLOR, stroke: WHITE, strokeWidth: 1.5 },
  { d: "M31.7 9.2l2.4 2.4l4.2-4.8", stroke: WHITE, strokeWidth: 2, strokeLinecap: "round" },
];

const colorOf = (kind: PinKind) => (kind === "GONE" ? GONE_LOOK : CATEGORY_LOOK[kind]).color;

function symbolOf(kind: PinKind, x: number, y: number, size: number): Stroke {
  const transform = `translate(${x - size / 2} ${y - size / 2}) scale(${size / 512})`;
  return kind === "GONE"
    ? { d: `${disc(256, 256, 210)}M106 106l300 300`, stroke: WHITE, strokeWidth: 66, transform }
    : { d: SYMBOL_PATHS[CATEGORY_LOOK[kind].symbol], fill: WHITE, transform };
}

function figureOf(number: number, y: number, fill: string): Lettering {
  const text = number < 1000 ? `${number}` : `${Math.floor(number / 1000)}k`;
  const fontSize = text.length > 2 ? 12 : 14;
  return {
    text,
    x: MIDDLE,
    y: baseline(y, fontSize),
    fontSize,
    fontWeight: "700",
    textAnchor: "middle",
    fill,
  };
}

const drawingOf = (strokes: Stroke[], ...lettering: Lettering[]): Drawing => ({
  width: ART_SIZE,
  height: ART_SIZE,
  strokes,
  lettering,
});

/** Each category's share, clockwise from the top. */
function ringOf(pins: Pin[], y: number, radius: number): Stroke[] {
  const at = (along: number) =>
    `${(MIDDLE + radius * Math.sin(along / radius)).toFixed(1)} ${(y - radius * Math.cos(along / radius)).toFixed(1)}`;
  const counts: Partial<Record<PinKind, number>> = {};
  for (const kind of pins.map(kindOf)) counts[kind] = (counts[kind] ?? 0) + 1;
  const ring = [];
  let start = 0;
  for (const kind of PIN_KINDS) {
    if (!counts[kind]) continue;
    const share = counts[kind] / pins.length;
    const length = 2 * Math.PI * radius * share;
    const drawn = share === 1 ? length : Math.max(0.5, length - RING_GAP);
    // Two arcs, since one cannot make a whole circle.
    const arcTo = (way: number) => `A${radius} ${radius} 0 0 1 ${at(start + drawn * way)}`;
    const d = `M${at(start)}${arcTo(0.5)}${arcTo(1)}`;
    ring.push({ d, stroke: colorOf(kind), strokeWidth: 3.5 });
    start += length;
  }
  return ring;
}

function pinDrawing(marker: PinMarker): Drawing {
  const { pin, selected, lean, showsEmblem } = marker;
  const kind = kindOf(pin);
  const fill = colorOf(kind);
  const badges = [...(pin.found ? CHECK : []), ...(pin.starred ? [STAR] : [])];
  const transform = lean ? `rotate(${lean} ${HEAD.x} ${HEAD.y})` : undefined;
  const body = (d: string, hole = ""): Stroke[] => [
    { d, transform, stroke: selected ? INK : SHADOW, strokeWidth: selected ? 6 : 4 },
    { d: d + hole, transform, fill },
    { d, transform, stroke: selected ? GOLD : WHITE, strokeWidth: selected ? 3.5 : 1.75 },
  ];

  if (pin.stopNumber !== undefined)
    return drawingOf(
      [...body(disc(MIDDLE, MIDDLE, 13)), ...badges],
      figureOf(pin.stopNumber, MIDDLE, WHITE),
    );
  if (!hasTip(marker))
    return drawingOf([
      { d: disc(MIDDLE, MIDDLE, 8.5), fill, stroke: WHITE, strokeWidth: 1.5 },
      symbolOf(kind, MIDDLE, MIDDLE, 10),
      ...badges.map((badge) => ({ ...badge, transform: "translate(8.8 8.8) scale(0.6)" })),
    ]);
  if (!showsEmblem)
    return drawingOf([...body(DROP), symbolOf(kind, HEAD.x, HEAD.y, 17), ...badges]);
  // The emblem lies under the drawing and shows through a hole. The symbol keeps off the tail.
  const symbolX = lean < 0 ? 9.5 : 34.5;
  return drawingOf([
    ...body(DROP, disc(HEAD.x, HEAD.y, EMBLEM_RADIUS)),
    { d: disc(symbolX, 28, 6.5), fill, stroke: WHITE, strokeWidth: 1.25 },
    symbolOf(kind, symbolX, 28, 8.5),
    ...badges,
  ]);
}

/** A pin's emblem, where it has one, and its place in the marker's box in points. */
export function emblemOf(marker: Marker) {
  const source = marker.type === "pin" && marker.showsEmblem && marker.pin.emblem;
  if (!source) return undefined;
  const scale = markerBox(marker).width / ART_SIZE;
  // Wider than the hole, which crops the plaque's rim away.
  const side = 2.5 * EMBLEM_RADIUS * scale;
  const [left, top] = [HEAD.x * scale - side / 2, HEAD.y * scale - side / 2];
  return { source, left, top, width: side, height: side };
}

function groupDrawing(marker: GroupMarker): Drawing {
  const { pins } = marker;
  const [y, radius] = hasTip(marker) ? [HEAD.y, 12] : [MIDDLE, 13];
  const body: Stroke[] = hasTip(marker)
    ? [
        { d: DROP, stroke: SHADOW, strokeWidth: 4.5 },
        { d: DROP, fill: WHITE, stroke: WHITE, strokeWidth: 2 },
      ]
    : [{ d: disc(MIDDLE, MIDDLE, 16.5), fill: WHITE, stroke: SHADOW, strokeWidth: 2 }];
  return drawingOf(
    [
      ...body,
      ...ringOf(pins, y, radius),
      ...(pins.every((pin) => pin.found) ? CHECK : []),
      ...(pins.some((pin) => pin.starred) ? [STAR] : []),
    ],
    figureOf(pins.length, y, INK),
  );
}

/** The one picture of a pin, stop or cluster, on every renderer. */
export const markerDrawing = (marker: Marker): Drawing =>
  marker.type === "pin" ? pinDrawing(marker) : groupDrawing(marker);
