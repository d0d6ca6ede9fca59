import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { corner, lift, space } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";
import { Frame } from "../elements";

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
  return <Frame style={[styles.grip, { backgroundColor: usePalette().outline }]} />;
}

export const useSheetStyle = () => [styles.sheet, { backgroundColor: usePalette().panel }];

const styles = StyleSheet.create({
  // The skirt below the screen's edge fills the gap while the sheet is pulled up.
  sheet: {
    flexShrink: 1,
    marginBottom: -MAX_RISE,
    paddingBottom: MAX_RISE,
    borderTopLeftRadius: corner.lg,
    borderTopRightRadius: corner.lg,
    ...lift.sheet,
  },
  grip: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginVertical: space.sm,
    borderRadius: corner.round,
  },
});
