import { boxAround } from "@statue-hunt/core/geo/box";
import { toPoint } from "@statue-hunt/core/geo/sphere";
import type { Box } from "@statue-hunt/core/geo/types";
import type { RoutedWalk } from "@statue-hunt/core/walks/routedWalk";
import type { Flag, MapHandle } from "@statue-hunt/map/types";
import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { statueById } from "@/catalogue/statues";
import { StatueMap } from "@/components/map/StatueMap";
import { IconButton } from "@/components/ui/IconButton";
import { openStatue } from "@/services/navigation";
import { size, spacing } from "@/theme/tokens";
import { usePins, useStatuesNear } from "./usePins";

/** About 300 m across a phone: the next corner or two. */
export const STREET_ZOOM = 16;

/** A very short walk is still shown with the streets round it. */
const LIMITS = { maxZoom: STREET_ZOOM - 1 };
const INSETS = { top: spacing.md, bottom: 0 };
const BUTTON = { top: spacing.sm, right: spacing.md, width: size.floating, height: size.floating };
const COVERED = [BUTTON];

export const boxOfWalk = ({ line, dashes, stopIds, start }: RoutedWalk): Box =>
  boxAround([
    ...(start ? [start] : []),
    ...[...line, ...dashes.flat()].map(toPoint),
    ...stopIds.flatMap((id) => statueById.get(id) ?? []),
  ]);

export const flagOf = ({ start }: RoutedWalk): Flag | null =>
  start && { ...start, name: start.name ?? "Start" };

interface RouteMapProps {
  walk: RoutedWalk;
  label?: string;
  selectedId?: string | null;
  /** A stop to show from close by, in place of the whole route. */
  closeUpId?: string | null;
  /** Without it, a stop's pin opens its statue, as the other pins do. */
  onPressStop?(statueId: string): void;
}

/** A whole walk with its numbered stops. It fills its parent, and refits when the route changes. */
export function RouteMap({ walk, label, selectedId, closeUpId, onPressStop }: RouteMapProps) {
  const map = useRef<MapHandle>(null);
  const [wasMoved, setWasMoved] = useState(false);
  const pins = usePins(walk.stopIds, useStatuesNear(walk.line, walk.stopIds));
  const box = boxOfWalk(walk);
  const [west, south, east, north] = box;
  const closeUp = statueById.get(closeUpId ?? "");
  useEffect(() => {
    if (closeUp) map.current?.flyTo(closeUp, STREET_ZOOM);
    else map.current?.fit([west, south, east, north], LIMITS);
  }, [closeUp, west, south, east, north]);

  function press([id]: string[]) {
    if (!id) return;
    if (onPressStop && walk.stopIds.includes(id)) onPressStop(id);
    else openStatue(id);
  }
  function showWhole() {
    map.current?.fit(box, LIMITS);
    setWasMoved(false);
  }
  return (
    <>
      <StatueMap
        ref={map}
        label={label ?? `Route of ${walk.title}`}
        start={{ fit: box, ...LIMITS }}
        insets={INSETS}
        covered={COVERED}
        pins={pins}
        selectedId={selectedId}
        route={{ done: [], remaining: walk.line, approaches: walk.dashes }}
        flag={flagOf(walk)}
        onPressPins={press}
        onUserMove={() => setWasMoved(true)}
      />
      {(wasMoved || closeUp) && (
        <IconButton
          floating
          icon="scan"
          label="Show the whole route"
          style={styles.button}
          onPress={showWhole}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { position: "absolute", ...BUTTON } });
