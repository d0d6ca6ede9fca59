import { StyleSheet } from "react-native";
import { Frame } from "@/components/ui/elements";
import { Row } from "@/components/ui/Row";
import { corner, space } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";

export function Dots({ count, current }: { count: number; current: number }) {
  const { accent, outline } = usePalette();
  return (
    <Row accessible role="img" aria-label={`Step ${current + 1} of ${count}`} style={styles.dots}>
      {Array.from({ length: count }, (_, index) => (
        <Frame
          key={index}
          style={[
            styles.dot,
            index === current
              ? { backgroundColor: accent, width: space.xl }
              : { backgroundColor: outline },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dots: { justifyContent: "center", padding: space.xs },
  dot: { width: space.sm, height: space.sm, borderRadius: corner.round },
});
