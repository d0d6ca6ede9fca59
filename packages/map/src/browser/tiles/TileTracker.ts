import { type Tile, tilesCovering } from "@statue-hunt/core/geo/tiles";
import { type Viewport, visibleBox, wholeZoom } from "../../camera/projection";
import type { Background } from "../../types";

const keyOf = ({ z, x, y }: Tile) => `${z}/${x}/${y}`;

const FIRST_RETRY_MS = 2000;

interface TrackerOptions {
  maxZoom: number;
  fetchTile(address: Tile): Promise<ArrayBuffer | null>;
  onBackground(background: Background): void;
  /** A tile that was missing can now be had. */
  onRecovery(): void;
}

/** Knows which tiles are missing, and keeps asking, ever less often, for those in view. */
export class TileTracker {
  private readonly options: TrackerOptions;
  private readonly isMissing = new Map<string, boolean>();
  private viewport: Viewport | null = null;
  private retryMs = FIRST_RETRY_MS;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: TrackerOptions) {
    this.options = options;
  }

  /** Notes how a tile's loading ended. */
  note(address: Tile, found: boolean) {
    if (!found && !this.isMissing.get(keyOf(address))) this.resetBackoff();
    this.isMissing.set(keyOf(address), !found);
    this.watch(this.viewport);
  }

  /** Null while the streets are hidden, which stops all reports and retries. */
  watch(viewport: Viewport | null) {
    const wasHidden = !this.viewport;
    this.viewport = viewport;
    if (!viewport) return this.resetBackoff();
    const [centre] = this.tilesIn({ ...viewport, width: 0, height: 0 });
    const isMissing = centre && this.isMissing.get(keyOf(centre));
    if (isMissing !== undefined) this.options.onBackground(isMissing ? "grid" : "streets");
    if (this.timer === undefined && this.missingInView().length > 0)
      this.timer = setTimeout(this.retry, wasHidden ? 0 : this.retryMs);
  }

  /** Starts the waits again from the shortest. */
  resetBackoff() {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.retryMs = FIRST_RETRY_MS;
  }

  retry = async () => {
    const tiles = await Promise.all(
      this.missingInView().map((address) => this.options.fetchTile(address).catch(() => null)),
    );
    clearTimeout(this.timer);
    this.timer = undefined;
    this.retryMs *= 2;
    if (tiles.some(Boolean)) this.options.onRecovery();
    else this.watch(this.viewport);
  };

  private missingInView(): Tile[] {
    const tiles = this.viewport ? this.tilesIn(this.viewport) : [];
    return tiles.filter((address) => this.isMissing.get(keyOf(address)));
  }

  private tilesIn(viewport: Viewport): Tile[] {
    const zoom = Math.min(this.options.maxZoom, wholeZoom(viewport.camera.zoom));
    return tilesCovering([visibleBox(viewport)], [zoom, zoom]);
  }
}
