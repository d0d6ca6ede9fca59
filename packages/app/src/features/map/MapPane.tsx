import type { Statue } from "@statue-hunt/core/catalogue/types";
import type { MapHandle } from "@statue-hunt/map/types";
import { useRef, useState } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { statueById } from "@/catalogue/statues";
import { OfflineMapOffer } from "@/components/downloads/OfflineMapOffer";
import { StatueMap } from "@/components/map/StatueMap";
import { toPin } from "@/components/map/toPin";
import { PositionNotice } from "@/components/position/PositionNotice";
import { clearPick, pickStatues, useHasSheet, useMapTab } from "@/stores/mapTab";
import { useRecords } from "@/stores/records";
import { size, spacing } from "@/theme/tokens";
import { useHeight } from "./layout";
import { MapControls } from "./MapControls";
import { MapDock } from "./MapDock";
import { useLocating } from "./useLocating";
import { mapCamera, rememberCamera, useMapCamera } from "./useMapCamera";
import { usePanels } from "./usePanels";

const CONTROLS_WIDTH = size.floating + spacing.sm;

function pressPins(ids: string[]) {
  Keyboard.dismiss();
  pickStatues(ids);
}

function pressBackground() {
  Keyboard.dismiss();
  clearPick();
}

function takeOver() {
  Keyboard.dismiss();
  useMapTab.setState({ framed: null, suggesting: false });
}

function usePins(shown: readonly Statue[], selected: Statue | undefined) {
  const finds = useRecords((records) => records.finds);
  const starred = useRecords((records) => records.starred);
  // "View on map" can select a statue that the filters hide.
  const extra = selected && !shown.includes(selected) ? selected : undefined;
  return (extra ? [...shown, extra] : shown).map((statue) =>
    toPin(statue, !!finds[statue.id], !!starred[statue.id]),
  );
}

function OfferForView() {
  const visible = useMapTab((tab) => tab.visible);
  return visible && <OfflineMapOffer floating area={visible} />;
}

interface MapPaneProps {
  shown: readonly Statue[];
  /** Points covered by the status bar, the search and the filters. */
  top: number;
}

/** The map, and what floats over it below the filters. */
export function MapPane({ shown, top }: MapPaneProps) {
  const map = useRef<MapHandle>(null);
  const [start] = useState(mapCamera);
  useMapCamera(map);
  const locating = useLocating();
  const panels = usePanels();
  const hasSheet = useHasSheet();
  const selected = useMapTab(({ pickedIds: [id = "", another] }) =>
    another ? undefined : statueById.get(id),
  );
  const place = useMapTab(({ destination }) =>
    destination && "kind" in destination ? destination : null,
  );
  const pins = usePins(shown, selected);

  const [foot, measureFoot] = useHeight(size.floating + spacing.xl);
  const [room, measureRoom] = useHeight(Infinity);
  const [notice, measureNotice] = useHeight(0);
  const [controls, measureControls] = useHeight(0);

  return (
    <View style={styles.pane}>
      <StatueMap
        ref={map}
        label="Map of the statues"
        start={start}
        pins={pins}
        selectedId={selected?.id}
        flag={place}
        insets={{ top, right: CONTROLS_WIDTH, bottom: foot + notice }}
        covered={[{ right: 0, bottom: foot, width: CONTROLS_WIDTH, height: controls }]}
        footerBottom={hasSheet ? foot + notice : 0}
        onPressPins={pressPins}
        onPressBackground={pressBackground}
        onUserMove={takeOver}
        onCameraRest={rememberCamera}
      />
      <View style={[styles.overlay, { top }]}>
        <View style={styles.middle} onLayout={measureRoom}>
          <View style={styles.notice} onLayout={measureNotice}>
            {locating.waiting ? (
              <ScrollView contentContainerStyle={styles.spaced}>
                <PositionNotice />
              </ScrollView>
            ) : (
              !hasSheet && <OfferForView />
            )}
          </View>
          <MapControls
            // Beside a sheet, what is left of the map matters more than the buttons.
            room={hasSheet ? room / 2 : room}
            locating={locating}
            onZoom={(steps) => map.current?.zoomBy(steps)}
            onLayout={measureControls}
          />
        </View>
        <View style={styles.foot} onLayout={measureFoot}>
          {hasSheet && panels ? (
            <panels.MapSheet shown={shown} />
          ) : (
            <MapDock onNearest={locating.showNearest} />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, overflow: "hidden" },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: "box-none" },
  middle: {
    flex: 1,
    flexDirection: "row",
    alignItems: "flex-end",
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    pointerEvents: "box-none",
  },
  notice: { flex: 1, maxHeight: "100%", pointerEvents: "box-none" },
  spaced: { paddingBottom: spacing.sm },
  foot: {
    alignSelf: "center",
    width: "100%",
    maxWidth: size.column,
    maxHeight: "65%",
    pointerEvents: "box-none",
  },
});
