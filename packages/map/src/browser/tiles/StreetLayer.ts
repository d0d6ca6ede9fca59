import { tilesCovering } from "@statue-hunt/core/geo/tiles";
import type { Box } from "@statue-hunt/core/geo/types";
import { buffer, containsExtent, type Extent, getTopLeft } from "ol/extent";
import Layer from "ol/layer/Layer";
import type { FrameState } from "ol/Map";
import { transformExtent } from "ol/proj";
import { clamp, wholeZoom } from "../../camera/projection";
import { LAST_VECTOR_ZOOM } from "../../ownTileServer";
import type { Obstacle, StreetSource } from "../useStreets";
import type { PainterMessage, PaintRequest } from "./painterWorker";
import type { TileTracker } from "./TileTracker";

/** Points painted beyond each edge of the view. A pan that uses up half of them asks for more. */
const MARGIN = 240;
/** A phone's picture takes about 18 MB at this ratio. */
const MAX_PIXEL_RATIO = 2;

/**
 * Own tiles, as one picture that a worker paints and a pan only slides. Reading and drawing one
 * city tile on the main thread would hold up a pan for many frames.
 */
export class StreetLayer extends Layer {
  private readonly canvas = document.createElement("canvas");
  private worker: Worker | null = null;
  private shown: PaintRequest | null = null;
  private awaited: PaintRequest | null = null;
  private isStale = true;
  private obstacles: Obstacle[] = [];

  constructor(
    private readonly tracker: TileTracker,
    private readonly streets: StreetSource,
  ) {
    super({});
    this.canvas.style.cssText = "position:absolute;transform-origin:0 0;will-change:transform";
  }

  refresh() {
    this.isStale = true;
    this.changed();
  }

  avoid(obstacles: Obstacle[]) {
    this.obstacles = obstacles;
    this.changed();
  }

  override render(frame: FrameState) {
    const { extent: view } = frame;
    const { resolution } = frame.viewState;
    const { shown, canvas } = this;
    if (!view) return canvas;
    const isOutgrown =
      shown &&
      (shown.resolution !== resolution ||
        !containsExtent(shown.extent, buffer(view, (MARGIN / 2) * resolution)));
    // Obstacles change all through a pan, so the names make way for them only at rest.
    const isCrowded = shown && shown.obstacles !== this.obstacles && !frame.viewHints.some(Boolean);
    if ((this.isStale || isOutgrown || isCrowded) && !this.awaited) this.ask(view, frame);

    if (shown) {
      const [[west = 0, north = 0], [left = 0, top = 0]] = [
        getTopLeft(shown.extent),
        getTopLeft(view),
      ];
      const points = (metres: number) => Math.round(metres / resolution);
      const scale = shown.resolution / resolution / shown.pixelRatio;
      canvas.style.transform = `translate(${points(west - left)}px,${points(top - north)}px) scale(${scale})`;
    }
    return canvas;
  }

  override dispose() {
    this.worker?.terminate();
    super.dispose();
  }

  private ask(view: Extent, { viewState: { resolution, zoom }, pixelRatio }: FrameState) {
    const extent = buffer(view, MARGIN * resolution);
    const z = Math.min(wholeZoom(zoom), LAST_VECTOR_ZOOM);
    this.isStale = false;
    this.awaited = {
      ...this.streets,
      tiles: tilesCovering([transformExtent(extent, "EPSG:3857", "EPSG:4326") as Box], [z, z]),
      pixelRatio: clamp(pixelRatio, 1, MAX_PIXEL_RATIO),
      obstacles: this.obstacles,
      extent,
      resolution,
      zoom,
    };
    this.worker ??= this.startWorker();
    this.worker.postMessage(this.awaited);
  }

  private startWorker(): Worker {
    const worker = new Worker(new URL("./painterWorker", window.location.href));
    worker.onmessage = ({ data }: MessageEvent<PainterMessage>) => {
      if ("picture" in data) {
        this.canvas.width = data.picture.width;
        this.canvas.height = data.picture.height;
        this.canvas.getContext("bitmaprenderer")?.transferFromImageBitmap(data.picture);
        [this.shown, this.awaited] = [this.awaited, null];
        return this.changed();
      }
      this.tracker.note(data.tile, data.found);
      // A picture that is still awaited will include the tile.
      if (data.found && !this.awaited) this.refresh();
    };
    // Its script could not be fetched. The tracker's retry then starts another.
    worker.onerror = () => {
      for (const tile of this.awaited?.tiles ?? []) this.tracker.note(tile, false);
      worker.terminate();
      this.worker = this.awaited = null;
    };
    return worker;
  }
}
