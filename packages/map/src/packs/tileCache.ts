import type { Tile } from "@statue-hunt/core/geo/tiles";
import { PackError } from "./types";

export const tileUrl = (template: string, { z, x, y }: Tile): string =>
  template.replace("{z}", `${z}`).replace("{x}", `${x}`).replace("{y}", `${y}`);

/** Null for a tile that the server does not have. */
export async function fetchTile(url: string, signal?: AbortSignal): Promise<ArrayBuffer | null> {
  const response = await fetch(url, { signal });
  if (response.status === 204 || response.status === 404) return null;
  if (!response.ok) throw new PackError(response.status < 500 ? "refused" : "unreachable");
  return response.arrayBuffer();
}

/** A tile from a downloaded pack, or else from the network. Null when neither has it. */
export async function loadTile(url: string): Promise<ArrayBuffer | null> {
  // Cache storage is missing on plain HTTP, and refuses in some private windows.
  const packed = await globalThis.caches?.match(url).catch(() => undefined);
  return (packed ? packed.arrayBuffer() : fetchTile(url)).catch(() => null);
}
