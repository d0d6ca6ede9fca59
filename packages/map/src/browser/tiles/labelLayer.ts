import { equals } from "ol/array";
import { scaleFromCenter } from "ol/extent";
import type { FeatureLike } from "ol/Feature";
import VectorImageLayer from "ol/layer/VectorImage";
import type VectorTileLayer from "ol/layer/VectorTile";
import VectorSource from "ol/source/Vector";
import type { StyleFunction } from "ol/style/Style";

/** Names are ready this far beyond the view, for the start of a drag. */
const VIEWS_ACROSS = 1.4;
/** A street cut off at the edge of the drawing would carry its name elsewhere after each drag. */
const UNCUT_POINTS = 10_000;

/**
 * The names of what `ground` shows. Laying them out takes several frames, so it is done only while
 * the map rests, and the picture of them is carried along while it moves.
 */
export function labelLayer(ground: VectorTileLayer, style: StyleFunction) {
  const source = new VectorSource<FeatureLike>({ wrapX: false });
  let shown: FeatureLike[] = [];
  ground.on("postrender", ({ frameState }) => {
    if (!frameState?.extent || frameState.viewHints.some(Boolean)) return;
    const area = [...frameState.extent];
    scaleFromCenter(area, VIEWS_ACROSS);
    const named = ground
      .getFeaturesInExtent(area)
      .filter((feature) => style(feature, frameState.viewState.resolution));
    if (equals(named, shown)) return;
    shown = named;
    source.clear(true);
    source.addFeatures(named);
  });
  return new VectorImageLayer({
    source,
    style,
    declutter: true,
    imageRatio: VIEWS_ACROSS,
    renderBuffer: UNCUT_POINTS,
  });
}
