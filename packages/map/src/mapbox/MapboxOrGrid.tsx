import { useEffect } from "react";
import { GridMap } from "../grid/GridMap";
import type { RendererProps } from "../scene/useScene";
import { MapboxMap } from "./MapboxMap";
import { useMapboxBackground } from "./useMapboxBackground";

/** The grid carries the pins whenever Mapbox has no streets for them, so the map is never blank. */
export function MapboxOrGrid({ token, ...props }: RendererProps & { token: string }) {
  const { isPrepared, background, attempt, ...listeners } = useMapboxBackground(token);
  const { reportBackground } = props.scene;
  const hasStreets = background === "streets";
  useEffect(() => {
    if (background) reportBackground(background);
  }, [background, reportBackground]);
  return (
    <>
      {isPrepared && <MapboxMap key={attempt} {...props} {...listeners} isShown={hasStreets} />}
      {!hasStreets && <GridMap {...props} />}
    </>
  );
}
