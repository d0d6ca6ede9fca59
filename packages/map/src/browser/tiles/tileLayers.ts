import TileLayer from "ol/layer/Tile";
import VectorTileLayer from "ol/layer/VectorTile";
import ImageTileSource from "ol/source/ImageTile";
import VectorTileSource from "ol/source/VectorTile";
import VectorTile from "ol/VectorTile";
import { labelLayer } from "./labelLayer";
import { readVectorTile } from "./readVectorTile";
import { streetColors } from "./streetColors";
import { streetStyle } from "./streetStyle";
import type { TileTracker } from "./TileTracker";

// A missing tile is drawn as an empty one. As an error, it would be patched with a blur from
// another zoom, and the grid would not show.

export function vectorLayers(tracker: TileTracker, maxZoom: number, dark: boolean) {
  const source = new VectorTileSource({
    // Only a key: the ledger does the fetching.
    url: "{z}/{x}/{y}",
    maxZoom,
    wrapX: false,
    transition: 0,
    async tileLoadFunction(tile) {
      if (!(tile instanceof VectorTile)) return;
      const [z = 0, x = 0, y = 0] = tile.tileCoord;
      const read = (bytes: ArrayBuffer) => readVectorTile(bytes, tile.extent ?? []);
      tile.setFeatures((await tracker.load({ z, x, y }, read)) ?? []);
    },
  });
  const style = streetStyle(streetColors(dark), getComputedStyle(document.body).fontFamily);
  const ground = new VectorTileLayer({ source, style: style.ground });
  return { source, layers: [ground, labelLayer(ground, style.labels)] };
}

export function rasterLayers(tracker: TileTracker, maxZoom: number) {
  const source = new ImageTileSource({
    maxZoom,
    tileSize: 512,
    zDirection: 1,
    wrapX: false,
    transition: 0,
    loader: async (z, x, y) =>
      (await tracker.load({ z, x, y }, (bytes) => createImageBitmap(new Blob([bytes])))) ??
      document.createElement("canvas"),
  });
  return { source, layers: [new TileLayer({ source })] };
}
