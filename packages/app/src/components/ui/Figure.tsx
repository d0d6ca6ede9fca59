import { StyleSheet } from "react-native";
import { Text } from "./Text";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Row";

interface FigureProps {
  icon: IconName;
  text: string;
  maxFontSizeMultiplier?: number;
}

/** One small fact with its icon. Put several in a wrapping Row. */
export function Figure({ icon, text, ...scaling }: FigureProps) {
  return (
    <Row gap="xs" style={styles.shrink}>
      <Icon name={icon} size={14} />
      <Text {...scaling} variant="caption" color="textMuted" style={styles.shrink}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
