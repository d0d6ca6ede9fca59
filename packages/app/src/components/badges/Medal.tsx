import type { Badge } from "@statue-hunt/core/catalogue/types";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { radii, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

/** Bronze with a rim once earned; grey with a padlock until then. */
export function Medal({ icon, earned }: { icon: Badge["icon"]; earned: boolean }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.rim, { borderColor: earned ? colors.bronzeText : colors.border }]}>
      <View
        style={[styles.face, { backgroundColor: earned ? colors.bronzeText : colors.surfaceMuted }]}
      >
        <Icon name={icon} size={28} color={earned ? "bronzeMuted" : "borderStrong"} />
      </View>
      {!earned && (
        <View style={[styles.padlock, { backgroundColor: colors.surface }]}>
          <Icon name="lock-closed" size={14} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rim: { padding: spacing.xxs, borderWidth: 2, borderRadius: radii.full },
  face: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
  padlock: {
    position: "absolute",
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.full,
  },
});
