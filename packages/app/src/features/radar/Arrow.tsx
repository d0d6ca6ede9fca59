import { View } from "react-native";
import { Path, Svg } from "@/components/ui/svg";
import { useTheme } from "@/theme/useTheme";
import { Turning } from "./Turning";

interface ArrowProps {
  angle: number;
  direction: string;
  size: number;
}

export function Arrow({ angle, direction, size }: ArrowProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Arrow at ${angle}°, ${direction}`}
      style={{ width: size, height: size }}
    >
      <Turning degrees={angle}>
        <Dart />
      </Turning>
    </View>
  );
}

/** Outlined in the page's colour, so that it stands out on any ring. */
function Dart() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
      <Path
        d="M0 -47 L29 36 L0 19 L-29 36 Z"
        fill={colors.text}
        stroke={colors.background}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
