import type { ReactNode } from "react";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { corner, size, space } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";
import { Heading } from "./Copy";
import { Frame } from "./elements";
import { IconButton } from "./IconButton";
import { Grow, Row } from "./Row";

interface ModalSheetProps {
  title: string;
  children: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  onClose(): void;
}

/** A panel over the whole screen. Render it only while it is open. */
export function ModalSheet({ title, children, footer, onClose }: ModalSheetProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Frame style={[styles.scrim, { backgroundColor: palette.scrim, paddingTop: insets.top }]}>
        <View
          style={styles.outside}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Frame
          style={[
            styles.sheet,
            { backgroundColor: palette.panel, paddingBottom: insets.bottom + space.lg },
          ]}
        >
          <Row style={styles.header}>
            <Grow>
              <Heading>{title}</Heading>
            </Grow>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <Frame style={[styles.content, styles.footer]}>{footer}</Frame>}
        </Frame>
      </Frame>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  outside: { flexGrow: 1, minHeight: size.touch },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: size.column,
    alignSelf: "center",
    borderTopLeftRadius: corner.lg,
    borderTopRightRadius: corner.lg,
  },
  header: { padding: space.sm, paddingLeft: space.lg },
  content: { paddingHorizontal: space.lg, gap: space.sm },
  footer: { paddingTop: space.md },
});
