import { useCallback, useEffect, useLayoutEffect, useState } from "react";
import { createPortal } from "react-dom";
import { BrowserMap } from "./browser/BrowserMap";
import { BrowserShapes } from "./browser/BrowserShapes";
import { STYLE_SHEET } from "./browser/styleSheet";
import { useStreets } from "./browser/useStreets";
import { mapColors } from "./look/colors";
import { MapFooter } from "./parts/MapFooter";
import { gridShape, riverShape } from "./scene/shapes";
import { useScene } from "./scene/useScene";
import type { MapViewProps } from "./types";

export function MapView({ ref, ...props }: MapViewProps) {
  const { label, dark, route, river, user, insets, interactive = true } = props;
  const scene = useScene(props, ref);
  const { viewport, markers, selected } = scene;
  const colors = mapColors(dark);
  const [map] = useState(() => new BrowserMap(scene, interactive));
  const mount = useCallback((element: HTMLDivElement) => map.mount(element), [map]);

  useLayoutEffect(() => map.markers.show(markers), [map, markers]);
  useEffect(
    () => map.ground.show((at) => [riverShape(river, at.camera, colors), gridShape(at, colors)]),
    [map, river, colors],
  );
  const credits = useStreets(map, { ...props, scene });

  return (
    <div className="map-frame" style={{ backgroundColor: colors.ground }}>
      <style href="map" precedence="default">
        {STYLE_SHEET}
      </style>
      <div
        ref={mount}
        className="map-surface"
        style={{ color: colors.ink }}
        aria-label={label}
        {...(interactive ? { role: "group", tabIndex: 0 } : { role: "img" })}
      />
      {createPortal(
        <BrowserShapes {...{ map, route, user, selected, colors }} />,
        map.pinned.element,
      )}
      <MapFooter
        camera={viewport.camera}
        credits={credits}
        colors={colors}
        bottom={insets?.bottom ?? 0}
      />
    </div>
  );
}
