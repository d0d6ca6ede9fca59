import type { RoutedWalk } from "@statue-hunt/core/walks/routedWalk";
import { sketchRoute } from "@statue-hunt/core/walks/sketch";
import { statueById } from "@/catalogue/statues";
import { Path, Svg } from "@/components/ui/svg";
import { StyleSheet, View } from "react-native";
import { radii } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

const SIDE = 88;
const MARGIN = 12;
const PEN = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;

/** A stroke of next to no length, with round caps, is a dot. */
const dots = (points: string[]) => points.map((point) => `M${point}h0.01`).join("");

function Drawing({ walk }: { walk: RoutedWalk }) {
  const { colors } = useTheme();
  const statues = walk.stopIds.flatMap((id) => statueById.get(id) ?? []);
  const { line, stops } = sketchRoute(walk.line, statues, SIDE - 2 * MARGIN);
  return (
    <Svg width={SIDE} height={SIDE} viewBox={`${-MARGIN} ${-MARGIN} ${SIDE} ${SIDE}`}>
      {line.length > 0 && (
        <Path {...PEN} d={`M${line.join("L")}`} stroke={colors.primary} strokeWidth={2.5} />
      )}
      <Path {...PEN} d={dots(stops)} stroke={colors.primaryText} strokeWidth={8} />
      <Path {...PEN} d={dots(stops.slice(1))} stroke={colors.surface} strokeWidth={4} />
    </Svg>
  );
}

/** The route in miniature, north up, with a ring for each stop and a dot for the start. */
export function RouteShape({ walk }: { walk: RoutedWalk }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.primaryMuted }]}>
      <Drawing walk={walk} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { width: SIDE, height: SIDE, borderRadius: radii.md } });
