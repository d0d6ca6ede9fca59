import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { dismissToast, useToasts } from "@/stores/toasts";
import { radii, shadows, size, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { Text } from "./Text";
import { Icon } from "./Icon";
import { Grow, Row } from "./Row";

const SHOWN_MS = 3500;
/** It also clears a row of buttons at the foot of a screen. */
const ABOVE_TAB_BAR = 72;

/** Shows queued toasts one at a time, clear of the title, Back and a walk's next turn. */
export function Toasts() {
  const toast = useToasts((queue) => queue.toasts[0]);
  const { colors } = useTheme();
  const bottom = useSafeAreaInsets().bottom + ABOVE_TAB_BAR;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(dismissToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.layer, { bottom }]}>
      {toast && (
        <Row style={[styles.toast, { backgroundColor: colors.text }]}>
          <Icon name={toast.icon} size={20} color="background" />
          <Grow>
            <Text variant="strong" color="background">
              {toast.text}
            </Text>
          </Grow>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    width: "100%",
    maxWidth: size.column,
    padding: spacing.md,
    borderRadius: radii.md,
    ...shadows.floating,
  },
});
