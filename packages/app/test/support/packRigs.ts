import { browserPacks } from "@statue-hunt/map/packs/browserPacks";
import { mapboxPacks } from "@statue-hunt/map/packs/mapboxPacks";
import { createLine } from "../../../map/test/support/line";
import { scriptedPacks } from "../../../map/test/support/scriptedPacks";
import { killDownloads, offline } from "./fakes/mapboxOffline";

// Each rig is an empty device: the line that feeds it, and `launch`, which restarts its manager.

export function mapboxRig() {
  function launch() {
    killDownloads();
    return mapboxPacks("pk.test");
  }
  return { line: offline.line, launch };
}

export function scriptedRig() {
  const [line, device] = [createLine(), new Map()];
  return { line, launch: () => scriptedPacks(line, device) };
}

/** Jest has no cache storage; the browser journeys run the same manager on Chromium's. */
export function browserRig() {
  const line = createLine();
  const stores = new Map();
  const tileOf = (bytes) => new Uint8Array(bytes).fill(0x1a).buffer;
  const FULL = tileOf(1);

  globalThis.Response = class {
    constructor(body, { status = 200 } = {}) {
      Object.assign(this, { body, status, ok: status < 300 });
    }
    json = async () => JSON.parse(this.body);
    arrayBuffer = async () => this.body;
  };
  globalThis.navigator = { storage: { persist: async () => true } };
  globalThis.caches = {
    async open(name) {
      const store = stores.get(name) ?? stores.set(name, new Map()).get(name);
      async function put(url, response) {
        if (response.body === FULL) throw { name: "QuotaExceededError" };
        store.set(url, response);
      }
      return { put, match: async (url) => store.get(url) };
    },
    match: async (url, { cacheName }) => stores.get(cacheName)?.get(url),
    keys: async () => [...stores.keys()],
    delete: async (name) => stores.delete(name),
  };
  globalThis.fetch = async (_url, { signal }) => {
    const outcome = await line.take(1, signal).catch(({ fault }) => fault);
    if (outcome === "refused") return new Response(null, { status: 403 });
    if (outcome === "not-a-map") return new Response(new TextEncoder().encode("<html>").buffer);
    if (outcome === "no-space") return new Response(FULL);
    if (outcome !== 1) throw new TypeError("Failed to fetch");
    return new Response(tileOf(1000));
  };
  return { line, launch: () => browserPacks("/tiles/{z}/{x}/{y}.pbf") };
}
