import { RING_METRES } from "@statue-hunt/core/radar/nearness";
import { Circle, Path, Svg } from "@/components/ui/svg";
import { useTheme } from "@/theme/useTheme";

const RIM = 86;

function ticks(count: number, length: number): string {
  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    const at = (radius: number) =>
      `${(radius * Math.sin(angle)).toFixed(2)} ${(radius * Math.cos(angle)).toFixed(2)}`;
    return `M${at(RIM)}L${at(RIM - length)}`;
  }).join("");
}

const FINE_TICKS = ticks(36, 4);
const CARDINAL_TICKS = ticks(4, 10);

/** Range rings inside a compass rim. The rings light up from the outside in. */
export function DialFace({ litRings }: { litRings: number }) {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
      <Circle r={RIM} fill={colors.surfaceMuted} stroke={colors.text} strokeWidth={1.5} />
      {RING_METRES.map((metres, index) => (
        <Circle
          key={metres}
          r={72 - index * 20}
          fill={colors.primary}
          fillOpacity={index < litRings ? 0.3 : 0}
          stroke={index < litRings ? colors.primary : colors.borderStrong}
          strokeWidth={0.75}
        />
      ))}
      <Path d={FINE_TICKS} stroke={colors.text} strokeWidth={0.75} />
      <Path d={CARDINAL_TICKS} stroke={colors.text} strokeWidth={1.5} />
    </Svg>
  );
}
