// Archives that hold the one tile 14/1/2, written from each format's specification.
import { Database } from "bun:sqlite";
import { gzipSync } from "node:zlib";
import { zxyToTileId } from "pmtiles";
import vtpbf from "vt-pbf";

/** A vector tile with one point in each of these layers. */
export function tileWith(layers) {
  const layer = { features: [{ type: 1, geometry: [[1, 1]], tags: {} }] };
  const named = Object.fromEntries(layers.map((name) => [name, layer]));
  return new Uint8Array(vtpbf.fromGeojsonVt(named, { version: 2 }));
}

const layerList = (layers) => JSON.stringify({ vector_layers: layers.map((id) => ({ id })) });

export function mbtilesOf(layers, format = "pbf") {
  const database = new Database();
  database.run("CREATE TABLE metadata (name, value)");
  database.run("CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)");
  database.run("INSERT INTO metadata VALUES ('format', ?), ('json', ?)", [
    format,
    layerList(layers),
  ]);
  database.run("INSERT INTO tiles VALUES (14, 1, 16381, ?)", [gzipSync(tileWith(layers))]);
  return database.serialize();
}

const varint = (value) => (value < 128 ? [value] : [(value % 128) + 128, ...varint(value >>> 7)]);

export function pmtilesOf(layers) {
  const tile = gzipSync(tileWith(layers));
  const directory = [1, zxyToTileId(14, 1, 2), 1, tile.length, 1].flatMap(varint);
  const leaves = Buffer.alloc(0);
  const sections = [gzipSync(Buffer.from(directory)), gzipSync(layerList(layers)), leaves, tile];

  const header = Buffer.alloc(127);
  header.write("PMTiles\x03");
  let offset = header.length;
  sections.forEach(({ length }, index) => {
    header.writeUInt32LE(offset, 8 + 16 * index);
    header.writeUInt32LE(length, 16 + 16 * index);
    offset += length;
  });
  const [GZIP, MVT] = [2, 1];
  header.set([GZIP, GZIP, MVT, 0, 14], 97);
  return Buffer.concat([header, ...sections]);
}
