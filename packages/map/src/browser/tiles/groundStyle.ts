import Fill from "ol/style/Fill";
import Stroke from "ol/style/Stroke";
import Style from "ol/style/Style";
import { line, roadStyle } from "./roadStyle";
import type { StreetColors } from "./streetColors";

const area = (color: string, zIndex: number, edge?: string) =>
  new Style({
    zIndex,
    fill: new Fill({ color }),
    stroke: edge ? new Stroke({ color: edge, width: 0.7 }) : undefined,
  });

export function groundStyle(
  layer: string,
  kind: string,
  zoom: number,
  colors: StreetColors,
): Style[] {
  switch (layer) {
    case "land":
      return [area(colors.land, 0)];
    case "landuse":
      if (kind === "cemetery" || kind === "pitch") return [area(colors.park, 2)];
      return kind === "residential" ? [area(colors.town, 1)] : [];
    case "landcover":
      return kind === "wood"
        ? [area(colors.wood, 3)]
        : kind === "grass"
          ? [area(colors.park, 2)]
          : [];
    case "park":
      return [area(colors.park, 1)];
    case "water":
      return [area(colors.water, 5)];
    case "waterway":
      return kind === "river" || zoom >= 14
        ? [line(colors.water, kind === "river" ? 2 : 1, 4)]
        : [];
    case "building":
      return zoom < 14
        ? []
        : [area(colors.building, 6, zoom < 16 ? undefined : colors.buildingEdge)];
    case "transportation":
      return roadStyle(kind, zoom, colors);
    case "boundary":
      return kind === "2" ? [line(colors.border, 1.2, 16, [5, 3])] : [];
    default:
      return [];
  }
}
