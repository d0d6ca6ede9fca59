import type { ImageSourcePropType } from "react-native";

/** Mapbox's own file, from the last release of Mapbox GL JS under the BSD licence. */
export const mapboxLogo: ImageSourcePropType = require("mapbox-gl/src/css/svg/mapboxgl-ctrl-logo.svg");
