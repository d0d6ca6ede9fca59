import { useCallback, useEffect, useState } from "react";
import { createPortal } from "react-dom";
import { BrowserMap } from "./browser/BrowserMap";
import { BrowserMarker } from "./browser/BrowserMarker";
import { BrowserShapes } from "./browser/BrowserShapes";
import { STYLE_SHEET } from "./browser/styleSheet";
import { useStreets } from "./browser/useStreets";
import { mapColours } from "./look/colours";
import { MapFooter } from "./parts/MapFooter";
import { gridShape, riverShape } from "./scene/shapes";
import { useScene } from "./scene/useScene";
import type { MapViewProps } from "./types";

export function MapView({ ref, ...props }: MapViewProps) {
  const { label, dark, route, river, user, insets, interactive = true } = props;
  const scene = useScene(props, ref);
  const { pilot, viewport, markers, selected, press, pressBackground } = scene;
  const colours = mapColours(dark);
  const [map] = useState(() => new BrowserMap(pilot, pressBackground));
  const mount = useCallback(
    (element: HTMLDivElement) => map.mount(element, interactive),
    [map, interactive],
  );

  useEffect(
    () => map.ground.show((at) => [riverShape(river, at.camera, colours), gridShape(at, colours)]),
    [map, river, colours],
  );
  const credits = useStreets(map, { ...props, scene });

  return (
    <div className="map-frame" style={{ backgroundColor: colours.ground }}>
      <style href="map" precedence="default">
        {STYLE_SHEET}
      </style>
      <div
        ref={mount}
        className="map-surface"
        style={{ color: colours.ink }}
        aria-label={label}
        {...(interactive ? { role: "group", tabIndex: 0 } : { role: "img" })}
      />
      {createPortal(
        <>
          {markers.map((marker) => (
            <BrowserMarker key={marker.key} {...{ map, pilot, press, marker, interactive }} />
          ))}
          <BrowserShapes {...{ map, route, user, selected, colours }} />
        </>,
        map.pinned.element,
      )}
      <MapFooter
        camera={viewport.camera}
        credits={credits}
        colours={colours}
        bottom={insets?.bottom ?? 0}
      />
    </div>
  );
}
