import { revealing } from "../camera/framing";
import { MarkerArt } from "../look/MarkerArt";
import { markerBox } from "../look/markerBox";
import { isSelected, type Marker } from "../scene/markers";
import type { Scene } from "../scene/useScene";
import type { BrowserMap } from "./BrowserMap";
import { Pinned } from "./Pinned";

interface BrowserMarkerProps extends Pick<Scene, "pilot" | "press"> {
  map: BrowserMap;
  marker: Marker;
  interactive: boolean;
}

export function BrowserMarker({ map, pilot, press, marker, interactive }: BrowserMarkerProps) {
  const art = <MarkerArt marker={marker} />;
  return (
    <Pinned
      layer={map.pinned}
      lat={marker.lat}
      lon={marker.lon}
      {...markerBox(marker)}
      style={{ zIndex: Number(isSelected(marker)) }}
    >
      {interactive ? (
        <button
          type="button"
          aria-label={marker.label}
          aria-current={isSelected(marker) || undefined}
          onFocus={({ target }) =>
            target.matches(":focus-visible") && pilot.frame(revealing(marker))
          }
          onClick={({ detail: clicks }) => {
            if (clicks > 0 && map.wasDragged) return;
            // The cluster is about to go, and would take the keyboard's place in the page with it.
            if (marker.type === "cluster")
              map.ol.getTargetElement()?.focus({ preventScroll: true });
            press(marker);
          }}
        >
          {art}
        </button>
      ) : (
        art
      )}
    </Pinned>
  );
}
