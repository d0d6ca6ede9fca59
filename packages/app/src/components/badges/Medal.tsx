import type { Badge } from "@statue-hunt/core/catalogue/types";
import { StyleSheet } from "react-native";
import { Frame } from "@/components/ui/elements";
import { Icon } from "@/components/ui/Icon";
import { corner, space } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";

/** Bronze with a rim once earned; grey with a padlock until then. */
export function Medal({ icon, earned }: { icon: Badge["icon"]; earned: boolean }) {
  const palette = usePalette();
  return (
    <Frame style={[styles.rim, { borderColor: earned ? palette.bronzeInk : palette.line }]}>
      <Frame style={[styles.face, { backgroundColor: earned ? palette.bronzeInk : palette.well }]}>
        <Icon name={icon} size={28} colour={earned ? "bronzeWash" : "outline"} />
      </Frame>
      {!earned && (
        <Frame style={[styles.padlock, { backgroundColor: palette.panel }]}>
          <Icon name="lock-closed" size={14} />
        </Frame>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  rim: { padding: space.hair, borderWidth: 2, borderRadius: corner.round },
  face: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.round,
  },
  padlock: {
    position: "absolute",
    right: -space.xs,
    bottom: -space.xs,
    padding: space.xs,
    borderRadius: corner.round,
  },
});
