import TileLayer from "ol/layer/Tile";
import type OlMap from "ol/Map";
import { unByKey } from "ol/Observable";
import ImageTileSource from "ol/source/ImageTile";
import { MAX_ZOOM } from "../../camera/projection";
import { LAST_VECTOR_ZOOM } from "../../ownTileServer";
import { fetchTile, loadVectorTile, tileUrl } from "../../packs/tileCache";
import type { Background } from "../../types";
import { viewportOf } from "../olCamera";
import type { Streets, StreetSource } from "../useStreets";
import { StreetLayer } from "./StreetLayer";
import { TileTracker } from "./TileTracker";

function rasterStreets(tracker: TileTracker, { urlTemplate }: StreetSource) {
  const source = new ImageTileSource({
    maxZoom: MAX_ZOOM,
    tileSize: 512,
    zDirection: 1,
    wrapX: false,
    transition: 0,
    async loader(z, x, y) {
      const picture = await fetchTile(tileUrl(urlTemplate, { z, x, y }))
        .then((bytes) => bytes && createImageBitmap(new Blob([bytes])))
        .catch(() => null);
      tracker.note({ z, x, y }, !!picture);
      // As an error, a missing tile would be patched with a blur from another zoom, and the guide
      // map would not show.
      return picture ?? document.createElement("canvas");
    },
  });
  return { layer: new TileLayer({ source }), refresh: () => source.refresh() };
}

function vectorStreets(tracker: TileTracker, source: StreetSource) {
  const layer = new StreetLayer(tracker, source);
  return { layer, refresh: () => layer.refresh() };
}

/** Puts streets on the map, until the returned function is called. */
export function addStreets(
  ol: OlMap,
  source: StreetSource,
  onBackground: (background: Background) => void,
): Streets {
  const { isVector, urlTemplate } = source;
  const tracker = new TileTracker({
    maxZoom: isVector ? LAST_VECTOR_ZOOM : MAX_ZOOM,
    fetchTile: (tile) => (isVector ? loadVectorTile : fetchTile)(tileUrl(urlTemplate, tile)),
    onBackground,
    onRecovery: () => refresh(),
  });
  const { layer, refresh } = (isVector ? vectorStreets : rasterStreets)(tracker, source);
  const onOnline = () => {
    tracker.resetBackoff();
    void tracker.retry();
  };
  layer.setZIndex(1);
  ol.addLayer(layer);
  const watching = ol.on("postrender", ({ frameState }) =>
    tracker.watch(frameState ? viewportOf(frameState) : null),
  );
  addEventListener("online", onOnline);
  return {
    avoid: (obstacles) => layer instanceof StreetLayer && layer.avoid(obstacles),
    remove() {
      removeEventListener("online", onOnline);
      unByKey(watching);
      tracker.watch(null);
      ol.removeLayer(layer);
      layer.dispose();
    },
  };
}
