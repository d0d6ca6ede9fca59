import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radii, shadows, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

export interface DragSheetProps {
  label: string;
  /** The part that drags; the children below it may scroll. */
  header: ReactNode;
  children: ReactNode;
  /** Dragged down. */
  onClose(): void;
  /** Dragged up. */
  onExpand?(): void;
}

const DECISIVE_DRAG = 56;

/** How far the sheet rises under the finger before it resists. */
export const MAX_RISE = 24;

export function settleDrag(
  travel: number,
  { onClose, onExpand }: Pick<DragSheetProps, "onClose" | "onExpand">,
): void {
  if (travel > DECISIVE_DRAG) onClose();
  if (travel < -DECISIVE_DRAG) onExpand?.();
}

export function Grip() {
  return <View style={[styles.grip, { backgroundColor: useTheme().colors.borderStrong }]} />;
}

export const useSheetStyle = () => [styles.sheet, { backgroundColor: useTheme().colors.surface }];

const styles = StyleSheet.create({
  // The skirt below the screen's edge fills the gap while the sheet is pulled up.
  sheet: {
    flexShrink: 1,
    marginBottom: -MAX_RISE,
    paddingBottom: MAX_RISE,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    ...shadows.sheet,
  },
  grip: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.full,
  },
});
