import type { ImageSourcePropType } from "react-native";
import { mapboxLogo } from "./mapboxLogo";

export interface Credit {
  text: string;
  /** Given where the provider's terms ask for a link. */
  url?: string;
  /** Shown in place of the text. */
  logo?: ImageSourcePropType;
}

/** Pins, routes and the guide map derive from OpenStreetMap. */
export const GRID_CREDITS: Credit[] = [{ text: "© OpenStreetMap contributors" }];

export const OWN_TILE_CREDITS: Credit[] = [{ text: "© OpenMapTiles" }, ...GRID_CREDITS];

export const MAPBOX_RASTER_CREDITS: Credit[] = [
  { text: "Mapbox logo", url: "https://www.mapbox.com/", logo: mapboxLogo },
  { text: "© Mapbox", url: "https://www.mapbox.com/about/maps" },
  { text: "© OpenStreetMap", url: "https://www.openstreetmap.org/copyright" },
  { text: "Improve this map", url: "https://apps.mapbox.com/feedback/" },
];
