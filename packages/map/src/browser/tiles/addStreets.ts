import { LAST_VECTOR_ZOOM } from "../../ownTileServer";
import type OlMap from "ol/Map";
import { unByKey } from "ol/Observable";
import { MAX_ZOOM } from "../../camera/projection";
import { loadTile, tileUrl } from "../../packs/tileCache";
import type { Background } from "../../types";
import { viewportOf } from "../olCamera";
import type { StreetSource } from "../useStreets";
import { rasterLayers, vectorLayers } from "./tileLayers";
import { TileTracker } from "./TileTracker";

/** Puts streets on the map, until the returned function is called. */
export function addStreets(
  ol: OlMap,
  source: StreetSource,
  onBackground: (background: Background) => void,
) {
  const { isVector, urlTemplate, dark } = source;
  const maxZoom = isVector ? LAST_VECTOR_ZOOM : MAX_ZOOM;
  const tracker = new TileTracker({
    maxZoom,
    fetchTile: (tile) => loadTile(tileUrl(urlTemplate, tile)),
    onBackground,
    onRecovery: () => tiles.source.refresh(),
  });
  const tiles = isVector ? vectorLayers(tracker, maxZoom, dark) : rasterLayers(tracker, maxZoom);
  const onOnline = () => {
    tracker.hurry();
    void tracker.retry();
  };
  for (const layer of tiles.layers) {
    layer.setZIndex(1);
    ol.addLayer(layer);
  }
  const watching = ol.on("postrender", ({ frameState }) =>
    tracker.watch(frameState ? viewportOf(frameState) : null),
  );
  addEventListener("online", onOnline);
  return () => {
    removeEventListener("online", onOnline);
    unByKey(watching);
    tracker.watch(null);
    for (const layer of tiles.layers) {
      ol.removeLayer(layer);
      layer.dispose();
    }
  };
}
