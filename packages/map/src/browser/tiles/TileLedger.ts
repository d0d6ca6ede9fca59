import { toWorld, type Viewport, visibleBox, wholeZoom } from "../../camera/projection";
import type { Background } from "../../types";

/** Zoom, column and row. */
export type TileAddress = readonly number[];

const FIRST_RETRY_MS = 2000;

interface LedgerOptions {
  maxZoom: number;
  fetchTile(address: TileAddress): Promise<ArrayBuffer | null>;
  onBackground(background: Background): void;
  /** A tile that was missing can now be had. */
  onRecovery(): void;
}

/** Knows which tiles are missing, and keeps asking, ever less often, for those in view. */
export class TileLedger {
  private readonly options: LedgerOptions;
  private readonly isMissing = new Map<string, boolean>();
  private viewport: Viewport | null = null;
  private retryMs = FIRST_RETRY_MS;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: LedgerOptions) {
    this.options = options;
  }

  /** A tile that cannot be decoded is as missing as one that never came. */
  async load<Tile>(address: TileAddress, decode: (bytes: ArrayBuffer) => Tile | Promise<Tile>) {
    const tile = await this.options
      .fetchTile(address)
      .then((bytes) => bytes && decode(bytes))
      .catch(() => null);
    if (!tile && !this.isMissing.get(address.join())) this.hurry();
    this.isMissing.set(address.join(), !tile);
    this.watch(this.viewport);
    return tile;
  }

  /** Null while the streets are hidden, which stops all reports and retries. */
  watch(viewport: Viewport | null) {
    const wasHidden = !this.viewport;
    this.viewport = viewport;
    if (!viewport) return this.hurry();
    const [centre] = this.tilesIn({ ...viewport, width: 0, height: 0 });
    const isMissing = centre && this.isMissing.get(centre.join());
    if (isMissing !== undefined) this.options.onBackground(isMissing ? "grid" : "streets");
    if (this.timer === undefined && this.missingInView().length > 0)
      this.timer = setTimeout(this.retry, wasHidden ? 0 : this.retryMs);
  }

  /** Starts the waits again from the shortest. */
  hurry() {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.retryMs = FIRST_RETRY_MS;
  }

  retry = async () => {
    const tiles = await Promise.all(this.missingInView().map(this.options.fetchTile));
    clearTimeout(this.timer);
    this.timer = undefined;
    this.retryMs *= 2;
    if (tiles.some(Boolean)) this.options.onRecovery();
    else this.watch(this.viewport);
  };

  private missingInView(): TileAddress[] {
    const tiles = this.viewport ? this.tilesIn(this.viewport) : [];
    return tiles.filter((address) => this.isMissing.get(address.join()));
  }

  private tilesIn(viewport: Viewport): TileAddress[] {
    const zoom = Math.min(this.options.maxZoom, wholeZoom(viewport.camera.zoom));
    const [west, south, east, north] = visibleBox(viewport);
    const from = toWorld({ lon: west, lat: north });
    const to = toWorld({ lon: east, lat: south });
    const tiles: TileAddress[] = [];
    for (let x = Math.floor(from.x * 2 ** zoom); x <= to.x * 2 ** zoom; x++)
      for (let y = Math.floor(from.y * 2 ** zoom); y <= to.y * 2 ** zoom; y++)
        tiles.push([zoom, x, y]);
    return tiles;
  }
}
