import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import sirv from "sirv";
import { TILES_PATH, TILES_SERVED_PATH } from "../../packages/map/src/ownTileServer";
import { HASHED_FILE } from "./site";
import { sendTile, type TileFolder } from "./tileFolder";

export function createSiteServer(siteFolder: string, tiles: TileFolder | null): Server {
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
      sendTile(tiles, path.slice(TILES_PATH.length), request, response).catch((error: Error) => {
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

/** Listens on loopback at the first free port of those given. Null when all are busy. */
export async function listen(server: Server, ports: number[]): Promise<URL | null> {
  for (const port of ports) {
    try {
      await once(server.listen(port, "127.0.0.1"), "listening");
      return new URL(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== "EADDRINUSE") throw error;
    }
  }
  return null;
}
