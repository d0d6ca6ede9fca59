import type { PackManager } from "@statue-hunt/map/packs/types";
import type { TileSource } from "@statue-hunt/map/types";

export interface TileService {
  /** Mapbox with a token, else none. */
  hosted(): TileSource;
  /** The user's own tile server, which only the browser can have. */
  ownServer?: {
    source: TileSource;
    /** The last answer, for a launch with no network. */
    servedLastTime(): boolean;
    /** Rejects when the server is out of reach. */
    askIfServed(): Promise<boolean>;
  };
  /** Null where packs cannot be kept. */
  openPacks(): PackManager | null;
  /** Forgets the tiles that were looked at. A page cannot do that to its browser's cache. */
  clearViewedTiles?(): Promise<void>;
  /** Null when the device does not say. */
  freeBytes(): Promise<number | null>;
}
