import { useCallback, useLayoutEffect, useState } from "react";
import { createPortal } from "react-dom";
import { BrowserMap } from "./browser/BrowserMap";
import { BrowserShapes } from "./browser/BrowserShapes";
import { STYLE_SHEET } from "./browser/styleSheet";
import { useStreets } from "./browser/useStreets";
import { mapColors } from "./look/colors";
import { MapFooter } from "./parts/MapFooter";
import type { Sheet } from "./scene/sheets";
import { footerArea } from "./scene/useLabels";
import { useScene } from "./scene/useScene";
import type { MapViewProps } from "./types";

export function MapView({ ref, ...props }: MapViewProps) {
  const { label, dark, guide, interactive = true } = props;
  const scene = useScene(props, ref);
  const { viewport, sheets, markers, labels } = scene;
  const colors = mapColors(dark);
  const [map] = useState(() => new BrowserMap(scene, interactive));
  const mount = useCallback((element: HTMLDivElement) => map.mount(element), [map]);

  useLayoutEffect(() => map.markers.show(markers), [map, markers]);
  useLayoutEffect(() => map.labels.show(labels), [map, labels]);
  const paint = useCallback((sheet: Sheet) => guide?.groundOn(sheet, dark) ?? [], [guide, dark]);
  useLayoutEffect(() => map.ground.show(sheets, paint), [map, sheets, paint]);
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
      {createPortal(<BrowserShapes {...props} {...{ map, scene, colors }} />, map.pinned.element)}
      <MapFooter
        camera={viewport.camera}
        credits={credits}
        colors={colors}
        bottom={footerArea(props).bottom}
      />
    </div>
  );
}
