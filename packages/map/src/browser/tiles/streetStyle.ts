// How each layer and class of the OpenMapTiles schema looks at each zoom.
import type { StreetColors } from "./streetColors";

/** A fill, or a stroke when it has a width. Those with a higher `order` are painted later. */
export interface Paint {
  order: number;
  color: string;
  width?: number;
  dash?: number[];
}

/** Where two names collide, the one with the higher `rank` stays. */
export interface NameLook {
  rank: number;
  size: number;
  weight: string;
  color: string;
  /** Points below its place. */
  drop?: number;
}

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

/** The zooms between which each kind of place is named, and its type size. */
const PLACES: Record<string, [from: number, to: number, size: number]> = {
  country: [1, 6, 14],
  city: [5, 11, 15],
  town: [8, 13, 13],
  village: [11, 14, 12],
};

/** All the edges lie under all the surfaces, so that junctions join cleanly. */
function roadPaints(kind: string, zoom: number, colors: StreetColors): Paint[] {
  if (PATHS.has(kind) && zoom >= 15)
    return [{ order: 11, color: colors.path, width: zoom < 17 ? 0.8 : 1.3, dash: [3, 2] }];
  if (RAILS.has(kind) && zoom >= (kind === "rail" ? 11 : 15))
    return [{ order: 15, color: colors.rail, width: 1 }];
  const road = ROADS[kind];
  if (!road || zoom < road.fromZoom) return [];
  const width = Math.max(0.8, road.width * 1.6 ** (zoom - 16));
  const [surface, edge] = road.isMain
    ? [colors.mainRoad, colors.mainRoadEdge]
    : [colors.street, colors.streetEdge];
  return [
    { order: 10, color: edge, width: width + (width < 2 ? 0.7 : 1.5) },
    { order: road.isMain ? 13 : 12, color: surface, width },
  ];
}

export function paintsOf(layer: string, kind: string, zoom: number, colors: StreetColors): Paint[] {
  const when = (shows: boolean, paint: Paint) => (shows ? [paint] : []);
  switch (layer) {
    case "landuse":
      if (kind === "residential") return [{ order: 1, color: colors.town }];
      return when(kind === "cemetery" || kind === "pitch", { order: 2, color: colors.park });
    case "landcover":
      if (kind === "wood") return [{ order: 3, color: colors.wood }];
      return when(kind === "grass", { order: 2, color: colors.park });
    case "park":
      return [{ order: 0, color: colors.park }];
    case "waterway":
      if (kind === "river") return [{ order: 4, color: colors.water, width: 2 }];
      return when(zoom >= 14, { order: 4, color: colors.water, width: 1 });
    case "water":
      return [{ order: 5, color: colors.water }];
    case "building":
      return [
        ...when(zoom >= 14, { order: 6, color: colors.building }),
        ...when(zoom >= 16, { order: 7, color: colors.buildingEdge, width: 0.7 }),
      ];
    case "transportation":
      return roadPaints(kind, zoom, colors);
    case "boundary":
      return when(kind === "2", { order: 16, color: colors.border, width: 1.2, dash: [5, 3] });
    default:
      return [];
  }
}

/** Streets, rivers and towns. Squares, stations and sights are named by the guide map. */
export function nameLookOf(
  layer: string,
  kind: string,
  zoom: number,
  colors: StreetColors,
): NameLook | null {
  if (layer === "place") {
    const [from, to, size] = PLACES[kind] ?? [Infinity, 0, 0];
    if (zoom < from || zoom > to) return null;
    // Below the cluster that stands on a city with statues.
    const drop = kind === "city" ? 28 : 0;
    return { rank: 50 + size, size, weight: "600", color: colors.placeName, drop };
  }
  if (layer === "waterway" && kind === "river" && zoom >= 12)
    return { rank: 45, size: 13, weight: "italic 500", color: colors.waterName };
  if (layer !== "transportation_name") return null;

  // Wider roads are named first, and from further out.
  const width = PATHS.has(kind) ? 0 : ROADS[kind]?.width;
  if (width === undefined || zoom < (width > 10 ? 13 : width > 6 ? 14 : width > 0 ? 15 : 16))
    return null;
  const size = zoom < 15 ? 10 : zoom < 17 ? 11 : 13;
  return { rank: width, size, weight: "500", color: colors.streetName };
}
