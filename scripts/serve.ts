// Serves the browser app on loopback: serve.ts [--build] [--port <number>] [--tiles <folder>]
import { existsSync } from "node:fs";
import { parseArgs } from "node:util";
import { run } from "./commands";
import { createSiteServer, listen } from "./web/server";
import { SITE_FOLDER } from "./web/site";
import { openTileFolder } from "./web/tileFolder";

/** An uncommon one, since the app's service worker would answer for whatever ran there next. */
const USUAL_PORT = 8460;

function portsToTry(given: string | undefined): number[] {
  if (given === undefined) return Array.from({ length: 10 }, (_, step) => USUAL_PORT + step);
  if (!/^\d+$/.test(given) || Number(given) > 65535)
    throw new Error(`--port: "${given}" is not a number from 0 to 65535.`);
  return [Number(given)];
}

async function serve() {
  const { values } = parseArgs({
    options: { build: { type: "boolean" }, port: { type: "string" }, tiles: { type: "string" } },
  });
  // The options are checked first, so that a slip costs no build.
  const ports = portsToTry(values.port);
  const tiles = values.tiles === undefined ? null : openTileFolder(values.tiles);

  if (values.build) run("bun run task:build:web");
  if (!existsSync(`${SITE_FOLDER}/index.html`))
    throw new Error("There is no build to serve. Run `npm run build:web` first.");

  const address = await listen(createSiteServer(SITE_FOLDER, tiles), ports);
  if (!address) throw new Error(`Port ${ports[0]} is busy. Choose another with --port <number>.`);
  if (values.port === undefined && Number(address.port) !== USUAL_PORT)
    console.log(`Port ${USUAL_PORT} is busy. The browser keeps finds apart for each port.`);
  if (tiles) console.log(`Street tiles come from ${tiles.path}`);
  console.log(`The app is at ${address.origin}`);
}

await serve().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
