import type { Tile } from "@statue-hunt/core/geo/tiles";
import type { Coordinate } from "ol/coordinate";
import { boundingExtent, type Extent } from "ol/extent";
import MVT from "ol/format/MVT";
import { inflateCoordinatesArray } from "ol/geom/flat/inflate";
import { HALF_SIZE } from "ol/proj/epsg3857";

/** Lines, the rings of an area, or a point as a line of one, in Web Mercator metres. */
export interface Shape {
  lines: Coordinate[][];
  extent: Extent;
  name?: string;
}

/** The shapes of one class in one layer, which share a look. */
export interface ShapeGroup {
  layer: string;
  kind: string;
  shapes: Shape[];
}

const format = new MVT({
  layers:
    "boundary building landcover landuse park place transportation transportation_name water waterway".split(
      " ",
    ),
});

export function extentOf({ z, x, y }: Tile): [number, number, number, number] {
  const side = (2 * HALF_SIZE) / 2 ** z;
  const [west, north] = [x * side - HALF_SIZE, HALF_SIZE - y * side];
  return [west, north - side, west + side, north];
}

/** Joins lines that meet end to end, whichever way each runs. */
export function joinLines(lines: Coordinate[][]): Coordinate[][] {
  const meet = (a?: Coordinate, b?: Coordinate) => a?.[0] === b?.[0] && a?.[1] === b?.[1];
  const waiting = [...lines];
  const joined: Coordinate[][] = [];
  for (let line = waiting.pop(); line; line = waiting.pop()) {
    for (let ends = 0; ends < 2;) {
      const end = line.at(-1);
      const index = waiting.findIndex((other) => meet(other[0], end) || meet(other.at(-1), end));
      const [next] = index < 0 ? [] : waiting.splice(index, 1);
      if (next) line = [...line, ...(meet(next[0], end) ? next : next.toReversed()).slice(1)];
      else {
        line = line.toReversed();
        ends++;
      }
    }
    joined.push(line);
  }
  return joined;
}

const shapeOf = (line: Coordinate[], name?: string): Shape => ({
  name,
  lines: [line],
  extent: boundingExtent(line),
});

/** Tiles cut a street into pieces too short to carry its name. */
function wholeStreets(pieces: Shape[]): Shape[] {
  const streets = new Map<string | undefined, Coordinate[][]>();
  for (const { name, lines } of pieces) streets.set(name, [...(streets.get(name) ?? []), ...lines]);
  return [...streets].flatMap(([name, lines]) =>
    joinLines(lines).map((line) => shapeOf(line, name)),
  );
}

/** A tile's shapes, without what is underground. */
export function readVectorTile(bytes: ArrayBuffer, tile: Tile): ShapeGroup[] {
  const groups = new Map<string, ShapeGroup>();
  const options = { extent: extentOf(tile), featureProjection: "EPSG:3857" };
  for (const feature of format.readFeatures(bytes, options)) {
    const { layer, brunnel, ...tags } = feature.getProperties();
    const name = tags["name:latin"] ?? tags.name;
    if (brunnel === "tunnel" || (layer === "transportation_name" && !name)) continue;
    const kind = `${tags.class ?? tags.admin_level}`;
    const group: ShapeGroup = groups.get(`${layer} ${kind}`) ?? { layer, kind, shapes: [] };
    groups.set(`${layer} ${kind}`, group);
    const lines = inflateCoordinatesArray(
      feature.getFlatCoordinates(),
      0,
      feature.getEnds() ?? [],
      2,
    );
    // One feature can hold every street of a tile, which is far slower to stroke as one path.
    if (feature.getType() === "Polygon")
      group.shapes.push({ lines, name, extent: feature.getExtent() });
    else for (const line of lines) group.shapes.push(shapeOf(line, name));
  }
  return [...groups.values()].map((group) =>
    group.layer === "transportation_name"
      ? { ...group, shapes: wholeStreets(group.shapes) }
      : group,
  );
}
