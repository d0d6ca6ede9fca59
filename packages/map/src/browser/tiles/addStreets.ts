import type OlMap from "ol/Map";
import { unByKey } from "ol/Observable";
import { MAX_ZOOM } from "../../camera/projection";
import { LAST_VECTOR_ZOOM } from "../../ownTileServer";
import { fetchTile, loadVectorTile, tileUrl } from "../../packs/tileCache";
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
  const { isVector, urlTemplate } = source;
  const tracker = new TileTracker({
    maxZoom: isVector ? LAST_VECTOR_ZOOM : MAX_ZOOM,
    fetchTile: (tile) => (isVector ? loadVectorTile : fetchTile)(tileUrl(urlTemplate, tile)),
    onBackground,
    onRecovery: () => tiles.refresh(),
  });
  const tiles = (isVector ? vectorLayers : rasterLayers)(tracker, source);
  const onOnline = () => {
    tracker.resetBackoff();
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
