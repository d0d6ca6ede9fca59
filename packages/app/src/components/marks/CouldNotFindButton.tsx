import { isInPlace } from "@statue-hunt/core/catalogue/statue";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import { StyleSheet } from "react-native";
import { formatDay } from "@/components/finds/formatDay";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Grow, Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { markMissed, useMissed } from "@/stores/marks";
import { useRecords } from "@/stores/records";
import { radii, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

/** "Couldn't find it", and once it is marked, the day and "Undo". Nothing for a found statue. */
export function CouldNotFindButton({ statue }: { statue: Statue }) {
  const { colors } = useTheme();
  const missedAt = useMissed(statue.id);
  const found = useRecords((records) => !!records.finds[statue.id]);
  if (found) return null;
  if (missedAt) {
    return (
      <Row style={[styles.marked, { backgroundColor: colors.surfaceMuted }]}>
        <Icon name="eye-off-outline" />
        <Grow>
          <Text color="textSecondary">{`Couldn't find it on ${formatDay(missedAt)}`}</Text>
        </Grow>
        <Button
          variant="ghost"
          title="Undo"
          label={`Undo: look for ${statue.title} again`}
          onPress={() => markMissed(statue.id, false)}
        />
      </Row>
    );
  }
  if (!isInPlace(statue)) return null;
  return (
    <Button
      variant="ghost"
      icon="eye-off-outline"
      title="Couldn't find it"
      onPress={() => markMissed(statue.id, true)}
    />
  );
}

const styles = StyleSheet.create({ marked: { paddingLeft: spacing.md, borderRadius: radii.md } });
