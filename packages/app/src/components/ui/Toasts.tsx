import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { dismissToast, useToasts } from "@/stores/toasts";
import { corner, lift, size, space } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";
import { Copy } from "./Copy";
import { Frame } from "./elements";
import { Icon } from "./Icon";
import { Grow, Row } from "./Row";

const SHOWN_MS = 3500;

/** Shows queued toasts one at a time, over the header, where they hide no control's target. */
export function Toasts() {
  const toast = useToasts((queue) => queue.toasts[0]);
  const palette = usePalette();
  const top = useSafeAreaInsets().top + space.sm;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(dismissToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Frame role="status" style={[styles.layer, { top }]}>
      {toast && (
        <Row style={[styles.toast, { backgroundColor: palette.ink }]}>
          <Icon name={toast.icon} size={20} colour="page" />
          <Grow>
            <Copy kind="strong" colour="page">
              {toast.text}
            </Copy>
          </Grow>
        </Row>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    left: space.lg,
    right: space.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    width: "100%",
    maxWidth: size.column,
    padding: space.md,
    borderRadius: corner.md,
    ...lift.floating,
  },
});
