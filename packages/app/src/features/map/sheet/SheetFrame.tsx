import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { DragSheet } from "@/components/ui/DragSheet";
import { IconButton } from "@/components/ui/IconButton";
import { Grow, Row } from "@/components/ui/Row";
import { Heading } from "@/components/ui/Text";
import { closeUppermost } from "@/stores/mapTab";
import { spacing } from "@/theme/tokens";
import { LARGEST_IN_BAR, useTextScale } from "@/theme/typography";

/** About three and a half rows, so that a longer list is seen to scroll. */
const TALLEST_BODY = 200;
/** The header does not scroll, so it must leave room for the buttons. */
const LARGEST_TITLE = 1.6;

interface SheetFrameProps {
  title: string;
  /** Left out when enlarged text needs the width. */
  picture?: ReactNode;
  subtitle?: ReactNode;
  beforeClose?: ReactNode;
  children: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  onExpand?(): void;
}

export function SheetFrame({
  title,
  picture,
  subtitle,
  beforeClose,
  children,
  footer,
  onExpand,
}: SheetFrameProps) {
  const textScale = useTextScale();
  const header = (
    <Row gap="md" style={styles.header}>
      {textScale <= LARGEST_IN_BAR && picture}
      <Grow>
        <Heading numberOfLines={2} maxFontSizeMultiplier={LARGEST_TITLE}>
          {title}
        </Heading>
        {subtitle}
      </Grow>
      <View style={styles.buttons}>
        {beforeClose}
        <IconButton icon="close" label="Close" onPress={closeUppermost} />
      </View>
    </Row>
  );
  return (
    <DragSheet label={title} header={header} onClose={closeUppermost} onExpand={onExpand}>
      <ScrollView
        key={title}
        tabIndex={0}
        style={styles.body}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </DragSheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingBottom: spacing.sm },
  buttons: { flexDirection: "row", alignSelf: "flex-start", marginLeft: -spacing.md },
  body: { maxHeight: TALLEST_BODY },
  content: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingBottom: spacing.xs },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
