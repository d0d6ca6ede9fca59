import { RING_METRES } from "@statue-hunt/core/radar/nearness";
import { memo } from "react";
import Svg, { Circle, Line } from "react-native-svg";
import { usePalette } from "@/theme/usePalette";

const RIM = 86;
const TICK_DEGREES = Array.from({ length: 36 }, (_, index) => index * 10);

/** Range rings inside a compass rim. The rings light up from the outside in. */
export const DialFace = memo(function DialFace({ litRings }: { litRings: number }) {
  const palette = usePalette();
  return (
    <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
      <Circle r={RIM} fill={palette.well} stroke={palette.ink} strokeWidth={1.5} />
      {RING_METRES.map((metres, index) => (
        <Circle
          key={metres}
          r={72 - index * 20}
          fill={palette.accent}
          fillOpacity={index < litRings ? 0.3 : 0}
          stroke={index < litRings ? palette.accent : palette.outline}
          strokeWidth={0.75}
        />
      ))}
      {TICK_DEGREES.map((degrees) => (
        <Line
          key={degrees}
          y1={-RIM}
          y2={-RIM + (degrees % 90 === 0 ? 10 : 4)}
          stroke={palette.ink}
          strokeWidth={degrees % 90 === 0 ? 1.5 : 0.75}
          transform={`rotate(${degrees})`}
        />
      ))}
    </Svg>
  );
});
