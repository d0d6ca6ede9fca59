import { isInPlace } from "@statue-hunt/core/catalogue/statue";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import { pulseIntervalMs } from "@statue-hunt/core/radar/nearness";
import { useEffect, useEffectEvent } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { openLog } from "@/services/navigation";
import { Button } from "@/components/ui/Button";
import { pageStyles } from "@/components/ui/Page";
import { useInFront } from "@/services/useInFront";
import { haptics } from "@/services/haptics";
import { useRecords } from "@/stores/records";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { useApproach } from "./useApproach";
import { usePulses } from "./usePulses";

/** Pulses on the way in, and the button to log the find, which lights up on arrival. */
export function ApproachBar({ statue }: { statue: Statue }) {
  const { metres, arrived } = useApproach(statue);
  const found = useRecords(({ finds }) => statue.id in finds);
  const muted = useRecords(({ settings }) => settings.radarMuted);
  const inFront = useInFront();
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;

  usePulses(inFront && !muted && !arrived && metres !== null ? pulseIntervalMs(metres) : null);

  // Nobody is welcomed to a statue that has gone.
  const welcome = arrived && isInPlace(statue);
  const greet = useEffectEvent(() => {
    if (!inFront) return;
    AccessibilityInfo.announceForAccessibility("You're here!");
    if (!muted) haptics.celebrate();
  });
  useEffect(() => {
    if (welcome) greet();
  }, [welcome]);

  const here = welcome && metres !== null;
  const action = found ? "Edit my find" : "Mark as found";
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <View role="status" style={[pageStyles.column, styles.content, { paddingBottom }]}>
        <Button
          title={here ? `You're here! ${action}` : action}
          variant={here ? "primary" : "secondary"}
          icon="checkmark-circle-outline"
          onPress={() => openLog(statue.id)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  content: { paddingTop: spacing.md },
});
