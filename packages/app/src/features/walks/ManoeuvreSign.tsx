import { RADIANS_PER_DEGREE } from "@statue-hunt/core/geo/sphere";
import type { Manoeuvre } from "@statue-hunt/core/routing/wording";
import { Path, Svg } from "@/components/ui/svg";
import type { ColorName } from "@/theme/colors";
import { useTheme } from "@/theme/useTheme";

/** Strokes on a 24-unit square. */
const STROKES: Record<Manoeuvre, string> = {
  depart: "M12 15V3M7 8l5-5 5 5M12 19a1.2 1.2 0 1 0 .01 0",
  straight: "M12 21V3M6 9l6-6 6 6",
  "slight-left": "M16 21v-7L7 5M7 12V5h7",
  left: "M18 21v-9a3 3 0 0 0-3-3H4M9 4 4 9l5 5",
  "sharp-left": "M18 21V4L6 16M6 9v7h7",
  "slight-right": "M8 21v-7l9-9M17 12V5h-7",
  right: "M6 21v-9a3 3 0 0 1 3-3h11M15 4l5 5-5 5",
  "sharp-right": "M6 21V4l12 12M18 9v7h-7",
  "turn-back": "M19 21V9a5.5 5.5 0 0 0-11 0v9M3.5 13.5 8 18l4.5-4.5",
  steps: "M3 20h5v-5h5v-5h4V5h4",
  bridge: "M2 9h20M4 19c0-8 16-8 16 0M4 9v10M20 9v10M12 9v4",
};

interface ManoeuvreSignProps {
  manoeuvre: Manoeuvre;
  size: number;
  color: ColorName;
}

export function ManoeuvreSign({ manoeuvre, size, color }: ManoeuvreSignProps) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={STROKES[manoeuvre]}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** A needle in a dial with north on top, as on the map. A plain arrow would be taken for a turn. */
export function CompassSign({
  bearing,
  size,
  color,
}: Omit<ManoeuvreSignProps, "manoeuvre"> & { bearing: number }) {
  const ink = useTheme().colors[color];
  const corner = (degrees: number, radius: number) => {
    const angle = (bearing + degrees) * RADIANS_PER_DEGREE;
    return `${12 + radius * Math.sin(angle)} ${13 - radius * Math.cos(angle)}`;
  };
  const needle = [corner(0, 6), corner(140, 5.5), corner(180, 2), corner(220, 5.5)];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M16 3.84a10 10 0 1 1-8 0M10.4 5V1l3.2 4V1"
        fill="none"
        stroke={ink}
        strokeWidth={1.3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d={`M${needle.join("L")}z`} fill={ink} />
    </Svg>
  );
}
