import { StyleSheet, View, type ViewProps } from "react-native";
import { space } from "@/theme/measures";

interface RowProps extends ViewProps {
  gap?: keyof typeof space;
  wrap?: boolean;
}

/** Children side by side, centred on one line. */
export function Row({ gap = "sm", wrap, style, ...rest }: RowProps) {
  return (
    <View {...rest} style={[styles.row, { columnGap: space[gap] }, wrap && styles.wrap, style]} />
  );
}

/** The part of a row that takes the spare width, and wraps its text. */
export function Grow({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.grow, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap", rowGap: space.xs },
  grow: { flex: 1, minWidth: 0, gap: space.hair },
});
