import { browserPacks } from "@statue-hunt/map/packs/browserPacks";
import { hosted } from "./hosted";
import { TILES_PATH, TILES_SERVED_PATH } from "@statue-hunt/map/ownTileServer";
import type { TileService } from "./types";

const MEMORY_KEY = "tiles-served";
const urlTemplate = `${TILES_PATH}/{z}/{x}/{y}.pbf`;

export const tileService: TileService = {
  hosted,
  ownServer: {
    source: { kind: "own", urlTemplate },
    servedLastTime() {
      try {
        return localStorage.getItem(MEMORY_KEY) !== null;
      } catch {
        return false; // The user has blocked storage.
      }
    },
    async askIfServed() {
      const { served }: { served: boolean } = await (await fetch(TILES_SERVED_PATH)).json();
      if (served) localStorage.setItem(MEMORY_KEY, "yes");
      else localStorage.removeItem(MEMORY_KEY);
      return served;
    },
  },
  openPacks: () => ("caches" in globalThis ? browserPacks(urlTemplate) : null),
  async freeBytes() {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },
};
