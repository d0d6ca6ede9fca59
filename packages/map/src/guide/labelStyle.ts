import type { GuideName } from "@statue-hunt/core/catalogue/guideMap";
import type { Drawing } from "../look/drawing";
import type { LayerKind } from "./features";
import { dotDrawing, type Font, metroDrawing, symbolDrawing } from "./lettering";
import type { Palette } from "./palette";

export interface NameStyle {
  text: string;
  font: Font;
  minZoom: number;
  maxZoom?: number;
  /** Marks the very spot, and the name goes beside it. A name without one floats over its area. */
  symbol?: Drawing;
  /** From this zoom the symbol shows even when its name does not. */
  symbolZoom?: number;
}

const fontOf = ({ halo }: Palette, fill: string, fontSize: number, more?: Partial<Font>): Font => ({
  ...{ fill, halo, fontSize, fontWeight: "500" },
  ...more,
});

const BOLD = { fontWeight: "700" } as const;
const ITALIC = { fontStyle: "italic" } as const;

export const statueFont = (colors: Palette): Font => fontOf(colors, colors.ink, 12, BOLD);

export function nameStyle(
  { kind, name, lines = [], symbol, major }: GuideName,
  colors: Palette,
): NameStyle {
  const style = (minZoom: number, fill: string, size: number, more?: Partial<Font>) => ({
    text: more?.letterSpacing ? name.toUpperCase() : name,
    font: fontOf(colors, fill, size, more),
    minZoom,
  });
  const { ink, sight, station, areaName } = colors;
  switch (kind) {
    case "country":
      return { ...style(major ? 1 : 2.8, areaName, 10.5, { letterSpacing: 1.2 }), maxZoom: 8 };
    case "town":
      return {
        ...style(1, ink, 14, BOLD),
        maxZoom: major ? 11 : 13,
        symbol: dotDrawing(ink, colors),
      };
    case "metro":
      return {
        ...style(13, station, 10.5, BOLD),
        symbol: metroDrawing(lines, colors),
        symbolZoom: 12.5,
      };
    case "station":
      return { ...style(11.5, station, 11, BOLD), symbol: symbolDrawing("train", station, colors) };
    case "bridge":
    case "landmark":
      return symbol
        ? {
            ...style(major ? 11.5 : 13.4, sight, 11, BOLD),
            symbol: symbolDrawing(symbol, sight, colors),
          }
        : { ...style(14, sight, 11), symbol: dotDrawing(sight, colors) };
    case "square":
      return style(14, colors.streetName, 11, ITALIC);
    case "park":
    case "hill":
      return style(major ? 11.8 : 13.6, colors.parkName, major ? 12 : 11, ITALIC);
    case "lake":
      return style(major ? 6.5 : 14, colors.waterName, 11, ITALIC);
    case "district":
      return { ...style(10.2, areaName, 15, { letterSpacing: 1 }), text: `${name}.`, maxZoom: 15 };
    case "quarter":
      return major
        ? { ...style(11, areaName, 17, { ...BOLD, letterSpacing: 4 }), maxZoom: 12.8 }
        : { ...style(12.8, areaName, 10, { letterSpacing: 1.4 }), maxZoom: 15.5 };
  }
}

/** The lines whose names are written along them, from which zoom, and how. */
export const lineStyles = (colors: Palette) =>
  ({
    bridge: { minZoom: 11.8, font: fontOf(colors, colors.station, 10.5, BOLD) },
    river: {
      minZoom: 8,
      font: fontOf(colors, colors.waterName, 13, { ...ITALIC, letterSpacing: 2 }),
    },
    avenue: { minZoom: 12.4, font: fontOf(colors, colors.streetName, 11) },
    street: { minZoom: 13.6, font: fontOf(colors, colors.streetName, 10.5) },
    path: { minZoom: 13.8, font: fontOf(colors, colors.streetName, 10.5) },
  }) satisfies Partial<Record<LayerKind, { minZoom: number; font: Font }>>;
