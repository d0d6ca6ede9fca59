import type { Region } from "@statue-hunt/core/catalogue/types";
import { type Tile, tilesCovering } from "@statue-hunt/core/geo/tiles";
import { fetchVectorTile, storedTile, tileUrl } from "./tileCache";
import { type Pack, PackError, type PackManager } from "./types";

const CACHE_PREFIX = "map-pack/";
/** Kept in the same cache as its tiles, so that the browser can only drop them together. */
const SUMMARY_URL = "/map-pack.json";
/** Leaves some of the browser's six connections to the map on screen. */
const PARALLEL_REQUESTS = 4;

/** `share` is a share of these boxes, which a later catalogue may change. */
type Summary = Pack & Pick<Region, "boxes">;

async function readPack(region: Region): Promise<Pack | undefined> {
  const response = await caches.match(SUMMARY_URL, { cacheName: CACHE_PREFIX + region.id });
  if (!response) return undefined;
  const { boxes, ...pack }: Summary = await response.json();
  return String(boxes) === String(region.boxes) ? pack : { ...pack, share: 0 };
}

async function savePack({ id, boxes }: Region, pack: Pack): Promise<Pack> {
  const cache = await caches.open(CACHE_PREFIX + id);
  await cache.put(SUMMARY_URL, new Response(JSON.stringify({ ...pack, boxes })));
  return pack;
}

/** The tile's size once it is in the cache, or null when the server lacks it. */
async function keepTile(cache: Cache, url: string, signal: AbortSignal): Promise<number | null> {
  const kept = await storedTile(await cache.match(url));
  if (kept) return kept.byteLength;
  const body = await fetchVectorTile(url, signal);
  if (body) await cache.put(url, new Response(body));
  return body && body.byteLength;
}

/** One cache of tiles for each region, filled from the user's own tile server. */
export function browserPacks(urlTemplate: string): PackManager {
  async function gapsIn({ id, boxes, zooms: [, closest] }: Region): Promise<Tile[]> {
    const cache = await caches.open(CACHE_PREFIX + id);
    const gaps: Tile[] = [];
    for (const tile of tilesCovering(boxes, [closest, closest]))
      if (!(await storedTile(await cache.match(tileUrl(urlTemplate, tile))))) gaps.push(tile);
    return gaps;
  }

  /** The first release noted no gaps, so its finished packs are looked through once. */
  async function withGaps(region: Region, pack: Pack): Promise<Pack> {
    if (pack.share < 1 || pack.gaps) return pack;
    return savePack(region, { ...pack, gaps: await gapsIn(region) });
  }

  async function fill(region: Region, onProgress: (pack: Pack) => void, signal: AbortSignal) {
    // Otherwise the browser may clear the maps when its disk runs low.
    void navigator.storage.persist();
    const cache = await caches.open(CACHE_PREFIX + region.id);
    const { share: shareBefore = 0, covers = [] } = (await readPack(region)) ?? {};
    const tiles = tilesCovering(region.boxes, region.zooms);
    let [bytes, hasStreets] = [0, false];

    for (let done = 0; done < tiles.length;) {
      const batch = tiles.slice(done, done + PARALLEL_REQUESTS);
      const results = await Promise.allSettled(
        batch.map(async (tile) => {
          const size = await keepTile(cache, tileUrl(urlTemplate, tile), signal);
          bytes += size ?? 0;
          hasStreets ||= size !== null && tile.z === region.zooms[1];
        }),
      );
      for (const result of results) if (result.status === "rejected") throw result.reason;
      if (signal.aborted) return;
      done += batch.length;
      const pack = { share: done / tiles.length, bytes, covers };
      // A resumed download first counts what it has, which must not wind the meter back.
      if (pack.share <= shareBefore || done === tiles.length) continue;
      onProgress(await savePack(region, pack));
    }

    if (!hasStreets) {
      if (covers.length === 0) await caches.delete(CACHE_PREFIX + region.id);
      onProgress({ share: 0, bytes: 0, covers });
      throw new PackError("not-covered");
    }
    await savePack(region, { share: 1, bytes, covers: region.boxes, gaps: await gapsIn(region) });
  }

  return {
    async list(regions) {
      const packs = new Map<string, Pack>();
      for (const region of regions) {
        const pack = await readPack(region);
        if (pack) packs.set(region.id, await withGaps(region, pack));
      }
      return packs;
    },

    download: (region, onProgress, signal) =>
      fill(region, onProgress, signal).catch((error: Error) => {
        if (signal.aborted) return;
        if (error instanceof PackError) throw error;
        throw new PackError(error.name === "QuotaExceededError" ? "no-space" : "unreachable");
      }),

    async remove(matches) {
      for (const name of await caches.keys())
        if (name.startsWith(CACHE_PREFIX) && matches(name.slice(CACHE_PREFIX.length)))
          await caches.delete(name);
    },
  };
}
