import type { Statue } from "@statue-hunt/core/catalogue/types";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { StatuePicture } from "@/components/statue/StatuePicture";
import { corner } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";

const RING = 3;

/** The statue as a round token, on the dial's rim or over the camera's feed. */
export const Blip = memo(function Blip({ statue, size }: { statue: Statue; size: number }) {
  const { ink } = usePalette();
  return (
    <View aria-hidden style={[styles.token, { borderColor: ink }]}>
      <StatuePicture statue={statue} size={size - 2 * RING} />
    </View>
  );
});

const styles = StyleSheet.create({
  token: { borderWidth: RING, borderRadius: corner.round, overflow: "hidden" },
});
