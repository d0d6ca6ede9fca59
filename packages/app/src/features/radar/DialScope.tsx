import type { Statue } from "@statue-hunt/core/catalogue/types";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme/tokens";
import { Dial } from "./Dial";
import { Readout } from "./Readout";
import { useAim } from "./useAim";

const SMALLEST_DIAL = 160;

/** The compass mode: as large a dial as leaves the distance and any notices in view. */
export function DialScope({ statue }: { statue: Statue }) {
  const aim = useAim(statue, { upright: false });
  const [diameter, setDiameter] = useState(SMALLEST_DIAL);
  return (
    <View style={styles.scope}>
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          setDiameter(Math.max(SMALLEST_DIAL, Math.min(layout.width, layout.height)))
        }
        style={styles.room}
      >
        <View style={styles.placed}>
          <Dial statue={statue} aim={aim} diameter={diameter} />
        </View>
      </View>
      <Readout aim={aim} />
    </View>
  );
}

const styles = StyleSheet.create({
  scope: { flexGrow: 1, gap: spacing.xs, paddingBottom: spacing.xs },
  room: { flexGrow: 1, minHeight: SMALLEST_DIAL, alignItems: "center", justifyContent: "center" },
  // Out of the flow, so that the dial's size never props its room open.
  placed: { position: "absolute" },
});
