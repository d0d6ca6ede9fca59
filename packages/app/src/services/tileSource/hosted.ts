import type { TileSource } from "@statue-hunt/map/types";

export function hosted(): TileSource {
  const token = process.env.EXPO_PUBLIC_MAPBOX_TOKEN?.trim();
  return token ? { kind: "mapbox", token } : { kind: "none" };
}
