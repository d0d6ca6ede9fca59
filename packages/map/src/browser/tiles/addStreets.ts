import { LAST_VECTOR_ZOOM } from "@statue-hunt/core/geo/ownTileServer";
import type OlMap from "ol/Map";
import { unByKey } from "ol/Observable";
import { MAX_ZOOM } from "../../camera/projection";
import { loadTile, tileUrl } from "../../packs/tileCache";
import type { Background } from "../../types";
import { viewportOf } from "../olCamera";
import type { StreetSource } from "../useStreets";
import { rasterLayers, vectorLayers } from "./tileLayers";
import { TileLedger } from "./TileLedger";

/** Puts streets on the map, until the returned function is called. */
export function addStreets(
  ol: OlMap,
  source: StreetSource,
  onBackground: (background: Background) => void,
) {
  const { isVector, urlTemplate, dark } = source;
  const maxZoom = isVector ? LAST_VECTOR_ZOOM : MAX_ZOOM;
  const ledger = new TileLedger({
    maxZoom,
    fetchTile: (tile) => loadTile(tileUrl(urlTemplate, tile)),
    onBackground,
    onRecovery: () => tiles.source.refresh(),
  });
  const tiles = isVector ? vectorLayers(ledger, maxZoom, dark) : rasterLayers(ledger, maxZoom);
  const onOnline = () => {
    ledger.hurry();
    void ledger.retry();
  };
  for (const layer of tiles.layers) {
    layer.setZIndex(1);
    ol.addLayer(layer);
  }
  const watching = ol.on("postrender", ({ frameState }) =>
    ledger.watch(frameState ? viewportOf(frameState) : null),
  );
  addEventListener("online", onOnline);
  return () => {
    removeEventListener("online", onOnline);
    unByKey(watching);
    ledger.watch(null);
    for (const layer of tiles.layers) {
      ol.removeLayer(layer);
      layer.dispose();
    }
  };
}
