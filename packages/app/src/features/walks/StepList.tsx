import type { Step } from "@statue-hunt/core/routing/leg";
import { manoeuvreOf, wordStep } from "@statue-hunt/core/routing/wording";
import { formatWalkingDistance } from "@statue-hunt/core/walks/wording";
import { StyleSheet, View } from "react-native";
import { Grow, Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme/tokens";
import { ManoeuvreSign } from "./ManoeuvreSign";

export function StepList({ steps }: { steps: readonly Step[] }) {
  return (
    <View style={styles.list}>
      {steps.map((step) => (
        <Row key={step.atMetres} gap="md" accessible>
          <ManoeuvreSign manoeuvre={manoeuvreOf(step)} size={20} color="textSecondary" />
          <Grow>
            <Text>{wordStep(step)}</Text>
          </Grow>
          {step.ground !== "off-path" && (
            <Text variant="caption" color="textMuted">
              {formatWalkingDistance(step.lengthMetres)}
            </Text>
          )}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md, paddingBottom: spacing.md } });
