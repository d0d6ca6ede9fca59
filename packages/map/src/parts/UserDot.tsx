import { StyleSheet, View } from "react-native";
import type { Drawing } from "../look/drawing";
import { DrawingArt } from "../look/DrawingArt";
import { CONE } from "../scene/shapes";
import { useSource } from "../scene/useSource";
import type { Source } from "../types";

export const USER_DOT_SIZE = 20;
export const USER_DOT_BOX = { left: -10, top: -10, width: USER_DOT_SIZE, height: USER_DOT_SIZE };

/** Faint wedges laid over each other, so that the cone fades outwards. It points north. */
function coneDrawing(fill: string): Drawing {
  const { length, degrees } = CONE;
  const angle = (degrees * Math.PI) / 180;
  const strokes = [1, 0.85, 0.7, 0.55].map((share) => {
    const radius = share * length;
    const [across, up] = [radius * Math.sin(angle), radius * Math.cos(angle)];
    const d = `M${length} ${length}l${-across} ${-up}a${radius} ${radius} 0 0 1 ${2 * across} 0z`;
    return { d, fill, fillOpacity: 0.2 };
  });
  return { width: 2 * length, height: 2 * length, strokes, lettering: [] };
}

export function UserDot({ color, heading }: { color: string; heading?: Source<number> }) {
  const degrees = useSource(heading);
  return (
    <View style={styles.inert}>
      {degrees !== null && (
        <View
          testID="facing-cone"
          style={[styles.cone, { transform: [{ rotate: `${degrees}deg` }] }]}
        >
          <DrawingArt drawing={coneDrawing(color)} />
        </View>
      )}
      <View
        accessible
        role="img"
        aria-label="Your position"
        style={[styles.dot, { backgroundColor: color }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: "none" },
  cone: {
    position: "absolute",
    left: USER_DOT_SIZE / 2 - CONE.length,
    top: USER_DOT_SIZE / 2 - CONE.length,
  },
  dot: {
    width: USER_DOT_SIZE,
    height: USER_DOT_SIZE,
    borderRadius: USER_DOT_SIZE / 2,
    borderWidth: 3,
    borderColor: "#ffffff",
    boxShadow: "0 1px 4px rgba(15, 23, 42, 0.45)",
  },
});
