import type { Tile } from "@statue-hunt/core/geo/tiles";
import type { Coordinate } from "ol/coordinate";
import type { Extent } from "ol/extent";
import type { ShapeGroup } from "./readVectorTile";
import type { StreetColors } from "./streetColors";

export interface PaintRequest {
  what: "ground" | "names";
  /** The vector tiles to paint from. */
  tiles: Tile[];
  urlTemplate: string;
  extent: Extent;
  /** Metres a point. */
  resolution: number;
  zoom: number;
  pixelRatio: number;
  dark: boolean;
}

/** What the worker paints with. The context counts in points. */
export interface PaintTarget {
  context: OffscreenCanvasRenderingContext2D;
  /** Only the shapes that reach into the picture. */
  groups: ShapeGroup[];
  project(place: Coordinate): [x: number, y: number];
  zoom: number;
  colors: StreetColors;
}

let worker: Worker | undefined;

/**
 * Has a worker read and paint vector tiles, since one city tile would hold up a pan for many frames.
 * Null when none of the tiles can be had.
 */
export function paint(request: PaintRequest): Promise<ImageBitmap | null> {
  worker ??= new Worker(new URL("./painterWorker", window.location.href));
  const { port1, port2 } = new MessageChannel();
  const waiting = new AbortController();
  const picture = new Promise<ImageBitmap | null>((resolve) => {
    port1.onmessage = ({ data }) => resolve(data);
    // The worker's own script could not be fetched. The next request tries again.
    const giveUp = () => {
      worker = undefined;
      resolve(null);
    };
    worker?.addEventListener("error", giveUp, { signal: waiting.signal });
  });
  worker.postMessage(request, [port2]);
  return picture.finally(() => {
    waiting.abort();
    port1.close();
  });
}
