import type { Walk } from "@statue-hunt/core/catalogue/walk";
import { splitTrack, trackOf } from "@statue-hunt/core/guidance/track";
import { routeBox } from "@statue-hunt/core/walks/sketch";
import type { MapHandle, Pin } from "@statue-hunt/map/types";
import { useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { statueById } from "@/catalogue/statues";
import { StatueMap } from "@/components/map/StatueMap";
import { toPin } from "@/components/map/toPin";
import { IconButton } from "@/components/ui/IconButton";
import { useGuidance } from "@/stores/guidance";
import { useRecords } from "@/stores/records";
import { spacing } from "@/theme/tokens";
import type { Selection, SelectionActions } from "./useStopSelection";
import { useWalkCamera } from "./useWalkCamera";

/** The line is drawn again only when the walker has moved this far along it. */
const REDRAW_METRES = 10;

const CLEAR_OF_BANNER = { top: spacing.md, bottom: 0 };

interface WalkMapProps {
  walk: Walk;
  selection: Selection;
  actions: SelectionActions;
}

function useStopPins({ stopIds }: Walk): Pin[] {
  const finds = useRecords((records) => records.finds);
  return useMemo(
    () =>
      stopIds.flatMap((id, index) => {
        const statue = statueById.get(id);
        if (!statue) return [];
        const pin = toPin(statue, id in finds);
        return { ...pin, stopNumber: index + 1, label: `Stop ${index + 1}: ${pin.label}` };
      }),
    [stopIds, finds],
  );
}

function useRouteLines(walk: Walk, active: boolean) {
  const doneMetres = useGuidance(({ guidance }) => {
    if (!active || !guidance) return 0;
    const metres = Math.min(guidance.atMetres, guidance.course.goalMetres);
    return Math.round(metres / REDRAW_METRES) * REDRAW_METRES;
  });
  return useMemo(() => {
    const [done, remaining] = splitTrack(trackOf(walk), doneMetres);
    return { done, remaining };
  }, [walk, doneMetres]);
}

export function WalkMap({ walk, selection, actions }: WalkMapProps) {
  const { nextStopId, selectedId, framing } = selection;
  const { frame, pickOnMap } = actions;
  const map = useRef<MapHandle>(null);
  const start = useMemo(() => ({ fit: routeBox(walk) }), [walk]);
  useWalkCamera(map, start.fit, selection);
  return (
    <>
      <StatueMap
        ref={map}
        label={`Route of ${walk.title}`}
        start={start}
        insets={CLEAR_OF_BANNER}
        pins={useStopPins(walk)}
        selectedId={selectedId ?? nextStopId}
        route={useRouteLines(walk, nextStopId !== null)}
        onPressPins={pickOnMap}
        onUserMove={() => frame("free")}
      />
      <View style={styles.controls}>
        {framing !== "route" && (
          <IconButton
            floating
            icon="scan"
            label="Show the whole route"
            onPress={() => frame("route")}
          />
        )}
        {nextStopId && framing !== "walker" && (
          <IconButton
            floating
            icon="navigate"
            color="primaryText"
            label="Follow me"
            onPress={() => frame("walker")}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: "absolute",
    top: spacing.sm,
    right: spacing.md,
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
});
