import { once } from "node:events";
import { createServer, type Server, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import sirv from "sirv";
import { TILES_PATH, TILES_SERVED_PATH } from "../../packages/map/src/ownTileServer";
import { HASHED_FILE } from "./site";
import { isGzipped, type TileSet } from "./tiles/tileSet";

/** Sends `/{z}/{x}/{y}.pbf`. A missing tile is a 204, which browsers do not log as an error. */
async function sendTile(tiles: TileSet | null, tilePath: string, response: ServerResponse) {
  const address = /^\/(\d+)\/(\d+)\/(\d+)\.pbf$/.exec(tilePath);
  const [z = 0, x = 0, y = 0] = address?.slice(1).map(Number) ?? [];
  if (!address || Math.max(x, y) >= 2 ** z) return void response.writeHead(404).end();
  response.setHeader("Cache-Control", "no-store");
  const tile = tiles && z <= tiles.maxZoom && (await tiles.read({ z, x, y }));
  if (!tile) return void response.writeHead(204).end();
  if (isGzipped(tile)) response.setHeader("Content-Encoding", "gzip");
  response.writeHead(200, { "Content-Type": "application/x-protobuf" }).end(tile);
}

export function createSiteServer(siteFolder: string, tiles: TileSet | null): Server {
  const sendFile = sirv(siteFolder, {
    // Looks at the disk on every request, so that a new build needs no restart.
    dev: true,
    etag: true,
    brotli: true,
    gzip: true,
    setHeaders(response, path) {
      if (HASHED_FILE.test(path))
        response.setHeader("Cache-Control", "max-age=31536000, immutable");
    },
  });

  return createServer((request, response) => {
    const [path = "/"] = (request.url ?? "/").split("?");
    if (path === TILES_SERVED_PATH) {
      response.writeHead(200, { "Content-Type": "application/json", "Cache-Control": "no-cache" });
      response.end(JSON.stringify({ served: tiles !== null }));
    } else if (path.startsWith(`${TILES_PATH}/`)) {
      sendTile(tiles, path.slice(TILES_PATH.length), response).catch((error: Error) => {
        console.error(error.message);
        response.writeHead(500).end();
      });
    } else {
      sendFile(request, response, () => {
        // Any other page is one of the app's routes. A missing script must not become one.
        if (!request.headers.accept?.includes("text/html"))
          return void response.writeHead(404).end();
        request.url = "/";
        sendFile(request, response);
      });
    }
  });
}

export const addressOf = (port: number): URL => new URL(`http://127.0.0.1:${port}`);

/** Listens on loopback, at any free port unless one is given. Rejects when that one is busy. */
export async function listen(server: Server, port = 0): Promise<URL> {
  await once(server.listen(port, "127.0.0.1"), "listening");
  return addressOf((server.address() as AddressInfo).port);
}
