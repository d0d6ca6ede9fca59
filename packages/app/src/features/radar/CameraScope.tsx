import type { Statue } from "@statue-hunt/core/catalogue/types";
import { signedAngle } from "@statue-hunt/core/geo/sphere";
import { markerOffset } from "@statue-hunt/core/radar/aim";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Frame } from "@/components/ui/elements";
import { Row } from "@/components/ui/Row";
import { useInFront } from "@/hooks/useInFront";
import { camera } from "@/services/camera";
import { corner, space } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";
import { Arrow } from "./Arrow";
import { Blip } from "./Blip";
import { Eased } from "./Eased";
import { Readout } from "./Readout";
import { useAim } from "./useAim";

const TOKEN = 64;

/** The live feed, with the arrow, the distance and a marker over the statue. */
export function CameraScope({ statue, onError }: { statue: Statue; onError(): void }) {
  const inFront = useInFront();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.frame, { backgroundColor: palette.well }]}
    >
      {inFront && <camera.Preview onError={onError} />}
      <Overlay statue={statue} width={width} />
    </View>
  );
}

function Overlay({ statue, width }: { statue: Statue; width: number }) {
  const aim = useAim(statue, { upright: true });
  const palette = usePalette();
  const angle = aim?.heading == null ? undefined : aim.arrow?.angle;
  return (
    <>
      {angle !== undefined && <Marker statue={statue} angle={angle} width={width} />}
      <Row style={[styles.plate, { backgroundColor: palette.panel }]}>
        {aim?.arrow && <Arrow {...aim.arrow} size={TOKEN} />}
        <Readout aim={aim} compact />
      </Row>
    </>
  );
}

function Marker({ statue, angle, width }: { statue: Statue; angle: number; width: number }) {
  const palette = usePalette();
  const offset = markerOffset(angle);
  if (offset === null) return null;
  const aside = signedAngle(angle);
  const place =
    aside === 0 ? "in the centre" : `${Math.abs(aside)}° ${aside < 0 ? "left" : "right"}`;
  return (
    <Eased motion="slide" to={(offset * width) / 2}>
      <Frame accessible role="img" aria-label={`Marker ${place}`} style={styles.marker}>
        <Blip statue={statue} size={TOKEN} />
        <Frame style={[styles.stem, { backgroundColor: palette.page, borderColor: palette.ink }]} />
      </Frame>
    </Eased>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    justifyContent: "flex-end",
    borderRadius: corner.lg,
    overflow: "hidden",
  },
  plate: {
    margin: space.sm,
    // However large the text, the marker has room above it.
    marginTop: TOKEN + 2 * space.xl,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: corner.md,
  },
  marker: { flex: 1, alignSelf: "center", alignItems: "center", paddingVertical: space.xl },
  stem: { flex: 1, width: space.xs, borderLeftWidth: 1, borderRightWidth: 1 },
});
