import { type ReactNode, type Ref, useImperativeHandle, useRef } from "react";
import { KeyboardAvoidingView, type ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Page, pageStyles } from "@/components/ui/Page";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

export interface FormFrameHandle {
  scrollTo(top: number): void;
  /** Names the top of the field being typed in, or null when typing ends. */
  keepInView(top: number | null): void;
}

interface FormFrameProps {
  ref: Ref<FormFrameHandle>;
  children: ReactNode;
  footer: ReactNode;
}

/** Fields that scroll above a footer, which stays on top of the keyboard. */
export function FormFrame({ ref, children, footer }: FormFrameProps) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const page = useRef<ScrollView>(null);
  const typingAt = useRef<number | null>(null);
  const scrollTo = (top: number) => page.current?.scrollTo({ y: top - spacing.sm });
  useImperativeHandle(ref, () => ({
    scrollTo,
    keepInView: (top) => void (typingAt.current = top),
  }));

  function revealTyping() {
    if (typingAt.current !== null) scrollTo(typingAt.current);
  }

  // Android too needs padding: drawn edge to edge, its window no longer shrinks for the keyboard.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.frame}>
      <Page
        ref={page}
        automaticallyAdjustKeyboardInsets={false}
        onLayout={revealTyping}
        contentContainerStyle={styles.fields}
      >
        {children}
      </Page>
      <View
        style={[
          styles.footer,
          { paddingBottom: bottom, backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <View style={[pageStyles.column, styles.footerColumn]}>{footer}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  fields: { gap: spacing.lg, paddingBottom: spacing.xl },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  footerColumn: { paddingVertical: spacing.sm, gap: spacing.sm },
});
