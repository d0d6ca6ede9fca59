interface Credit {
  name: string;
  /** Who made it, and on what terms. */
  terms: string;
  url: string;
}

export const CREDITS: Record<string, Credit[]> = {
  Maps: [
    {
      name: "© OpenStreetMap contributors",
      terms: "Walking routes, street names, the river and some pins. Open Database Licence 1.0.",
      url: "https://www.openstreetmap.org/copyright",
    },
    {
      name: "© Mapbox",
      terms: "Street maps and the phone's map engine, under Mapbox's terms.",
      url: "https://www.mapbox.com/about/maps/",
    },
    {
      name: "© OpenMapTiles",
      terms: "Street maps from your own tile server. CC BY 4.0.",
      url: "https://openmaptiles.org/",
    },
  ],
  Pictures: [
    {
      name: "Game-icons.net",
      terms: "Icons made by Lorc, Delapouite and other artists, restyled here as bronze emblems.",
      url: "https://game-icons.net/",
    },
    {
      name: "CC BY 3.0",
      terms: "The licence of those icons.",
      url: "https://creativecommons.org/licenses/by/3.0/",
    },
    {
      name: "Ionicons",
      terms: "Interface symbols. MIT licence.",
      url: "https://ionic.io/ionicons",
    },
  ],
};
