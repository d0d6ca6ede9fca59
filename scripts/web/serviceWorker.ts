/// <reference lib="webworker" />
// Bundled into sw.js. It never reloads a page: a new build starts at the next launch, and a page
// that is open keeps getting its own build's files.
import { PrecacheController, PrecacheRoute } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";
import { NetworkOnly } from "workbox-strategies";
import { TILES_SERVED_PATH } from "../../packages/map/src/ownTileServer";

declare const self: ServiceWorkerGlobalScope;
declare const BUILD: { id: string; files: { url: string; revision: string | null }[] };

const CACHE_PREFIX = "app-build/";
const OLDER_BUILDS_KEPT = 2;
/** How long a launch waits for a weak connection before it uses the stored build. */
const PATIENCE_SECONDS = 2;

const { id, files } = BUILD;
const cacheName = CACHE_PREFIX + id;
const precache = new PrecacheController({ cacheName });
precache.precache(files);

const network = new NetworkOnly({ networkTimeoutSeconds: PATIENCE_SECONDS });
const storedPage = precache.createHandlerBoundToURL("/index.html");

registerRoute(
  new NavigationRoute(async (navigation) => {
    const fresh = await network.handle(navigation).catch(() => null);
    return fresh?.ok || fresh?.type === "opaqueredirect" ? fresh : storedPage(navigation);
  }),
);

registerRoute(new PrecacheRoute(precache));

// An open page of an older build asks for files that the server no longer has.
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && /^\/(_expo|assets)\//.test(url.pathname),
  async ({ request }) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request),
);

// The page would log a failure as an error. With no answer, it keeps the last one that it had.
registerRoute(TILES_SERVED_PATH, ({ request }) =>
  fetch(request).catch(() => new Response(null, { status: 204 })),
);

async function dropOldBuilds() {
  const names = await caches.keys();
  const older = names.filter((name) => name.startsWith(CACHE_PREFIX) && name !== cacheName);
  await Promise.all(older.slice(0, -OLDER_BUILDS_KEPT).map((name) => caches.delete(name)));
}

self.addEventListener("install", () => void self.skipWaiting());
self.addEventListener("activate", (event) =>
  event.waitUntil(dropOldBuilds().then(() => self.clients.claim())),
);
