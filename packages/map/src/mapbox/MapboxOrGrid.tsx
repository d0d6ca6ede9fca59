import { useEffect } from "react";
import { GridMap } from "../grid/GridMap";
import type { RendererProps } from "../scene/useScene";
import { MapboxMap } from "./MapboxMap";
import { useMapboxStyle } from "./useMapboxStyle";

/** The grid carries the pins until Mapbox is able to, so the map is never blank. */
export function MapboxOrGrid({ token, ...props }: RendererProps & { token: string }) {
  const { isPrepared, state, attempt, onLoaded } = useMapboxStyle(token);
  const { reportBackground } = props.scene;
  useEffect(() => {
    if (state !== "loading") reportBackground(state === "loaded" ? "streets" : "grid");
  }, [state, reportBackground]);
  return (
    <>
      {isPrepared && (
        <MapboxMap key={attempt} {...props} isLoaded={state === "loaded"} onLoaded={onLoaded} />
      )}
      {state !== "loaded" && <GridMap {...props} />}
    </>
  );
}
