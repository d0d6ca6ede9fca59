import { StyleSheet } from "react-native";
import { corner, space } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";
import { Frame } from "./elements";
import type { FrameProps } from "./elements/types";

export function Card({ highlighted, style, ...rest }: FrameProps & { highlighted?: boolean }) {
  const palette = usePalette();
  const borderColor = highlighted ? palette.accent : palette.line;
  return (
    <Frame
      {...rest}
      style={[styles.card, { backgroundColor: palette.panel, borderColor }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm, borderWidth: 1, borderRadius: corner.md },
});
