// Serves the browser app on loopback: serve.ts [--build] [--port <number>] [--tiles <path>]
import { existsSync, readFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { run } from "./commands";
import { addressOf, createSiteServer, listen } from "./web/server";
import { APP_FOLDER, SITE_FOLDER } from "./web/site";
import { openTiles } from "./web/tiles/openTiles";

/** An uncommon one, since the app's service worker would answer for whatever ran there next. */
const USUAL_PORT = "8460";

async function isThisApp(address: URL): Promise<boolean> {
  const ours = JSON.parse(readFileSync(`${APP_FOLDER}/public/manifest.webmanifest`, "utf8"));
  return fetch(new URL("/manifest.webmanifest", address), {
    redirect: "error",
    signal: AbortSignal.timeout(3000),
  })
    .then(async (response) => (await response.json()).name === ours.name)
    .catch(() => false);
}

/** Another port is never taken unasked: the browser would show none of the user's finds there. */
async function explainBusyPort(port: number) {
  const address = addressOf(port);
  if (!(await isThisApp(address)))
    throw new Error(
      `Another program is using port ${port}. Stop it and start again, or choose another port: npm start -- --port <number>\n` +
        `A browser keeps finds apart for each port, so those made at ${address.origin} will not show on another. They stay stored, and come back with this port.`,
    );
  console.log(
    `The app is already running at ${address.origin}\n` +
      "To start it with a new build or other options, stop that one first.",
  );
}

async function serve() {
  const { values } = parseArgs({
    options: {
      build: { type: "boolean" },
      port: { type: "string", default: USUAL_PORT },
      tiles: { type: "string" },
    },
  });
  // The options and the port come first, so that a slip costs no build.
  const port = Number(values.port);
  if (!/^\d+$/.test(values.port) || port > 65535)
    throw new Error(`--port: "${values.port}" is not a number from 0 to 65535.`);
  const tiles = values.tiles === undefined ? null : await openTiles(values.tiles);

  let address: URL;
  try {
    address = await listen(createSiteServer(SITE_FOLDER, tiles), port);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "EADDRINUSE") throw error;
    return explainBusyPort(port);
  }

  if (values.build) run("bun run task:build:web");
  if (!existsSync(`${SITE_FOLDER}/index.html`))
    throw new Error("There is no build to serve. Run `npm run build:web` first.");
  if (tiles) console.log(`Street tiles come from ${values.tiles}`);
  console.log(`The app is at ${address.origin}`);
}

await serve().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
