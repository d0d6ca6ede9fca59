import type { Statue } from "@statue-hunt/core/catalogue/types";
import { StyleSheet, View } from "react-native";
import { StatuePicture } from "@/components/statue/StatuePicture";
import { radii } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

const RING = 3;

/** The statue as a round token, on the dial's rim or over the camera's feed. */
export function Blip({ statue, size }: { statue: Statue; size: number }) {
  const { text } = useTheme().colors;
  return (
    <View aria-hidden style={[styles.token, { borderColor: text }]}>
      <StatuePicture statue={statue} size={size - 2 * RING} />
    </View>
  );
}

const styles = StyleSheet.create({
  token: { borderWidth: RING, borderRadius: radii.full, overflow: "hidden" },
});
