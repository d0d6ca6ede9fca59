import type { Region } from "@statue-hunt/core/catalogue/types";
import type { Tile } from "@statue-hunt/core/geo/tiles";
import type { Box } from "@statue-hunt/core/geo/types";

/** How much of one region is on the device. */
export interface Pack {
  /** From 0 to 1. */
  share: number;
  bytes: number;
  /** The boxes that work offline, which an older catalogue may have drawn differently. */
  covers: Box[];
  /** The closest tiles that a finished download did not get, because its source lacks them. */
  gaps?: Tile[];
}

export type PackFault = "unreachable" | "refused" | "no-space" | "not-covered" | "not-a-map";

export class PackError extends Error {
  constructor(readonly fault: PackFault) {
    super(`The map download failed: ${fault}`);
  }
}

export interface PackManager {
  /** What the device holds of these regions, by id. Those never started are left out. */
  list(regions: readonly Region[]): Promise<Map<string, Pack>>;
  /**
   * Fetches whatever the device lacks of a region. It settles once the work has stopped: with the
   * region finished, or the signal aborted, or by rejecting with a PackError.
   */
  download(region: Region, onProgress: (pack: Pack) => void, signal: AbortSignal): Promise<void>;
  /** Also reaches regions that have left the catalogue. Stop their downloads first. */
  remove(matches: (regionId: string) => boolean): Promise<void>;
}

export const isFinished = ({ covers }: Pack, { boxes }: Region): boolean =>
  boxes.every((box) => covers.some((covered) => String(covered) === String(box)));
