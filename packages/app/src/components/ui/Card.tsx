import { StyleSheet, View, type ViewProps } from "react-native";
import { corner, space } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";

export function Card({ highlighted, style, ...rest }: ViewProps & { highlighted?: boolean }) {
  const palette = usePalette();
  const borderColor = highlighted ? palette.accent : palette.line;
  return (
    <View {...rest} style={[styles.card, { backgroundColor: palette.panel, borderColor }, style]} />
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm, borderWidth: 1, borderRadius: corner.md },
});
