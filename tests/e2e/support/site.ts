import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createSiteServer, listen } from "../../../scripts/web/server";
import { HASHED_FILE, SITE_FOLDER } from "../../../scripts/web/site";
import { openTileFolder } from "../../../scripts/web/tiles/folder";
import { test as base } from "./test";
import { writeTestTiles } from "./tiles";

async function withFolder(run) {
  const folder = mkdtempSync(join(tmpdir(), "statue-hunt-"));
  await run(folder);
  rmSync(folder, { recursive: true });
}

/** Journeys with the service worker on, and a server of their own that they can stop. */
export const test = base.extend({
  serviceWorkers: "allow",
  expectedError: [
    /net::ERR_(INTERNET_DISCONNECTED|CONNECTION_\w+|EMPTY_RESPONSE)/,
    { option: true },
  ],

  tileFolder: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures from this pattern.
    ({}, run) => withFolder((folder) => (writeTestTiles(folder), run(folder))),
    { scope: "worker" },
  ],

  site: ({ tileFolder }, run) =>
    withFolder(async (folder) => {
      cpSync(SITE_FOLDER, folder, { recursive: true });
      let server;
      const site = {
        folder,
        address: null,
        answered: [],
        hangsUpOn: (_path) => false,
        ignores: (_path) => false,
        /** Answers as a hotel's Wi-Fi does until its guest has signed in. */
        asksToSignIn: (_path) => false,
        lacks: (_path) => false,
        async start({ tiles = true } = {}) {
          server = createSiteServer(folder, tiles ? openTileFolder(tileFolder) : null);
          const [answer] = server.listeners("request");
          server.off("request", answer).on("request", (request, response) => {
            if (site.hangsUpOn(request.url)) return request.socket.destroy();
            if (site.ignores(request.url)) return;
            if (site.asksToSignIn(request.url)) return response.end("<!doctype html>Sign in");
            if (site.lacks(request.url)) return response.writeHead(204).end();
            site.answered.push(request.url);
            answer(request, response);
          });
          site.address = await listen(server, Number(site.address?.port ?? 0));
        },
        async stop() {
          if (!server.listening) return;
          server.close().closeAllConnections();
          await once(server, "close");
        },
      };
      await site.start();
      await run(site);
      await site.stop();
    }),

  baseURL: ({ site }, run) => run(site.address.origin),
});

export const installed = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 30_000 });

/** Stops the server too, so that nothing can come from it by a way that the browser leaves open. */
export async function cutNetwork(context, site) {
  await context.setOffline(true);
  await site.stop();
}

export async function restoreNetwork(context, site) {
  await site.start();
  await context.setOffline(false);
}

/** Replaces the site with a build whose scripts all have new names. Returns the old ones' paths. */
export function publishNewBuild({ folder }) {
  const files = readdirSync(folder, { recursive: true });
  const scripts = files.filter((file) => file.endsWith(".js") && HASHED_FILE.test(file));
  const renamed = (text) => text.replace(/-[0-9a-f]{3}([0-9a-f]{29}\.js)/g, "-000$1");
  for (const file of [...scripts, "index.html"]) {
    const text = readFileSync(join(folder, file), "utf8");
    for (const suffix of ["", ".br", ".gz"]) rmSync(join(folder, file + suffix));
    writeFileSync(join(folder, renamed(file)), renamed(text));
  }
  const finish = "(await import('./scripts/web/finishSite')).finishSite(process.env.SITE)";
  execFileSync("bun", ["-e", `await ${finish}`], { env: { ...process.env, SITE: folder } });
  return scripts.map((file) => `/${file}`);
}
