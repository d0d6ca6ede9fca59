import { useCallback, useEffect, useLayoutEffect, useState } from "react";
import { createPortal } from "react-dom";
import { BrowserMap } from "./browser/BrowserMap";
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
  const { viewport, markers, selected } = scene;
  const colours = mapColours(dark);
  const [map] = useState(() => new BrowserMap(scene, interactive));
  const mount = useCallback((element: HTMLDivElement) => map.mount(element), [map]);

  useLayoutEffect(() => map.markers.show(markers), [map, markers]);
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
        <BrowserShapes {...{ map, route, user, selected, colours }} />,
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
