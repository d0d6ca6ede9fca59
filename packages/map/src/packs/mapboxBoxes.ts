import { offlineManager } from "@rnmapbox/maps";
import type { Box } from "@statue-hunt/core/geo/types";
import { z } from "zod/v3";
import { PackError, type PackFault } from "./types";

// A Mapbox pack holds one box. The library's types for packs are wrong, so this file parses what
// the native code sends and keeps its quirks from the rest.

const POLL_MS = 5000;
/** Errors can trail a completion (iOS loads the style apart) or a pause (the cancellation). */
const TRAILING_ERRORS_MS = 250;

const countsSchema = z
  .object({
    completedResourceCount: z.number().catch(0),
    requiredResourceCount: z.number().catch(0),
    completedResourceSize: z.number().catch(0),
  })
  // `state` and `percentage` are no use: 0 of 0 arrives as "complete" and NaN.
  .transform(({ completedResourceCount: done, requiredResourceCount: all, ...counts }) => ({
    share: all > 0 ? Math.min(1, done / all) : 0,
    bytes: counts.completedResourceSize,
  }));

type BoxProgress = z.infer<typeof countsSchema>;

// The counts are private, but `status()` would throw away the handle that `pause()` needs.
const listedSchema = z.object({ name: z.string(), pack: countsSchema });

const boxSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);

interface BoxOrder {
  regionId: string;
  box: Box;
  zooms: [min: number, max: number];
  styleUrl: string;
}

/** The name says all that there is to know about a pack. */
export const boxName = (regionId: string, box: Box): string => `${regionId} ${box.join(",")}`;

let lastCall: Promise<unknown> = Promise.resolve();

/** The library keeps every pack that it has listed, so a listing must not overlap a removal. */
function inTurn<Result>(call: () => Promise<Result>): Promise<Result> {
  const result = lastCall.then(call, call);
  lastCall = result;
  return result;
}

const packNamed = (name: string) => inTurn(() => offlineManager.getPack(name));

export async function listBoxes() {
  return (await inTurn(() => offlineManager.getPacks())).flatMap((listed) => {
    const { name, pack } = listedSchema.parse(listed);
    const [regionId = "", corners = ""] = name.split(" ");
    const { data: box } = boxSchema.safeParse(corners.split(",").map(Number));
    return box ? [{ name, regionId, box, ...pack }] : [];
  });
}

export const deleteBox = (name: string): Promise<void> =>
  inTurn(() => offlineManager.deletePack(name));

const progressOf = async (name: string) => (await listBoxes()).find((box) => box.name === name);

/** The native code drops an error's type, and this is the one wording known from Mapbox's logs. */
const faultOf = (message: string): PackFault =>
  /HTTP status code 40[13]\b/.test(message) ? "refused" : "unreachable";

/** Creates or resumes one box's pack, and settles once it is whole, paused or failed. */
export async function downloadBox(
  { regionId, box, zooms: [minZoom, maxZoom], styleUrl }: BoxOrder,
  onProgress: (progress: BoxProgress) => void,
  signal: AbortSignal,
): Promise<void> {
  const name = boxName(regionId, box);
  const errors: string[] = [];
  let [whole, listening, bytes] = [false, true, 0];
  let stop = () => {};
  const stopped = new Promise<void>((resolve) => (stop = resolve));

  function report(progress?: BoxProgress) {
    // A resumed pack reports nothing until it has counted, and a poll can lag behind the events.
    if (!listening || !progress || progress.share === 0 || progress.bytes < bytes) return;
    bytes = progress.bytes;
    onProgress(progress);
    whole = progress.share === 1;
    if (whole) stop();
  }
  function onStatus(_pack: unknown, status: { state: unknown }) {
    report(countsSchema.parse(status));
    // The library unsubscribes us as soon as a "complete" returns, even a false one.
    if (status.state === "complete") void Promise.resolve().then(subscribe);
  }
  function onError(_pack: unknown, { message }: { message: string }) {
    // A pause's own cancellation arrives as an error too.
    if (!signal.aborted) errors.push(message);
    stop();
  }
  const subscribe = () => offlineManager.subscribe(name, onStatus, onError);
  // Events are dropped until `createPack` resolves, and a pack with nothing to fetch sends none.
  const poll = () => progressOf(name).then(report, () => {});

  const existing = await packNamed(name);
  if (signal.aborted) return;
  signal.addEventListener("abort", stop);
  const poller = setInterval(poll, POLL_MS);
  try {
    if (existing) {
      await subscribe();
      await existing.resume();
    } else {
      const [west, south, east, north] = box;
      const bounds: [number[], number[]] = [
        [east, north],
        [west, south],
      ];
      const options = { name, styleURL: styleUrl, bounds, minZoom, maxZoom };
      await offlineManager.createPack(options, onStatus, onError);
    }
    await poll();
    await stopped;
    // Pausing rejects on Android when the download has ended by itself.
    if (!whole) await (await packNamed(name))?.pause().catch(() => {});
    await new Promise((resolve) => setTimeout(resolve, TRAILING_ERRORS_MS));
  } finally {
    listening = false;
    clearInterval(poller);
    signal.removeEventListener("abort", stop);
    offlineManager.unsubscribe(name);
  }

  const [error] = errors;
  if (error === undefined) return;
  // Whole tiles with a failed style would pass for a finished pack, and draw nothing offline.
  if ((await progressOf(name))?.share === 1) await deleteBox(name);
  throw new PackError(faultOf(error));
}
