import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Copy } from "@/components/ui/Copy";
import { Frame } from "@/components/ui/elements";
import { IconButton } from "@/components/ui/IconButton";
import { Grow, Row } from "@/components/ui/Row";
import { size, space } from "@/theme/measures";
import { LARGEST_IN_BAR } from "@/theme/typeScale";
import { usePalette } from "@/theme/usePalette";

interface TopBarProps {
  title: string;
  onBack?(): void;
  trailing?: ReactNode;
}

export function TopBar({ title, onBack, trailing }: TopBarProps) {
  const palette = usePalette();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <Frame
      style={[
        styles.bar,
        { paddingTop, backgroundColor: palette.panel, borderColor: palette.line },
      ]}
    >
      <Row gap="xs" style={[styles.line, onBack && styles.withBack]}>
        {onBack && <IconButton icon="arrow-back" label="Back" colour="ink" onPress={onBack} />}
        <Grow>
          <Copy
            role="heading"
            aria-level={1}
            kind="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={LARGEST_IN_BAR}
          >
            {title}
          </Copy>
        </Grow>
        {trailing}
      </Row>
    </Frame>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: StyleSheet.hairlineWidth },
  line: { minHeight: size.floating, paddingHorizontal: space.lg },
  withBack: { paddingLeft: space.xs },
});
