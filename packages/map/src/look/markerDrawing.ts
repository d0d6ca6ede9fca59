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
import { ART_SIZE, hasTip, TIP_Y } from "./markerBox";
import { SYMBOL_PATHS } from "./symbols";

/** An SVG path, by its attributes. */
interface Stroke {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  strokeLinecap?: "round";
  transform?: string;
}

/** An SVG text, which is bold and centred on `x`. */
interface Figure {
  text: string;
  x: number;
  y: number;
  fontSize: number;
  fill: string;
}

interface Drawing {
  strokes: Stroke[];
  figure?: Figure;
}

const WHITE = "#ffffff";
const INK = "#0f172a";
const SHADOW = "rgba(15, 23, 42, 0.22)";
const MIDDLE = ART_SIZE / 2;
const HEAD_Y = 19;
const DROP = `M22 ${TIP_Y}C20.4 37.2 18.3 34.2 14.6 31.5A14.5 14.5 0 1 1 29.4 31.5C25.7 34.2 23.6 37.2 22 ${TIP_Y}z`;
const RING_GAP = 1.5;

const disc = (x: number, y: number, radius: number) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;

const CHECK: Stroke[] = [
  { d: disc(35, 9, 7.25), fill: FOUND_COLOR, stroke: WHITE, strokeWidth: 1.5 },
  { d: "M31.7 9.2l2.4 2.4l4.2-4.8", stroke: WHITE, strokeWidth: 2, strokeLinecap: "round" },
];

const colorOf = (kind: PinKind) => (kind === "GONE" ? GONE_LOOK : CATEGORY_LOOK[kind]).color;

const symbolOf = (kind: PinKind): Stroke =>
  kind === "GONE"
    ? { d: `${disc(MIDDLE, HEAD_Y, 7)}M17 14l10 10`, stroke: WHITE, strokeWidth: 2.2 }
    : {
        d: SYMBOL_PATHS[CATEGORY_LOOK[kind].symbol],
        transform: "translate(13.5 10.5) scale(0.0332)",
        fill: WHITE,
      };

function figureOf(number: number, y: number, fill: string): Figure {
  const text = number < 1000 ? `${number}` : `${Math.floor(number / 1000)}k`;
  const fontSize = text.length > 2 ? 12 : 14;
  return { text, x: MIDDLE, y: y + fontSize * 0.36, fontSize, fill };
}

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

function pinDrawing({ pin, selected }: PinMarker): Drawing {
  const figure = pin.stopNumber === undefined ? undefined : figureOf(pin.stopNumber, MIDDLE, WHITE);
  const d = figure ? disc(MIDDLE, MIDDLE, 13) : DROP;
  const strokes = [
    { d, stroke: selected ? INK : SHADOW, strokeWidth: selected ? 5.5 : 4.5 },
    { d, fill: colorOf(kindOf(pin)), stroke: WHITE, strokeWidth: 2 },
    ...(figure ? [] : [symbolOf(kindOf(pin))]),
    ...(pin.found ? CHECK : []),
  ];
  return { strokes, figure };
}

function groupDrawing(marker: GroupMarker): Drawing {
  const { pins } = marker;
  const [y, radius] = hasTip(marker) ? [HEAD_Y, 12] : [MIDDLE, 15];
  const body: Stroke[] = hasTip(marker)
    ? [
        { d: DROP, stroke: SHADOW, strokeWidth: 4.5 },
        { d: DROP, fill: WHITE, stroke: WHITE, strokeWidth: 2 },
      ]
    : [{ d: disc(MIDDLE, MIDDLE, 18.5), fill: WHITE, stroke: SHADOW, strokeWidth: 2 }];
  return {
    strokes: [
      ...body,
      ...ringOf(pins, y, radius),
      ...(pins.every((pin) => pin.found) ? CHECK : []),
    ],
    figure: figureOf(pins.length, y, INK),
  };
}

/** The one picture of a pin, stop or cluster, on every renderer. */
export const markerDrawing = (marker: Marker): Drawing =>
  marker.type === "pin" ? pinDrawing(marker) : groupDrawing(marker);
