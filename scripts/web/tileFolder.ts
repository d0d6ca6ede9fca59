import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import { readFile, stat } from "node:fs/promises";
import type { IncomingMessage, ServerResponse } from "node:http";
import { extname, join, resolve } from "node:path";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import { LAST_VECTOR_ZOOM } from "../../packages/map/src/ownTileServer";

const LAYOUT = `It must hold OpenMapTiles vector tiles as {z}/{x}/{y}.pbf, from zoom 0 to ${LAST_VECTOR_ZOOM}.`;

export interface TileFolder {
  path: string;
  extension: string;
}

/** Throws an error that names what is wrong with the folder. */
export function openTileFolder(given: string): TileFolder {
  const path = resolve(given);
  const refuse = (cause: string) => new Error(`--tiles: ${path} ${cause}. ${LAYOUT}`);
  if (!existsSync(path)) throw refuse("does not exist");
  if (!statSync(path).isDirectory()) throw refuse("is a file, so unpack it into a folder first");

  const streets = join(path, String(LAST_VECTOR_ZOOM));
  const numbered = (folder: string) => readdirSync(folder).filter((name) => /^\d+\b/.test(name));
  const [column] = existsSync(streets) ? numbered(streets) : [];
  const [sample] = column ? numbered(join(streets, column)) : [];
  if (!sample) throw refuse(`has no tiles under ${LAST_VECTOR_ZOOM}/`);
  const extension = extname(sample);
  if (![".pbf", ".mvt"].includes(extension)) throw refuse(`holds files such as ${sample}`);

  const metadata = join(path, "metadata.json");
  if (existsSync(metadata) && /"scheme"\s*:\s*"tms"/.test(readFileSync(metadata, "utf8")))
    throw refuse('counts its rows from the south (scheme "tms"), so export it as "xyz"');
  return { path, extension };
}

/** Sends `/{z}/{x}/{y}.pbf`. A missing tile is a 204, which browsers do not log as an error. */
export async function sendTile(
  folder: TileFolder | null,
  tilePath: string,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const [, name] = /^\/(\d+\/\d+\/\d+)\.pbf$/.exec(tilePath) ?? [];
  if (!name) return void response.writeHead(404).end();
  response.setHeader("Cache-Control", "no-cache");
  const file = folder && join(folder.path, name + folder.extension);
  if (!file || !existsSync(file)) return void response.writeHead(204).end();

  const { size, mtimeMs } = await stat(file);
  const version = `W/"${size}-${mtimeMs}"`;
  response.setHeader("ETag", version);
  if (request.headers["if-none-match"] === version) return void response.writeHead(304).end();

  // Tiles unpacked from an MBTiles file are gzipped already, under the same name.
  const stored = await readFile(file);
  const body = stored[0] === 0x1f && stored[1] === 0x8b ? stored : await promisify(gzip)(stored);
  response.writeHead(200, { "Content-Type": "application/x-protobuf", "Content-Encoding": "gzip" });
  response.end(body);
}
