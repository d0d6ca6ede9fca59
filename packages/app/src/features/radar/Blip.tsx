import type { Statue } from "@statue-hunt/core/catalogue/types";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { StatuePicture } from "@/components/statue/StatuePicture";
import { Frame } from "@/components/ui/elements";
import { corner } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";

const RING = 3;

/** The statue as a round token, on the dial's rim or over the camera's feed. */
export const Blip = memo(function Blip({ statue, size }: { statue: Statue; size: number }) {
  const { ink } = usePalette();
  return (
    <Frame aria-hidden style={[styles.token, { borderColor: ink }]}>
      <StatuePicture statue={statue} size={size - 2 * RING} />
    </Frame>
  );
});

const styles = StyleSheet.create({
  token: { borderWidth: RING, borderRadius: corner.round, overflow: "hidden" },
});
