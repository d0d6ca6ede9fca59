import type { Walk } from "@statue-hunt/core/catalogue/walk";
import { sketchRoute } from "@statue-hunt/core/walks/sketch";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { corner } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";

const SIDE = 88;
const MARGIN = 12;

/** A zero-length stroke with round caps is a dot. */
const dots = (points: string[]) => points.map((point) => `M${point}h0.01`).join("");

/** The route in miniature, north up, with a dot for each stop and a solid one for the start. */
export const RouteShape = memo(function RouteShape({ walk }: { walk: Walk }) {
  const palette = usePalette();
  const { line, stops } = sketchRoute(walk, SIDE - 2 * MARGIN);
  const pen = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: palette.accentWash }]}>
      <Svg width={SIDE} height={SIDE} viewBox={`${-MARGIN} ${-MARGIN} ${SIDE} ${SIDE}`}>
        <Path {...pen} d={`M${line.join("L")}`} stroke={palette.accent} strokeWidth={2.5} />
        <Path {...pen} d={dots(stops)} stroke={palette.accentInk} strokeWidth={8} />
        <Path {...pen} d={dots(stops.slice(1))} stroke={palette.panel} strokeWidth={4} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ tile: { borderRadius: corner.md } });
