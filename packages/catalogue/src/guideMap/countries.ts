import type { GuideName } from "@statue-hunt/core/catalogue/guideMap";
import type { Point } from "@statue-hunt/core/geo/types";
import { createRequire } from "node:module";
import simplify from "simplify-js";
import { feature, mesh } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";
import { measureRing, ringHolds } from "./curves";

type Atlas = Topology<Record<"land" | "countries", GeometryCollection<{ name: string }>>>;

/** In degrees. Coasts are true near a statue, and coarser the further they are from any. */
const DETAIL = [
  { within: 2, tolerance: 0.008, smallestArea: 0.005 },
  { within: 12, tolerance: 0.05, smallestArea: 0.08 },
] as const;
const FAR = { tolerance: 0.45, smallestArea: 2 };
const RUN = 60;

/** Natural Earth's short or former names. */
const NAMES: Record<string, string> = {
  "Bosnia and Herz.": "Bosnia and Herzegovina",
  "Central African Rep.": "Central African Republic",
  "Dem. Rep. Congo": "DR Congo",
  Macedonia: "North Macedonia",
  "S. Sudan": "South Sudan",
  "United States of America": "United States",
};

/** Natural Earth parts Crimea from Ukraine with a line that is no recognised border. */
const isInCrimea = ({ lat, lon }: Point) => lat > 44 && lat < 46.5 && lon > 32 && lon < 37;

/** Ground for a town on islands too small for the atlas, such as Stockholm. */
const islandAt = ({ lat, lon }: Point): Point[] =>
  Array.from({ length: 12 }, (_, hour) => ({
    lat: lat + 0.05 * Math.cos((hour * Math.PI) / 6),
    lon: lon + 0.1 * Math.sin((hour * Math.PI) / 6),
  }));

const toPoints = (line: number[][]): Point[] => line.map(([lon = 0, lat = 0]) => ({ lat, lon }));

/** Russia's ring jumps across the date line, which would draw a stripe round the world. */
function unwrapped(ring: Point[]): Point[] {
  const jumps = ring.some(({ lon }, index) => Math.abs(lon - (ring[index - 1]?.lon ?? lon)) > 180);
  return jumps ? ring.map(({ lat, lon }) => ({ lat, lon: lon < -160 ? 180 : lon })) : ring;
}

const shapesOf = (atlas: Atlas, object: "land" | "countries") =>
  feature(atlas, atlas.objects[object]).features.map(({ geometry, properties }) => ({
    name: properties.name,
    rings: (geometry.type === "MultiPolygon"
      ? geometry.coordinates.flat()
      : geometry.type === "Polygon"
        ? geometry.coordinates
        : []
    )
      .map((ring) => unwrapped(toPoints(ring)))
      // Mercator has no room for Antarctica.
      .filter((ring) => ring.every(({ lat }) => lat > -60))
      .map((points) => {
        const { area, ...centre } = measureRing(points);
        return { points, centre, area: Math.abs(area) };
      }),
  }));

/** Coasts, borders and countries' names, from Natural Earth. */
export function drawCountries(towns: Point[]) {
  const atlas: Atlas = createRequire(import.meta.url)("world-atlas/countries-50m.json");
  const detailOf = (points: Point[]) =>
    DETAIL.find(({ within }) =>
      points.some((a) => towns.some((b) => Math.hypot(a.lat - b.lat, a.lon - b.lon) < within)),
    ) ?? FAR;

  function thinned(line: Point[]): Point[] {
    const kept = line.slice(0, 1);
    for (let start = 0; start < line.length - 1; start += RUN) {
      const run = line.slice(start, start + RUN + 1);
      const plane = run.map(({ lat, lon }) => ({ x: lon, y: lat }));
      const simple = simplify(plane, detailOf(run).tolerance, true);
      kept.push(...simple.slice(1).map(({ x, y }) => ({ lat: y, lon: x })));
    }
    return kept;
  }

  const land = shapesOf(atlas, "land")
    .flatMap(({ rings }) => rings)
    .filter(({ area, centre }) => area > detailOf([centre]).smallestArea)
    .map(({ points }) => thinned(points));
  land.push(...towns.filter((town) => !land.some((ring) => ringHolds(ring, town))).map(islandAt));
  const borders = mesh(atlas, atlas.objects.countries, (a, b) => a !== b)
    .coordinates.map(toPoints)
    .filter((line) => !line.every(isInCrimea))
    .map(thinned);
  const names = shapesOf(atlas, "countries")
    .flatMap(({ name, rings }) => {
      const [mainland] = rings.sort((a, b) => b.area - a.area);
      if (!mainland || mainland.area < (detailOf([mainland.centre]) === FAR ? 20 : 1.5)) return [];
      const hasStatue = towns.some((town) => ringHolds(mainland.points, town));
      return [{ ...mainland, name, hasStatue }];
    })
    .sort((a, b) => Number(b.hasStatue) - Number(a.hasStatue) || b.area - a.area)
    .map(({ name, centre, area, hasStatue }): GuideName => ({
      kind: "country",
      name: NAMES[name] ?? name,
      ...centre,
      ...((hasStatue || area > 100) && { major: true }),
    }));
  return { land, borders, names };
}
