import { StyleSheet, View, type ViewProps } from "react-native";
import { spacing } from "@/theme/tokens";

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  wrap?: boolean;
}

/** Children side by side, centred on one line. */
export function Row({ gap = "sm", wrap, style, ...rest }: RowProps) {
  return <View {...rest} style={[styles.row, gaps[gap], wrap && styles.wrap, style]} />;
}

/** The part of a row that takes the spare width, and wraps its text. */
export function Grow({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.grow, style]} />;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([name, columnGap]) => [name, { columnGap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap", rowGap: spacing.xs },
  grow: { flex: 1, minWidth: 0, gap: spacing.xxs },
});
