import Fill from "ol/style/Fill";
import Stroke from "ol/style/Stroke";
import Style from "ol/style/Style";
import { line, roadStyle } from "./roadStyle";
import type { StreetColours } from "./streetColours";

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
  colours: StreetColours,
): Style[] {
  switch (layer) {
    case "land":
      return [area(colours.land, 0)];
    case "landuse":
      if (kind === "cemetery" || kind === "pitch") return [area(colours.park, 2)];
      return kind === "residential" ? [area(colours.town, 1)] : [];
    case "landcover":
      return kind === "wood"
        ? [area(colours.wood, 3)]
        : kind === "grass"
          ? [area(colours.park, 2)]
          : [];
    case "park":
      return [area(colours.park, 1)];
    case "water":
      return [area(colours.water, 5)];
    case "waterway":
      return kind === "river" || zoom >= 14
        ? [line(colours.water, kind === "river" ? 2 : 1, 4)]
        : [];
    case "building":
      return zoom < 14
        ? []
        : [area(colours.building, 6, zoom < 16 ? undefined : colours.buildingEdge)];
    case "transportation":
      return roadStyle(kind, zoom, colours);
    case "boundary":
      return kind === "2" ? [line(colours.border, 1.2, 16, [5, 3])] : [];
    default:
      return [];
  }
}
