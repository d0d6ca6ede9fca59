import { StyleSheet, View } from "react-native";
import { Row } from "@/components/ui/Row";
import { radii, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

export function Dots({ count, current }: { count: number; current: number }) {
  const { primary, borderStrong } = useTheme().colors;
  return (
    <Row accessible role="img" aria-label={`Step ${current + 1} of ${count}`} style={styles.dots}>
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === current
              ? { backgroundColor: primary, width: spacing.xl }
              : { backgroundColor: borderStrong },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dots: { justifyContent: "center", padding: spacing.xs },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.full },
});
