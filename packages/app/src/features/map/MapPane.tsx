import type { Statue } from "@statue-hunt/core/catalogue/types";
import type { Camera, MapHandle } from "@statue-hunt/map/types";
import { type Ref, useMemo, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { statueById } from "@/catalogue/statues";
import { useRecords } from "@/stores/records";
import { clearPick, pickStatues, useMapTab } from "@/stores/mapTab";
import { size } from "@/theme/tokens";
import { MapControls } from "./MapControls";
import { MapFoot } from "./MapFoot";
import { StatueMap } from "@/components/map/StatueMap";
import { toPin } from "@/components/map/toPin";
import type { CameraMoves } from "./useMapCamera";

interface MapPaneProps {
  ref: Ref<MapHandle>;
  start: Camera;
  moves: CameraMoves;
  shown: readonly Statue[];
}

function pressPins(ids: string[]) {
  Keyboard.dismiss();
  pickStatues(ids);
}

function pressBackground() {
  Keyboard.dismiss();
  clearPick();
}

/** The map with everything that floats over it. */
export function MapPane({ ref, start, moves, shown }: MapPaneProps) {
  const finds = useRecords((records) => records.finds);
  const pickedIds = useMapTab((tab) => tab.pickedIds);
  const [footHeight, setFootHeight] = useState(0);
  const insets = useMemo(
    () => ({ top: 0, right: size.floating, bottom: footHeight }),
    [footHeight],
  );

  const selected = pickedIds.length === 1 ? statueById.get(pickedIds[0] ?? "") : undefined;
  // "View on map" can select a statue that the filters hide.
  const extra = selected && !shown.includes(selected) ? selected : undefined;
  const pins = useMemo(
    () => (extra ? [...shown, extra] : shown).map((statue) => toPin(statue, !!finds[statue.id])),
    [shown, extra, finds],
  );

  return (
    <View style={styles.pane}>
      <StatueMap
        ref={ref}
        label="Map of the statues"
        start={start}
        pins={pins}
        selectedId={selected?.id}
        insets={insets}
        onPressPins={pressPins}
        onPressBackground={pressBackground}
        onCameraRest={moves.onRest}
      />
      <MapControls moves={moves} />
      <MapFoot moves={moves} onHeight={setFootHeight} />
    </View>
  );
}

const styles = StyleSheet.create({ pane: { flex: 1, overflow: "hidden" } });
