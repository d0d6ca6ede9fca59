import type { Coordinate } from "ol/coordinate";
import { buffer, type Extent, getWidth } from "ol/extent";
import type { FeatureLike } from "ol/Feature";
import MVT from "ol/format/MVT";
import { inflateCoordinatesArray } from "ol/geom/flat/inflate";
import { fromExtent } from "ol/geom/Polygon";
import RenderFeature from "ol/render/Feature";
import { joinLines } from "./joinLines";

const format = new MVT({
  layers:
    "boundary building landcover landuse park place poi transportation transportation_name water waterway".split(
      " ",
    ),
});

export const nameOf = (feature: FeatureLike): string | undefined =>
  feature.get("name:latin") ?? feature.get("name");

/** The ground under a tile, which hides the grid exactly where there is a map. */
function land(extent: Extent) {
  const ring = fromExtent(buffer(extent, getWidth(extent) / 64)).getFlatCoordinates();
  return new RenderFeature("Polygon", ring, [ring.length], 2, { layer: "land" }, undefined);
}

const isNamedLine = (feature: RenderFeature) =>
  feature.getType().endsWith("LineString") && Boolean(nameOf(feature));

function wholeLines(pieces: RenderFeature[]): RenderFeature[] {
  const streets = new Map<string, { piece: RenderFeature; lines: Coordinate[][] }>();
  for (const piece of pieces) {
    const key = [
      piece.get("layer"),
      piece.get("class"),
      piece.get("brunnel"),
      nameOf(piece),
    ].join();
    const street = streets.get(key) ?? { piece, lines: [] };
    street.lines.push(
      ...inflateCoordinatesArray(piece.getFlatCoordinates(), 0, piece.getEnds() ?? [], 2),
    );
    streets.set(key, street);
  }
  return [...streets.values()].flatMap(({ piece, lines }) =>
    joinLines(lines).map(
      (line) =>
        new RenderFeature(
          "LineString",
          line.flat(),
          [2 * line.length],
          2,
          piece.getProperties(),
          undefined,
        ),
    ),
  );
}

/** A tile's features, without what is underground. */
export function readVectorTile(bytes: ArrayBuffer, extent: Extent): RenderFeature[] {
  const features = format
    .readFeatures(bytes, { extent, featureProjection: "EPSG:3857" })
    .filter((feature) => feature.get("brunnel") !== "tunnel");
  return [
    land(extent),
    ...features.filter((feature) => !isNamedLine(feature)),
    ...wholeLines(features.filter(isNamedLine)),
  ];
}
