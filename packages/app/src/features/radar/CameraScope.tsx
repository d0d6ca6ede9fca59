import type { Statue } from "@statue-hunt/core/catalogue/types";
import { signedAngle } from "@statue-hunt/core/geo/sphere";
import { markerOffset } from "@statue-hunt/core/radar/aim";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Row } from "@/components/ui/Row";
import { useInFront } from "@/services/useInFront";
import { camera } from "@/services/camera";
import { radii, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { Arrow } from "./Arrow";
import { Blip } from "./Blip";
import { Eased } from "./Eased";
import { Readout } from "./Readout";
import { useAim } from "./useAim";

const TOKEN = 64;

/** The live feed, with the arrow, the distance and a marker over the statue. */
export function CameraScope({ statue, onError }: { statue: Statue; onError(): void }) {
  const inFront = useInFront();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.frame, { backgroundColor: colors.surfaceMuted }]}
    >
      {inFront && <camera.Preview onError={onError} />}
      <Overlay statue={statue} width={width} />
    </View>
  );
}

function Overlay({ statue, width }: { statue: Statue; width: number }) {
  const aim = useAim(statue, { upright: true });
  const { colors } = useTheme();
  const angle = aim?.heading == null ? undefined : aim.arrow?.angle;
  return (
    <>
      {angle !== undefined && <Marker statue={statue} angle={angle} width={width} />}
      <Row style={[styles.plate, { backgroundColor: colors.surface }]}>
        {aim?.arrow && <Arrow {...aim.arrow} size={TOKEN} />}
        <Readout aim={aim} compact />
      </Row>
    </>
  );
}

function Marker({ statue, angle, width }: { statue: Statue; angle: number; width: number }) {
  const { colors } = useTheme();
  const offset = markerOffset(angle);
  if (offset === null) return null;
  const aside = signedAngle(angle);
  const place =
    aside === 0 ? "in the centre" : `${Math.abs(aside)}° ${aside < 0 ? "left" : "right"}`;
  return (
    <Eased motion="slide" to={(offset * width) / 2}>
      <View accessible role="img" aria-label={`Marker ${place}`} style={styles.marker}>
        <Blip statue={statue} size={TOKEN} />
        <View
          style={[styles.stem, { backgroundColor: colors.background, borderColor: colors.text }]}
        />
      </View>
    </Eased>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    justifyContent: "flex-end",
    borderRadius: radii.lg,
    overflow: "hidden",
  },
  plate: {
    margin: spacing.sm,
    // However large the text, the marker has room above it.
    marginTop: TOKEN + 2 * spacing.xl,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  marker: { flex: 1, alignSelf: "center", alignItems: "center", paddingVertical: spacing.xl },
  stem: { flex: 1, width: spacing.xs, borderLeftWidth: 1, borderRightWidth: 1 },
});
