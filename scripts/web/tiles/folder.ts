import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { extname, join } from "node:path";
import { gunzipSync } from "node:zlib";
import MVT from "ol/format/MVT.js";
import { isGzipped, isVectorFormat, type TileSet } from "./tileSet";

const numbered = (folder: string) =>
  readdirSync(folder)
    .filter((name) => /^\d+\b/.test(name))
    .sort((a, b) => parseInt(a) - parseInt(b));

/** The largest tile of the middle column, which is the likeliest to have streets. */
function sampleIn(zoomFolder: string): string | undefined {
  const columns = numbered(zoomFolder);
  const column = columns[columns.length >> 1];
  const files = column ? numbered(join(zoomFolder, column)) : [];
  return files
    .map((name) => join(zoomFolder, column!, name))
    .sort((a, b) => statSync(b).size - statSync(a).size)[0];
}

function layersOf(file: string): string[] {
  const stored = readFileSync(file);
  const { buffer } = new Uint8Array(isGzipped(stored) ? gunzipSync(stored) : stored);
  return [...new Set(new MVT().readFeatures(buffer).map((feature) => feature.get("layer")))];
}

/** Tiles laid out as {z}/{x}/{y}.pbf. */
export function openTileFolder(path: string): TileSet {
  const zoom = numbered(path).findLast((name) => /^\d\d?$/.test(name));
  const sample = zoom && sampleIn(join(path, zoom));
  if (!sample) throw new Error("it has no tiles laid out as {z}/{x}/{y}.pbf");

  const metadata = join(path, "metadata.json");
  if (existsSync(metadata) && /"scheme"\s*:\s*"tms"/.test(readFileSync(metadata, "utf8")))
    throw new Error('it counts its rows from the south (scheme "tms"), so export it as "xyz"');

  const format = extname(sample).slice(1);
  return {
    format,
    maxZoom: Number(zoom),
    layers: isVectorFormat(format) ? layersOf(sample) : [],
    async read({ z, x, y }) {
      const file = join(path, `${z}/${x}/${y}.${format}`);
      return existsSync(file) ? readFile(file) : undefined;
    },
  };
}
