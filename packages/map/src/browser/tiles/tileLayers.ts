import { tilesCovering } from "@statue-hunt/core/geo/tiles";
import type { Box } from "@statue-hunt/core/geo/types";
import { buffer } from "ol/extent";
import type { ImageObjectPromiseLoader } from "ol/Image";
import ImageLayer from "ol/layer/Image";
import TileLayer from "ol/layer/Tile";
import { transformExtent } from "ol/proj";
import ImageSource from "ol/source/Image";
import ImageTileSource from "ol/source/ImageTile";
import { MAX_ZOOM, wholeZoom } from "../../camera/projection";
import { LAST_VECTOR_ZOOM } from "../../ownTileServer";
import { fetchTile, tileUrl } from "../../packs/tileCache";
import { resolutionAt, zoomAt } from "../olCamera";
import type { StreetSource } from "../useStreets";
import { paint } from "./painter";
import type { TileTracker } from "./TileTracker";

/** Pixels a point. A tile is shown at up to twice its size, and takes 4 MB at this ratio. */
const GROUND_RATIO = 2;
const PICTURES_KEPT = 32;
/** Names are ready this many points beyond the view, for the start of a drag. */
const NAMES_BEYOND = 120;

type Picture = (z: number, x: number, y: number) => Promise<ImageBitmap | null>;

function tileLayer(picture: Picture) {
  const source = new ImageTileSource({
    maxZoom: MAX_ZOOM,
    tileSize: 512,
    zDirection: 1,
    wrapX: false,
    transition: 0,
    // A missing tile is drawn as an empty one. As an error, it would be patched with a blur from
    // another zoom, and the guide map would not show.
    loader: async (z, x, y) => (await picture(z, x, y)) ?? document.createElement("canvas"),
  });
  return { source, layer: new TileLayer({ source, cacheSize: PICTURES_KEPT }) };
}

export function rasterLayers(tracker: TileTracker, { urlTemplate }: StreetSource) {
  const { source, layer } = tileLayer((z, x, y) =>
    tracker.track(
      { z, x, y },
      fetchTile(tileUrl(urlTemplate, { z, x, y })).then(
        (bytes) => bytes && createImageBitmap(new Blob([bytes])),
      ),
    ),
  );
  return { layers: [layer], refresh: () => source.refresh() };
}

/** The ground as tiles, and the names as one picture that is painted anew when the map rests. */
export function vectorLayers(tracker: TileTracker, { urlTemplate, dark }: StreetSource) {
  const ground = tileLayer((zoom, x, y): ReturnType<Picture> => {
    const closer = Math.max(0, zoom - LAST_VECTOR_ZOOM);
    const tile = { z: zoom - closer, x: x >> closer, y: y >> closer };
    return tracker.track(
      tile,
      paint({
        what: "ground",
        tiles: [tile],
        extent: ground.source.getTileGrid()!.getTileCoordExtent([zoom, x, y]),
        resolution: resolutionAt(zoom),
        pixelRatio: GROUND_RATIO,
        urlTemplate,
        zoom,
        dark,
      }),
    );
  });

  const loader: ImageObjectPromiseLoader = async (view, resolution, pixelRatio) => {
    const extent = buffer(view, NAMES_BEYOND * resolution);
    const zoom = Math.round(zoomAt(resolution));
    const z = Math.min(wholeZoom(zoomAt(resolution)), LAST_VECTOR_ZOOM);
    const tiles = tilesCovering([transformExtent(extent, "EPSG:3857", "EPSG:4326") as Box], [z, z]);
    const frame = { extent, resolution, pixelRatio };
    const image = await paint({ what: "names", tiles, urlTemplate, zoom, dark, ...frame });
    return { ...frame, image: image ?? document.createElement("canvas") };
  };
  const names = new ImageLayer({ source: new ImageSource({ loader }) });

  return {
    layers: [ground.layer, names],
    refresh() {
      ground.source.refresh();
      names.setSource(new ImageSource({ loader }));
    },
  };
}
