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
      terms:
        "Walking routes, street names, places, some pins, and the geography that the guide map is sketched from. Open Database Licence 1.0.",
      url: "https://www.openstreetmap.org/copyright",
    },
    {
      name: "BKK, Centre for Budapest Transport",
      terms: "Metro stations and their lines, from its open timetable data.",
      url: "https://opendata.bkk.hu/",
    },
    {
      name: "Natural Earth",
      terms: "Countries and coasts. Public domain.",
      url: "https://www.naturalearthdata.com/",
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
      terms:
        "Icons made by Lorc, Delapouite and other artists, restyled as bronze emblems. The other emblems are this guide's own.",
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
