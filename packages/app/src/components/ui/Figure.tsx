import { StyleSheet } from "react-native";
import { Copy } from "./Copy";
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
      <Copy {...scaling} kind="caption" colour="inkQuiet" style={styles.shrink}>
        {text}
      </Copy>
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
