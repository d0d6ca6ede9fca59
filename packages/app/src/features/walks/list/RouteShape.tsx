import type { Walk } from "@statue-hunt/core/catalogue/walk";
import { sketchRoute } from "@statue-hunt/core/walks/sketch";
import { Path, Svg } from "@statue-hunt/map/svg";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { AfterPaint } from "@/components/ui/AfterPaint";
import { Frame } from "@/components/ui/elements";
import { corner } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";

const SIDE = 88;
const MARGIN = 12;
const PEN = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;

/** A stroke of next to no length, with round caps, is a dot. */
const dots = (points: string[]) => points.map((point) => `M${point}h0.01`).join("");

function Drawing({ walk }: { walk: Walk }) {
  const palette = usePalette();
  const { line, stops } = sketchRoute(walk, SIDE - 2 * MARGIN);
  return (
    <Svg width={SIDE} height={SIDE} viewBox={`${-MARGIN} ${-MARGIN} ${SIDE} ${SIDE}`}>
      <Path {...PEN} d={`M${line.join("L")}`} stroke={palette.accent} strokeWidth={2.5} />
      <Path {...PEN} d={dots(stops)} stroke={palette.accentInk} strokeWidth={8} />
      <Path {...PEN} d={dots(stops.slice(1))} stroke={palette.panel} strokeWidth={4} />
    </Svg>
  );
}

/** The route in miniature, north up, with a ring for each stop and a dot for the start. */
export const RouteShape = memo(function RouteShape({ walk }: { walk: Walk }) {
  const palette = usePalette();
  return (
    <Frame aria-hidden style={[styles.tile, { backgroundColor: palette.accentWash }]}>
      <AfterPaint>
        <Drawing walk={walk} />
      </AfterPaint>
    </Frame>
  );
});

const styles = StyleSheet.create({ tile: { width: SIDE, height: SIDE, borderRadius: corner.md } });
