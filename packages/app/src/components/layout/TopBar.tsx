import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "@/components/ui/Text";
import { IconButton } from "@/components/ui/IconButton";
import { Grow, Row } from "@/components/ui/Row";
import { size, spacing } from "@/theme/tokens";
import { LARGEST_IN_BAR } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

interface TopBarProps {
  title: string;
  onBack?(): void;
  trailing?: ReactNode;
}

export function TopBar({ title, onBack, trailing }: TopBarProps) {
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View
      style={[
        styles.bar,
        { paddingTop, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <Row gap="xs" style={[styles.line, onBack && styles.withBack]}>
        {onBack && <IconButton icon="arrow-back" label="Back" color="text" onPress={onBack} />}
        <Grow>
          <Text
            role="heading"
            aria-level={1}
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={LARGEST_IN_BAR}
          >
            {title}
          </Text>
        </Grow>
        {trailing}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: StyleSheet.hairlineWidth },
  line: { minHeight: size.floating, paddingHorizontal: spacing.lg },
  withBack: { paddingLeft: spacing.xs },
});
