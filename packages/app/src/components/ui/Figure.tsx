import { StyleSheet } from "react-native";
import { Copy } from "./Copy";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Row";

/** One small fact with its icon. Put several in a wrapping Row. */
export function Figure({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="xs" style={styles.shrink}>
      <Icon name={icon} size={14} />
      <Copy kind="caption" colour="inkQuiet" style={styles.shrink}>
        {text}
      </Copy>
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
