import { Path, Svg } from "@statue-hunt/map/svg";
import { memo } from "react";
import { Frame } from "@/components/ui/elements";
import { usePalette } from "@/theme/usePalette";
import { Turning } from "./Turning";

interface ArrowProps {
  angle: number;
  direction: string;
  size: number;
}

export function Arrow({ angle, direction, size }: ArrowProps) {
  return (
    <Frame
      accessible
      role="img"
      aria-label={`Arrow at ${angle}°, ${direction}`}
      style={{ width: size, height: size }}
    >
      <Turning degrees={angle}>
        <Dart />
      </Turning>
    </Frame>
  );
}

/** Outlined in the page's colour, so that it stands out on any ring. */
const Dart = memo(function Dart() {
  const palette = usePalette();
  return (
    <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
      <Path
        d="M0 -47 L29 36 L0 19 L-29 36 Z"
        fill={palette.ink}
        stroke={palette.page}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </Svg>
  );
});
