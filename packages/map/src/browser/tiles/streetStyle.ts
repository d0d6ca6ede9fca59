import type { FeatureLike } from "ol/Feature";
import type Style from "ol/style/Style";
import { zoomAt } from "../olCamera";
import { groundStyle } from "./groundStyle";
import { labelStyle } from "./labelStyle";
import { nameOf } from "./readVectorTile";
import type { StreetColors } from "./streetColors";

type Styling<Look> = (layer: string, kind: string, zoom: number) => Look;

/** Features of one kind share one look at each whole zoom. */
function sharedLook<Look>(styling: Styling<Look>) {
  const looks = new Map<string, Look>();
  return (feature: FeatureLike, resolution: number): Look | undefined => {
    const layer = feature.get("layer");
    const kind = `${feature.get("class") ?? feature.get("admin_level")}`;
    const zoom = Math.round(zoomAt(resolution));
    const key = `${layer} ${kind} ${zoom}`;
    if (!looks.has(key)) looks.set(key, styling(layer, kind, zoom));
    return looks.get(key);
  };
}

/** Breaks a long name of a place into lines of a few words. */
const wrap = (name: string) => name.replace(/(.{12,}?) (?=.{5})/g, "$1\n");

/** A street map for the OpenMapTiles schema, as a style for its shapes and one for its names. */
export function streetStyle(colors: StreetColors, fontFamily: string) {
  const labelLook = sharedLook((...feature) => labelStyle(...feature, colors, fontFamily));
  return {
    ground: sharedLook((...feature) => groundStyle(...feature, colors)),
    labels(feature: FeatureLike, resolution: number): Style | undefined {
      const name = nameOf(feature);
      const style = name && labelLook(feature, resolution);
      if (!style) return undefined;
      const text = style.getText();
      text?.setText(text.getPlacement() === "line" ? name : wrap(name));
      return style;
    },
  };
}
