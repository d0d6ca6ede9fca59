import { clamp, metresPerPoint } from "../camera/projection";
import type { Paint } from "../scene/sheets";
import type { LayerKind } from "./features";
import type { Palette } from "./palette";

/** Closer than this, coasts would be plainly wrong, so squared paper lies around the towns. */
export const LAST_COUNTRY_ZOOM = 9.5;
/** Our towns all lie near this latitude. */
const LATITUDE = 47.5;

export type GroundLayer = [kind: LayerKind, paint: Paint];

const from = (zoom: number, least: number, ...layers: GroundLayer[]) =>
  zoom >= least ? layers : [];

/** True to scale, but never too thin to see nor so wide that it fills the screen. */
const widthAt = (zoom: number, metres: number, least: number, most: number) =>
  clamp(metres / metresPerPoint({ lat: LATITUDE, lon: 0, zoom }), least, most);

const avenueWidth = (zoom: number) => widthAt(zoom, 26, clamp(zoom - 9.6, 0.8, 3.2), 56);

export const bridgeWidth = (zoom: number): number =>
  widthAt(zoom, 20, Math.min(4, avenueWidth(zoom)), 44);

export function bridgeLayers(zoom: number, colors: Palette): GroundLayer[] {
  const width = bridgeWidth(zoom);
  return from(
    zoom,
    10.5,
    [
      "bridge",
      { color: colors.bridgeEdge, width: width + (zoom < 12 ? 1.2 : 2.4), squareEnds: true },
    ],
    ["bridge", { color: colors.avenue, width }],
  );
}

/** What to paint at a zoom, from the bottom up. */
export function groundLayers(zoom: number, colors: Palette): GroundLayer[] {
  const avenue = avenueWidth(zoom);
  const path = widthAt(zoom, 8.5, clamp(zoom - 11.3, 1, 2.6), 18);
  const street = widthAt(zoom, 13, path, 26);
  const edge = zoom < 13 ? 1 : 1.6;
  const countries: GroundLayer[] = [
    ["land", { fill: colors.land, color: colors.bank, width: 0.75 }],
    ["border", { color: colors.border, width: zoom < 4 ? 0.6 : 1.2 }],
  ];
  return [
    ...(zoom < LAST_COUNTRY_ZOOM ? countries : []),
    ...from(zoom, 6, ["town", { fill: colors.town, color: colors.townEdge, width: 1.2 }]),
    ...from(zoom, 9, ["park", { fill: colors.park }]),
    ...from(zoom, 11.5, [
      "hill",
      { fill: colors.hill, fillOpacity: 0.16, color: colors.hillEdge, width: 0.8 },
    ]),
    ...from(
      zoom,
      11,
      ["water", { fill: colors.bank, color: colors.bank, width: 2 }],
      ["lake", { fill: colors.bank, color: colors.bank, width: 2 }],
    ),
    ...from(
      zoom,
      5,
      ["river", { color: colors.water, width: zoom < 10 ? 1.4 : 2 }],
      ["water", { fill: colors.water }],
      ["lake", { fill: colors.water }],
    ),
    ...from(zoom, 9, ["island", { fill: colors.park, color: colors.bank }]),
    ...from(zoom, 13, ["square", { fill: colors.square, color: colors.streetEdge, width: 0.8 }]),
    ...from(zoom, 11, ["railway", { color: colors.railway, width: zoom < 13 ? 0.9 : 3 }]),
    ...from(zoom, 13, [
      "railway",
      { color: colors.town, width: 1.6, dash: [8, 8], squareEnds: true },
    ]),
    ...from(
      zoom,
      13.5,
      ["path", { color: colors.streetEdge, width: path + edge }],
      ["steps", { color: colors.streetEdge, width: path / 2 + edge }],
      ["street", { color: colors.streetEdge, width: street + edge }],
    ),
    ...from(
      zoom,
      12,
      ["path", { color: colors.street, width: path }],
      ["steps", { color: colors.street, width: path / 2 }],
      ["street", { color: colors.street, width: street }],
    ),
    ...from(zoom, 15.5, [
      "steps",
      { color: colors.streetEdge, width: path / 2, dash: [1.2, 2.4], squareEnds: true },
    ]),
    ...from(
      zoom,
      LAST_COUNTRY_ZOOM,
      ["avenue", { color: colors.avenueEdge, width: avenue + edge }],
      ["avenue", { color: colors.avenue, width: avenue }],
    ),
    ...bridgeLayers(zoom, colors),
    ...from(zoom, 12.5, ["building", { fill: colors.building, color: colors.buildingEdge }]),
  ];
}
