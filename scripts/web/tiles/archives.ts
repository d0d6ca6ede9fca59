/// <reference types="bun" />
import { Database } from "bun:sqlite";
import { Compression, PMTiles, tileTypeExt } from "pmtiles";
import type { TileSet } from "./tileSet";

/** Both formats list their layers as TileJSON does. */
interface Metadata {
  vector_layers?: { id: string }[];
}

const layersIn = (metadata: Metadata) => metadata.vector_layers?.map(({ id }) => id) ?? [];

export function openMbtiles(path: string): TileSet {
  const database = new Database(path, { readonly: true });
  const metadata = Object.fromEntries(database.query("SELECT name, value FROM metadata").values());
  const tileAt = database.query<{ tile_data: Uint8Array }, number[]>(
    "SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?",
  );
  return {
    format: metadata.format ?? "png",
    maxZoom: Number(database.query("SELECT max(zoom_level) FROM tiles").values()[0]?.[0]),
    layers: layersIn(JSON.parse(metadata.json ?? "{}")),
    // MBTiles counts its rows from the south.
    read: async ({ z, x, y }) => tileAt.get(z, x, 2 ** z - 1 - y)?.tile_data,
  };
}

export async function openPmtiles(path: string): Promise<TileSet> {
  const file = Bun.file(path);
  const archive = new PMTiles({
    getKey: () => path,
    getBytes: async (offset, length) => ({
      data: await file.slice(offset, offset + length).arrayBuffer(),
    }),
  });
  const header = await archive.getHeader();
  const { tileType, tileCompression, maxZoom, tileDataOffset, tileDataLength = 0 } = header;
  if (tileCompression > Compression.Gzip)
    throw new Error(`its tiles are compressed with ${Compression[tileCompression]}, not gzip`);
  if (file.size < tileDataOffset + tileDataLength) throw new Error("it is cut short");
  return {
    format: tileTypeExt(tileType).slice(1) || "unknown",
    maxZoom,
    layers: layersIn((await archive.getMetadata()) as Metadata),
    async read({ z, x, y }) {
      const tile = await archive.getZxy(z, x, y);
      return tile && new Uint8Array(tile.data);
    },
  };
}
