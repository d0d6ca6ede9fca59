import { StyleSheet, View, type ViewProps } from "react-native";
import { radii, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

export function Card({ highlighted, style, ...rest }: ViewProps & { highlighted?: boolean }) {
  const { colors } = useTheme();
  const borderColor = highlighted ? colors.primary : colors.border;
  return (
    <View
      {...rest}
      style={[styles.card, { backgroundColor: colors.surface, borderColor }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm, borderWidth: 1, borderRadius: radii.md },
});
