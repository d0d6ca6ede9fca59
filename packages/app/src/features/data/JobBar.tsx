import { ScrollView, StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { pageStyles } from "@/components/ui/Page";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Grow, Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { cancelJob, dismissOutcome, useJob } from "@/stores/dataJob";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

/** How an export, restore or deletion is going. It stays in view under the page, which scrolls. */
export function JobBar() {
  const { colors } = useTheme();
  const { progress, outcome } = useJob();
  if (!progress && !outcome) return null;
  return (
    <ScrollView
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}
      contentContainerStyle={[pageStyles.column, styles.content]}
    >
      {outcome && (
        <Row gap="xs">
          <Grow>
            <Notice role="status" {...outcome} />
          </Grow>
          <IconButton icon="close" label="Dismiss message" onPress={dismissOutcome} />
        </Row>
      )}
      {progress && (
        <Row>
          <Grow>
            <Text>{progress.text}</Text>
          </Grow>
          {!!progress.share && <Button title="Cancel" variant="ghost" onPress={cancelJob} />}
        </Row>
      )}
      {!!progress?.share && <ProgressBar share={progress.share} label="Photos copied" />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, maxHeight: "50%", borderTopWidth: StyleSheet.hairlineWidth },
  content: { paddingVertical: spacing.sm, gap: spacing.xs },
});
