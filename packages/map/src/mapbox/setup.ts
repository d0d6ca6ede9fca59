import Mapbox from "@rnmapbox/maps";

/** A pack holds one style, so the map uses this one in dark mode too. */
export const MAPBOX_STYLE_URL = "mapbox://styles/mapbox/streets-v12";

let prepared: { token: string; done: Promise<void> } | undefined;

async function prepare(token: string) {
  // On Android, turning telemetry off builds a map, and a map with no token crashes the app.
  if (token.trim() === "") throw new Error("The Mapbox token is blank.");
  await Mapbox.setAccessToken(token);
  Mapbox.setTelemetryEnabled(false);
}

/** Must finish before any map mounts or any pack is touched. */
export function prepareMapbox(token: string): Promise<void> {
  if (prepared?.token !== token) prepared = { token, done: prepare(token) };
  return prepared.done;
}

/** Empties Mapbox's cache of the tiles that were looked at. It leaves packs alone. */
export async function clearViewedTiles(token: string): Promise<void> {
  await prepareMapbox(token);
  await Mapbox.clearData();
}
