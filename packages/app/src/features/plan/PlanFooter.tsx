import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { showFailure } from "@/stores/toasts";
import { size, spacing } from "@/theme/tokens";
import { LARGEST_IN_BAR } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";
import { keepForLater, type Proposal, startNow } from "./planActions";

interface PlanFooterProps {
  proposal: Proposal;
  /** "5 stops · 2.6 km · 57 min". */
  figures: string;
}

export function PlanFooter({ proposal, figures }: PlanFooterProps) {
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const [saving, setSaving] = useState(false);
  useAnnouncement(figures);

  async function save(action: typeof startNow) {
    setSaving(true);
    await action(proposal).catch(showFailure);
    setSaving(false);
  }

  return (
    <View
      style={[
        styles.bar,
        { paddingBottom, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <View style={styles.column}>
        <Text role="status" variant="heading" maxFontSizeMultiplier={LARGEST_IN_BAR}>
          {figures}
        </Text>
        <Row>
          <Button
            icon="bookmark-outline"
            title="Keep"
            label="Keep for later"
            disabled={saving}
            onPress={() => save(keepForLater)}
          />
          <Button
            variant="primary"
            icon="walk"
            title="Start walk"
            disabled={saving}
            style={styles.start}
            onPress={() => save(startNow)}
          />
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: "center", paddingTop: spacing.md, borderTopWidth: StyleSheet.hairlineWidth },
  column: { width: "100%", maxWidth: size.column, gap: spacing.sm, paddingHorizontal: spacing.lg },
  start: { flex: 1 },
});
