import { useEffect, useState } from "react";
import {
  type Credit,
  GRID_CREDITS,
  MAPBOX_RASTER_CREDITS,
  OWN_TILE_CREDITS,
} from "../parts/credits";
import type { RendererProps } from "../scene/useScene";
import type { TileSource } from "../types";
import type { BrowserMap } from "./BrowserMap";

export interface StreetSource {
  isVector: boolean;
  urlTemplate: string;
  dark: boolean;
}

function urlTemplateOf(tiles: TileSource, dark: boolean): string | null {
  if (tiles.kind !== "mapbox") return tiles.kind === "own" ? tiles.urlTemplate : null;
  const style = dark ? "dark-v11" : "streets-v12";
  return `https://api.mapbox.com/styles/v1/mapbox/${style}/tiles/512/{z}/{x}/{y}@2x?access_token=${encodeURIComponent(tiles.token)}`;
}

/** Draws the street background, fetching the code for it only then. Returns the credits owed. */
export function useStreets(
  map: BrowserMap,
  { scene, tiles, tilesReachable, dark }: RendererProps,
): Credit[] {
  const { reportBackground } = scene;
  const isVector = tiles.kind === "own";
  // Own tiles are always asked for: a pack's wider zooms reach far beyond its boxes.
  const urlTemplate = isVector || tilesReachable ? urlTemplateOf(tiles, dark) : null;
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!urlTemplate) return reportBackground("grid");
    const wanted = new AbortController();
    const { signal } = wanted;
    import("./tiles/addStreets").then(
      ({ addStreets }) => {
        if (signal.aborted) return;
        signal.onabort = addStreets(map.ol, { isVector, urlTemplate, dark }, reportBackground);
      },
      () => {
        if (signal.aborted) return;
        reportBackground("grid");
        addEventListener("online", () => setAttempt(attempt + 1), { signal });
      },
    );
    return () => wanted.abort();
  }, [map, isVector, urlTemplate, dark, attempt, reportBackground]);

  if (!urlTemplate) return GRID_CREDITS;
  return isVector ? OWN_TILE_CREDITS : MAPBOX_RASTER_CREDITS;
}
