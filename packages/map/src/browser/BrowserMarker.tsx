import { memo } from "react";
import { revealing } from "../camera/framing";
import { MarkerArt } from "../look/MarkerArt";
import { markerBox } from "../look/markerBox";
import { isSelected, type Marker } from "../scene/markers";
import type { Scene } from "../scene/useScene";
import type { BrowserMap } from "./BrowserMap";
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
  const pinned = usePinned(
    map.pinned,
    marker,
    markerBox(marker),
    isSelected(marker) ? 1 : undefined,
  );
  const art = <MarkerArt marker={marker} />;
  if (!interactive) return <div {...pinned}>{art}</div>;
  return (
    <button
      {...pinned}
      aria-label={marker.label}
      aria-current={isSelected(marker) || undefined}
      onFocus={({ target }) => target.matches(":focus-visible") && pilot.frame(revealing(marker))}
      onClick={({ detail: clicks }) => {
        if (clicks > 0 && map.wasDragged) return;
        // The cluster is about to go, and would take the keyboard's place in the page with it.
        if (marker.type === "cluster") map.ol.getTargetElement()?.focus({ preventScroll: true });
        press(marker);
      }}
    >
      {art}
    </button>
  );
});
