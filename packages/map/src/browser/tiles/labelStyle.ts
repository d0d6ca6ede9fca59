import Fill from "ol/style/Fill";
import Stroke from "ol/style/Stroke";
import Style from "ol/style/Style";
import Text, { type Options } from "ol/style/Text";
import { roadNaming } from "./roadStyle";
import type { StreetColors } from "./streetColors";

/** The zooms between which each kind of place is named, and its type size. */
const PLACES: Record<string, [from: number, to: number, size: number]> = {
  country: [1, 6, 14],
  city: [5, 12, 15],
  town: [8, 13, 13],
  village: [11, 14, 12],
  suburb: [12, 14, 11],
  quarter: [14, 15, 11],
  square: [15, 19, 11],
};
/** Sights that a walker steers by. Naming more would crowd the pins. */
const LANDMARKS = new Set([
  "castle",
  "museum",
  "place_of_worship",
  "railway",
  "theatre",
  "town_hall",
]);

/** Where two labels collide, the one with the higher z-index stays. */
export function labelStyle(
  layer: string,
  kind: string,
  zoom: number,
  colors: StreetColors,
  fontFamily: string,
) {
  const label = (font: string, color: string, zIndex: number, options?: Options) =>
    new Style({
      zIndex,
      text: new Text({
        font: `${font} ${fontFamily}`,
        fill: new Fill({ color }),
        stroke: new Stroke({ color: colors.halo, width: 3 }),
        padding: [4, 6, 4, 6],
        ...options,
      }),
    });
  const alongLine: Options = { placement: "line", maxAngle: Math.PI / 7, repeat: 420 };

  if (layer === "place") {
    const [from, to, size] = PLACES[kind] ?? [Infinity, 0, 0];
    if (zoom < from || zoom > to) return null;
    if (size === 11) return label("600 11px", colors.areaName, 50);
    // Below the cluster that stands on a town with statues.
    return label(`600 ${size}px`, colors.placeName, 50 + size, {
      offsetY: kind === "city" ? 28 : 0,
    });
  }
  if (layer === "transportation_name") {
    const naming = roadNaming(kind);
    if (!naming || zoom < naming.fromZoom) return null;
    const size = zoom < 15 ? 10 : zoom < 17 ? 11 : 13;
    return label(`500 ${size}px`, colors.streetName, 30 + naming.rank, alongLine);
  }
  if (layer === "waterway" && kind === "river" && zoom >= 12)
    return label("italic 500 13px", colors.waterName, 45, { ...alongLine, stroke: undefined });
  if (layer === "poi" && LANDMARKS.has(kind) && zoom >= 16)
    return label("italic 500 11px", colors.areaName, 20);
  return null;
}
