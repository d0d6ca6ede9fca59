import type { Region } from "@statue-hunt/core/catalogue/types";
import { ABSENT, type Download, type DownloadEvent, nextDownload } from "./downloadState";
import { isFinished, type Pack, PackError, type PackFault, type PackManager } from "./types";

export const STALL_AFTER_MS = 60_000;

export type Downloads = Readonly<Record<string, Download>>;

interface DownloaderOptions {
  packs: PackManager;
  regions: readonly Region[];
  /** Null when the device does not say. */
  freeBytes(): Promise<number | null>;
  onChange(downloads: Downloads): void;
}

export type Downloader = ReturnType<typeof createDownloader>;

/** Runs every region's download state over a pack manager. */
export function createDownloader({ packs, regions, freeBytes, onChange }: DownloaderOptions) {
  let downloads: Downloads = {};
  const controllers = new Map<string, AbortController>();
  const lastJobs = new Map<string, Promise<unknown>>();

  const downloadOf = (region: Region) => downloads[region.id] ?? ABSENT;

  /** Returns whether the event counted. */
  function send(region: Region, event: DownloadEvent): boolean {
    const next = nextDownload(downloadOf(region), event);
    if (next === downloadOf(region)) return false;
    downloads = { ...downloads, [region.id]: next };
    onChange(downloads);
    return true;
  }

  const sendFound = (region: Region, pack: Pack) =>
    send(region, { type: "found", pack, finished: isFinished(pack, region) });

  /** A tap shows at once, but its work waits until the region's earlier work has stopped. */
  function enqueue(affected: readonly Region[], job: () => Promise<void>): Promise<void> {
    const result = Promise.allSettled(affected.map(({ id }) => lastJobs.get(id))).then(job);
    for (const { id } of affected) lastJobs.set(id, result);
    return result;
  }

  /** Mapbox does not say when the disk is full, so an unexplained failure is checked against it. */
  async function faultOf(error: unknown, region: Region): Promise<PackFault> {
    if (error instanceof PackError && error.fault !== "unreachable") return error.fault;
    const free = await freeBytes().catch(() => null);
    return free !== null && free < region.estimatedBytes ? "no-space" : "unreachable";
  }

  async function run(region: Region, signal: AbortSignal) {
    let watchdog: ReturnType<typeof setTimeout> | undefined;
    // A stall cancels nothing: on a slow line the download may still be alive.
    const rearm = () => {
      clearTimeout(watchdog);
      watchdog = setTimeout(
        () => signal.aborted || send(region, { type: "stall" }),
        STALL_AFTER_MS,
      );
    };
    const onProgress = (pack: Pack) => {
      const before = downloadOf(region).pack;
      if (signal.aborted || (pack.share === before.share && pack.bytes === before.bytes)) return;
      send(region, { type: "progress", pack });
      rearm();
    };
    try {
      const needed = region.estimatedBytes * (1 - downloadOf(region).pack.share);
      if (needed > ((await freeBytes()) ?? Infinity)) throw new PackError("no-space");
      if (signal.aborted) return;
      rearm();
      await packs.download(region, onProgress, signal);
      const pack = (await packs.list([region])).get(region.id);
      if (signal.aborted) return;
      if (!pack || !isFinished(pack, region)) throw new PackError("unreachable");
      sendFound(region, pack);
    } catch (error) {
      const fault = await faultOf(error, region);
      if (!signal.aborted) send(region, { type: "fail", fault });
    } finally {
      clearTimeout(watchdog);
    }
  }

  function removeWhere(matches: (regionId: string) => boolean): Promise<void> {
    const affected = regions.filter(({ id }) => matches(id));
    for (const region of affected) {
      controllers.get(region.id)?.abort();
      send(region, { type: "remove" });
    }
    return enqueue(affected, async () => {
      let left = new Map<string, Pack>();
      try {
        await packs.remove(matches);
      } catch (error) {
        left = await packs.list(affected);
        throw error;
      } finally {
        for (const region of affected) {
          const pack = left.get(region.id);
          if (pack) sendFound(region, pack);
          else send(region, { type: "gone" });
        }
      }
    });
  }

  return {
    /** Learns what the device holds, and drops regions that have left the catalogue. */
    load: () =>
      enqueue(regions, async () => {
        const held = await packs.list(regions);
        for (const region of regions) {
          const pack = held.get(region.id);
          if (pack && downloadOf(region).phase === "absent") sendFound(region, pack);
        }
        await packs.remove((regionId) => !regions.some(({ id }) => id === regionId));
      }),

    /** Download, Resume and Retry alike. A failure goes into the state; it never rejects. */
    async start(region: Region) {
      if (!send(region, { type: "start" })) return;
      controllers.get(region.id)?.abort();
      const controller = new AbortController();
      controllers.set(region.id, controller);
      await enqueue([region], () => run(region, controller.signal));
    },

    pause(region: Region) {
      if (send(region, { type: "pause" })) controllers.get(region.id)?.abort();
    },

    remove: (region: Region) => removeWhere((regionId) => regionId === region.id),
    removeAll: () => removeWhere(() => true),
  };
}
