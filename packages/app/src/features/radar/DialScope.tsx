import type { Statue } from "@statue-hunt/core/catalogue/types";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Frame } from "@/components/ui/elements";
import { space } from "@/theme/measures";
import { Dial } from "./Dial";
import { Readout } from "./Readout";
import { useAim } from "./useAim";

const SMALLEST_DIAL = 160;

/** The compass mode: as large a dial as leaves the distance and any notices in view. */
export function DialScope({ statue }: { statue: Statue }) {
  const aim = useAim(statue, { upright: false });
  const [diameter, setDiameter] = useState(SMALLEST_DIAL);
  return (
    <Frame style={styles.scope}>
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          setDiameter(Math.max(SMALLEST_DIAL, Math.min(layout.width, layout.height)))
        }
        style={styles.room}
      >
        <Frame style={styles.placed}>
          <Dial statue={statue} aim={aim} diameter={diameter} />
        </Frame>
      </View>
      <Readout aim={aim} />
    </Frame>
  );
}

const styles = StyleSheet.create({
  scope: { flexGrow: 1, gap: space.xs, paddingBottom: space.xs },
  room: { flexGrow: 1, minHeight: SMALLEST_DIAL, alignItems: "center", justifyContent: "center" },
  // Out of the flow, so that the dial's size never props its room open.
  placed: { position: "absolute" },
});
