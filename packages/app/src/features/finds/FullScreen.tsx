import type { ReactNode } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TopBar } from "@/components/layout/TopBar";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

interface FullScreenProps {
  title: string;
  /** The picture, shown on black. */
  children: ReactNode;
  controls: ReactNode;
  onClose(): void;
}

/** The frame of the photo viewer and the camera. Render it only while it is open. */
export function FullScreen({ title, children, controls, onClose }: FullScreenProps) {
  const backgroundColor = useTheme().colors.surface;
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <TopBar
        title={title}
        trailing={<IconButton icon="close" label="Close" onPress={onClose} />}
      />
      <View style={styles.picture}>{children}</View>
      {controls && (
        <Row gap="xxl" style={[styles.controls, { backgroundColor, paddingBottom }]}>
          {controls}
        </Row>
      )}
    </Modal>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, backgroundColor: "black" },
  controls: { justifyContent: "center", padding: spacing.md },
});
