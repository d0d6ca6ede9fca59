import type { Ref } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { size, spacing } from "@/theme/tokens";

interface PageProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A scrolling column of readable width, clear of the home bar and the keyboard. */
export function Page({ contentContainerStyle, ...rest }: PageProps) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      {...rest}
      contentContainerStyle={[pageStyles.column, { paddingBottom }, contentContainerStyle]}
    />
  );
}

export const pageStyles = StyleSheet.create({
  column: {
    width: "100%",
    maxWidth: size.column,
    alignSelf: "center",
    padding: spacing.lg,
    gap: spacing.md,
  },
});
