import { memo, useCallback } from "react";
import { revealing } from "../camera/framing";
import { markerBox } from "../look/markerBox";
import { isSelected, type Marker } from "../scene/markers";
import type { Scene } from "../scene/useScene";
import type { BrowserMap } from "./BrowserMap";
import { pictureOf } from "./markerPictures";
import { usePinned } from "./usePinned";

interface BrowserMarkerProps extends Pick<Scene, "pilot" | "press"> {
  map: BrowserMap;
  marker: Marker;
  interactive: boolean;
}

export const BrowserMarker = memo(function BrowserMarker({
  map,
  pilot,
  press,
  marker,
  interactive,
}: BrowserMarkerProps) {
  const { ref: pin, ...pinned } = usePinned(
    map.pinned,
    marker,
    markerBox(marker),
    isSelected(marker) ? 1 : undefined,
  );
  const ref = useCallback(
    (element: HTMLElement | null) => {
      if (!element) return;
      element.replaceChildren(pictureOf(marker));
      return pin(element);
    },
    [pin, marker],
  );
  if (!interactive) return <div {...pinned} ref={ref} />;
  return (
    <button
      {...pinned}
      ref={ref}
      aria-label={marker.label}
      aria-current={isSelected(marker) || undefined}
      onFocus={({ target }) => target.matches(":focus-visible") && pilot.frame(revealing(marker))}
      onClick={({ detail: clicks }) => {
        if (clicks > 0 && map.wasDragged) return;
        // The cluster is about to go, and would take the keyboard's place in the page with it.
        if (marker.type === "cluster") map.ol.getTargetElement()?.focus({ preventScroll: true });
        press(marker);
      }}
    />
  );
});
