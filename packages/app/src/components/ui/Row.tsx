import { StyleSheet } from "react-native";
import { space } from "@/theme/measures";
import { Frame } from "./elements";
import type { FrameProps } from "./elements/types";

interface RowProps extends FrameProps {
  gap?: keyof typeof space;
  wrap?: boolean;
}

/** Children side by side, centred on one line. */
export function Row({ gap = "sm", wrap, style, ...rest }: RowProps) {
  return <Frame {...rest} style={[styles.row, gaps[gap], wrap && styles.wrap, style]} />;
}

/** The part of a row that takes the spare width, and wraps its text. */
export function Grow({ style, ...rest }: FrameProps) {
  return <Frame {...rest} style={[styles.grow, style]} />;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, columnGap]) => [name, { columnGap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap", rowGap: space.xs },
  grow: { flex: 1, minWidth: 0, gap: space.hair },
});
