import { clearViewedTiles } from "@statue-hunt/map/mapbox/setup";
import { mapboxPacks } from "@statue-hunt/map/packs/mapboxPacks";
import { Paths } from "expo-file-system";
import { hosted } from "./hosted";
import type { TileService } from "./types";

export const tileService: TileService = {
  hosted,
  openPacks() {
    const source = hosted();
    return source.kind === "mapbox" ? mapboxPacks(source.token) : null;
  },
  async clearViewedTiles() {
    const source = hosted();
    if (source.kind === "mapbox") await clearViewedTiles(source.token);
  },
  freeBytes: async () => Paths.availableDiskSpace,
};
