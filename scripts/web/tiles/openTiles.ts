import { existsSync, statSync } from "node:fs";
import { extname, resolve } from "node:path";
import { LAST_VECTOR_ZOOM } from "../../../packages/map/src/ownTileServer";
import { openMbtiles, openPmtiles } from "./archives";
import { openTileFolder } from "./folder";
import { type TileSet, whyUnusable } from "./tileSet";

const WANTED = `Give vector tiles in the OpenMapTiles schema, up to zoom ${LAST_VECTOR_ZOOM}: an .mbtiles file, a .pmtiles file or a folder.`;

const ARCHIVES: Record<string, (path: string) => TileSet | Promise<TileSet>> = {
  ".mbtiles": openMbtiles,
  ".pmtiles": openPmtiles,
};

/** Opens what `--tiles` names, or rejects with what is wrong with it. */
export async function openTiles(given: string): Promise<TileSet> {
  const path = resolve(given);
  const refusal = (cause: string) => new Error(`--tiles: ${path} ${cause}.\n${WANTED}`);
  if (!existsSync(path)) throw refusal("does not exist");
  const open = statSync(path).isDirectory()
    ? openTileFolder
    : ARCHIVES[extname(path).toLowerCase()];
  if (!open) throw refusal("is another kind of file");

  let tiles: TileSet;
  try {
    tiles = await open(path);
  } catch (error) {
    throw refusal(`cannot be read: ${(error as Error).message}`);
  }
  const cause = whyUnusable(tiles);
  if (cause) throw refusal(cause);
  return tiles;
}
