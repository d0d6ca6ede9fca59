import type { Tile } from "@statue-hunt/core/geo/tiles";
import { PackError } from "./types";

/** A vector tile opens with its first layer's tag, a byte that begins no page or picture. */
const LAYER_TAG = 0x1a;

export const tileUrl = (template: string, { z, x, y }: Tile): string =>
  template.replace("{z}", `${z}`).replace("{x}", `${x}`).replace("{y}", `${y}`);

const isVectorTile = (bytes: ArrayBuffer) => new Uint8Array(bytes)[0] === LAYER_TAG;

/** Null for a tile that the server does not have. */
export async function fetchTile(url: string, signal?: AbortSignal): Promise<ArrayBuffer | null> {
  const response = await fetch(url, { signal });
  if (response.status === 204 || response.status === 404) return null;
  if (response.status === 511) throw new PackError("not-a-map");
  if (!response.ok) throw new PackError(response.status < 500 ? "refused" : "unreachable");
  const bytes = await response.arrayBuffer();
  return bytes.byteLength > 0 ? bytes : null;
}

/** Rejects an answer that is something else, such as a Wi-Fi network's sign-in page. */
export async function fetchVectorTile(url: string, signal?: AbortSignal) {
  const bytes = await fetchTile(url, signal);
  if (bytes && !isVectorTile(bytes)) throw new PackError("not-a-map");
  return bytes;
}

/** Checked again, because the first release stored whatever the network answered. */
export async function storedTile(stored: Response | undefined): Promise<ArrayBuffer | null> {
  const bytes = await stored?.arrayBuffer();
  return bytes && isVectorTile(bytes) ? bytes : null;
}

/** A tile from a downloaded pack, or else from the network. */
export async function loadVectorTile(url: string): Promise<ArrayBuffer | null> {
  // Cache storage is missing on plain HTTP, and refuses in some private windows.
  const stored = await globalThis.caches?.match(url).catch(() => undefined);
  return (await storedTile(stored)) ?? fetchVectorTile(url);
}
