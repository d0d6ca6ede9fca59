import type { SightSymbol } from "@statue-hunt/core/catalogue/guideMap";
import type { Size } from "../camera/projection";
import { baseline, disc, type Drawing, HALO_WIDTH, type Lettering } from "../look/drawing";
import type { Palette } from "./palette";

export type Font = Omit<Lettering, "text" | "x" | "y" | "textAnchor">;

const LONGEST_LINE = 13;

/** In ems, a little over what the system fonts take, since a phone cannot measure text at once. */
function widthOf(text: string, { fontSize, fontWeight, letterSpacing = 0 }: Font): number {
  let ems = 0;
  for (const letter of text) {
    if (" .,'’-iíjlIÍ".includes(letter)) ems += 0.28;
    else if ("frt".includes(letter)) ems += 0.37;
    else if ("mwMW".includes(letter)) ems += 0.88;
    else ems += letter === letter.toLowerCase() ? 0.57 : 0.69;
  }
  return ems * fontSize * (fontWeight === "700" ? 1.06 : 1) + letterSpacing * text.length;
}

const settings = new Map<string, { lines: string[]; size: Size }[]>();

/** The ways to set a name, the better first: on one line, or broken at the space nearest its middle. */
export function settingsOf(text: string, font: Font): { lines: string[]; size: Size }[] {
  const key = `${font.fontSize} ${font.fontWeight} ${text}`;
  const known = settings.get(key);
  if (known) return known;
  const middle = text.length / 2;
  const [space] = [text.lastIndexOf(" ", middle), text.indexOf(" ", middle)]
    .filter((at) => at > 3 && at < text.length - 4)
    .sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle));
  const ways = space ? [[text], [text.slice(0, space), text.slice(space + 1)]] : [[text]];
  if (text.length > LONGEST_LINE) ways.reverse();
  const measured = ways.map((lines) => ({ lines, size: written(lines, font) }));
  settings.set(key, measured);
  return measured;
}

/** `align` is -1 to range the lines left, and 1 to range them right. */
export function written(lines: string[], font: Font, align = 0): Drawing {
  const width = Math.ceil(Math.max(...lines.map((line) => widthOf(line, font))) + HALO_WIDTH);
  const lineHeight = Math.round(font.fontSize * 1.12);
  return {
    width,
    height: lines.length * lineHeight + HALO_WIDTH + 1,
    strokes: [],
    lettering: lines.map((line, index) => ({
      ...font,
      text: line,
      textAnchor: !align ? "middle" : align < 0 ? "start" : "end",
      x: (width + align * (width - HALO_WIDTH)) / 2,
      y: baseline((index + 0.5) * lineHeight + HALO_WIDTH / 2, font.fontSize),
    })),
  };
}

/** Silhouettes on a square of 22 points. */
const SYMBOLS: Record<SightSymbol | "train" | "flag", string> = {
  dome: "M2 20v-8l1.75-3.5L5.5 12v2H7v-3c0-3 1.5-4.5 3.3-5L11 1.5l.7 4.5c1.8.5 3.3 2 3.3 5v3h1.5v-2l1.75-3.5L20 12v8h-7.5v-3a1.5 1.5 0 0 0-3 0v3z",
  church: "M4 20V9.5L7.5 1.5 11 9.5v2h5.5l3 3.5v5H9v-3a1.5 1.5 0 0 0-3 0v3zM6.7 10v3h1.6v-3z",
  castle: "M4 20l1.5-9.5L4 9V3.5h3V6h2.5V3.5h3V6H15V3.5h3V9l-1.5 1.5L18 20h-5v-4a2 2 0 0 0-4 0v4z",
  hall: "M2 8.5L11 3l9 5.5v1H2zM4 10.5h2.5V17H4zM9.75 10.5h2.5V17h-2.5zM15.5 10.5H18V17h-2.5zM2 18h18v2H2z",
  baths:
    "M2 12h18c0 5-3 8-9 8s-9-3-9-8zM6 10.5c1.5-3-2.5-4 1-7.5-1 3 3 4.5-1 7.5zM10.5 10.5c1.5-3-2.5-5 1-8.5-1 3 3 5.5-1 8.5zM15 10.5c1.5-3-2.5-4 1-7.5-1 3 3 4.5-1 7.5z",
  monument: "M11 1.5l2 3 1 10.5h2v2.5h2V20H4v-2.5h2V15h2L9 4.5z",
  train: `M8 2.5h6a3.5 3.5 0 0 1 3.5 3.5v8a2.5 2.5 0 0 1-2.5 2.5l2.5 3.5H15l-2-3.5H9L7 20H4.5L7 16.5A2.5 2.5 0 0 1 4.5 14V6A3.5 3.5 0 0 1 8 2.5zM6.5 6v4h9V6z${disc(8, 13.3, 1.2)}${disc(14, 13.3, 1.2)}`,
  flag: "M10 20V2h10.5l-3 4.5 3 4.5H12v9z",
};

export const symbolDrawing = (
  symbol: keyof typeof SYMBOLS,
  fill: string,
  { halo }: Palette,
): Drawing => ({
  width: 22,
  height: 22,
  strokes: [
    { d: SYMBOLS[symbol], fill: halo, stroke: halo, strokeWidth: HALO_WIDTH },
    { d: SYMBOLS[symbol], fill },
  ],
  lettering: [],
});

export const dotDrawing = (fill: string, { halo }: Palette): Drawing => ({
  width: 10,
  height: 10,
  strokes: [{ d: disc(5, 5, 3.75), fill, stroke: halo, strokeWidth: 1.5 }],
  lettering: [],
});

/** Budapest's line colours, darkened where white figures need it. */
const METRO_COLORS: Record<string, [plate: string, figure: string]> = {
  M1: ["#facc15", "#111827"],
  M2: ["#dc2626", "#ffffff"],
  M3: ["#1d63b5", "#ffffff"],
  M4: ["#2f8531", "#ffffff"],
};
const PLATE = { width: 19, height: 13 };

/** A plate for each line, side by side. */
export function metroDrawing(lines: string[], colors: Palette): Drawing {
  const { width, height } = PLATE;
  const plates = lines.map((text, index) => {
    const [plate, figure] = METRO_COLORS[text] ?? [colors.station, colors.halo];
    return { text, plate, figure, left: 1 + index * width };
  });
  return {
    width: lines.length * width + 2,
    height: height + 2,
    strokes: plates.map(({ left, plate }) => ({
      d: `M${left + 3} 1h${width - 6}q3 0 3 3v${height - 6}q0 3-3 3h${6 - width}q-3 0-3-3V4q0-3 3-3z`,
      fill: plate,
      stroke: colors.halo,
      strokeWidth: 1,
    })),
    lettering: plates.map(({ text, left, figure }) => ({
      text,
      x: left + width / 2,
      y: baseline(1 + height / 2, 9),
      fill: figure,
      fontSize: 9,
      fontWeight: "700",
      textAnchor: "middle",
    })),
  };
}
