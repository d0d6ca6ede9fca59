import type { Point } from "@statue-hunt/core/geo/types";
import { useEffect, useRef, useState } from "react";
import { markerBox, type Placement } from "../look/markerBox";
import {
  type Credit,
  GRID_CREDITS,
  MAPBOX_RASTER_CREDITS,
  OWN_TILE_CREDITS,
} from "../parts/credits";
import { labelBox } from "../scene/labels";
import type { RendererProps } from "../scene/useScene";
import type { TileSource } from "../types";
import type { BrowserMap } from "./BrowserMap";

export interface StreetSource {
  isVector: boolean;
  urlTemplate: string;
  dark: boolean;
}

/** A pin or one of the guide map's names, which the streets' own names keep off. */
export type Obstacle = Point & Placement;

export interface Streets {
  avoid(obstacles: Obstacle[]): void;
  remove(): void;
}

const obstacleAt = ({ lat, lon }: Point, box: Placement): Obstacle => ({ lat, lon, ...box });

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
  const { reportBackground, markers, labels } = scene;
  const isVector = tiles.kind === "own";
  // Own tiles are always asked for: a pack's wider zooms reach far beyond its boxes.
  const urlTemplate = isVector || tilesReachable ? urlTemplateOf(tiles, dark) : null;
  const [attempt, setAttempt] = useState(0);
  const [streets, setStreets] = useState<Streets | null>(null);
  const hadSource = useRef(false);

  useEffect(() => {
    // Until a first source is known nothing is missing, and no banner should flash when it comes.
    if (!urlTemplate) return hadSource.current ? reportBackground("grid") : undefined;
    hadSource.current = true;
    const wanted = new AbortController();
    const { signal } = wanted;
    import("./tiles/addStreets").then(
      ({ addStreets }) => {
        if (signal.aborted) return;
        const added = addStreets(map.ol, { isVector, urlTemplate, dark }, reportBackground);
        signal.onabort = added.remove;
        setStreets(added);
      },
      () => {
        if (signal.aborted) return;
        reportBackground("grid");
        addEventListener("online", () => setAttempt(attempt + 1), { signal });
      },
    );
    return () => wanted.abort();
  }, [map, isVector, urlTemplate, dark, attempt, reportBackground]);

  useEffect(() => {
    streets?.avoid([
      ...markers.map((marker) => obstacleAt(marker, markerBox(marker))),
      ...labels.map((label) => obstacleAt(label, labelBox(label))),
    ]);
  }, [streets, markers, labels]);

  if (!urlTemplate) return GRID_CREDITS;
  return isVector ? OWN_TILE_CREDITS : MAPBOX_RASTER_CREDITS;
}
