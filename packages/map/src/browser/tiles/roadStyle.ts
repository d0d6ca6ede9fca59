import Stroke from "ol/style/Stroke";
import Style from "ol/style/Style";
import type { StreetColors } from "./streetColors";

interface Road {
  fromZoom: number;
  /** In points, at zoom 16. */
  width: number;
  isMain?: boolean;
}

const ROADS: Record<string, Road> = {
  motorway: { fromZoom: 5, width: 13, isMain: true },
  trunk: { fromZoom: 7, width: 12, isMain: true },
  primary: { fromZoom: 8, width: 12, isMain: true },
  secondary: { fromZoom: 10, width: 11 },
  tertiary: { fromZoom: 11, width: 9 },
  minor: { fromZoom: 12, width: 7 },
  pedestrian: { fromZoom: 13, width: 4 },
  service: { fromZoom: 15, width: 3.5 },
};
const PATHS = new Set(["path", "track", "steps"]);
const RAILS = new Set(["rail", "transit", "tram", "funicular"]);

export const line = (color: string, width: number, zIndex: number, lineDash?: number[]) =>
  new Style({
    zIndex,
    stroke: new Stroke({ color, width, lineDash, lineCap: lineDash ? "butt" : "round" }),
  });

/** Edges at z-index 10, paths at 11 and surfaces above, so that junctions join cleanly. */
export function roadStyle(kind: string, zoom: number, colors: StreetColors): Style[] {
  if (PATHS.has(kind))
    return zoom < 15 ? [] : [line(colors.path, zoom < 17 ? 0.8 : 1.3, 11, [3, 2])];
  if (RAILS.has(kind)) return zoom < (kind === "rail" ? 11 : 15) ? [] : [line(colors.rail, 1, 15)];
  const road = ROADS[kind];
  if (!road || zoom < road.fromZoom) return [];
  const width = Math.max(0.8, road.width * 1.6 ** (zoom - 16));
  const [surface, edge] = road.isMain
    ? [colors.mainRoad, colors.mainRoadEdge]
    : [colors.street, colors.streetEdge];
  return [
    line(edge, width + (width < 2 ? 0.7 : 1.5), 10),
    line(surface, width, road.isMain ? 13 : 12),
  ];
}

/** Wider roads are named first, and from further out. Null for a way that goes unnamed. */
export function roadNaming(kind: string): { fromZoom: number; rank: number } | null {
  const road = ROADS[kind];
  if (road) return { fromZoom: road.width > 10 ? 13 : road.width > 6 ? 14 : 15, rank: road.width };
  return PATHS.has(kind) ? { fromZoom: 16, rank: 0 } : null;
}
