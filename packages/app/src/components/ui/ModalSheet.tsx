import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radii, size, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { Heading } from "./Text";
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
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop: insets.top }]}
      >
        <View
          style={styles.outside}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          style={[
            styles.sheet,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <Row style={styles.header}>
            <Grow>
              <Heading>{title}</Heading>
            </Grow>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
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
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  header: { padding: spacing.sm, paddingLeft: spacing.lg },
  content: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  footer: { paddingTop: spacing.md },
});
