import { type Advice, advise } from "@statue-hunt/core/guidance/advice";
import { type Destination, wordAdvice } from "@statue-hunt/core/guidance/wording";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { Text } from "@/components/ui/Text";
import { Icon } from "@/components/ui/Icon";
import { Grow, Row } from "@/components/ui/Row";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useGuidance } from "@/stores/guidance";
import { radii, spacing } from "@/theme/tokens";
import { tones } from "@/theme/colors";
import { useTheme } from "@/theme/useTheme";
import { ManoeuvreSign } from "../ManoeuvreSign";
import { StepByHand } from "./StepByHand";

const SIGN_SIZE = 40;
const ARROW_STEP_DEGREES = 15;

const GOING = { background: "primary", text: "onPrimary" } as const;
const LOOKS = {
  step: GOING,
  "last-stretch": GOING,
  approach: GOING,
  join: GOING,
  arrived: tones.success,
  "off-route": tones.warning,
  "wrong-way": tones.warning,
} as const;

/** A turn, or an arrow that agrees with the north-up map, or nothing on arrival. */
function signOf(advice: Advice) {
  if (advice.kind === "arrived") return { manoeuvre: null, degrees: 0 };
  if (advice.kind === "wrong-way") return { manoeuvre: "turn-back", degrees: 0 } as const;
  const bearing = "pointer" in advice ? advice.pointer.bearing : 0;
  return {
    manoeuvre: advice.kind === "step" ? advice.step.manoeuvre : ("straight" as const),
    degrees: Math.round(bearing / ARROW_STEP_DEGREES) * ARROW_STEP_DEGREES,
  };
}

export function InstructionBanner({ stopId, ...destination }: Destination & { stopId: string }) {
  const { colors } = useTheme();
  const shown = useGuidance(
    useShallow(({ guidance }) => {
      const advice = guidance?.course.statue.id === stopId ? advise(guidance) : null;
      return advice && { kind: advice.kind, ...signOf(advice), ...wordAdvice(advice, destination) };
    }),
  );
  const text = shown?.text;
  useAnnouncement(text);
  if (!shown) return null;

  const { kind, manoeuvre, degrees, figure, detail } = shown;
  const { background, text: color } = LOOKS[kind];
  return (
    <View style={styles.frame}>
      <Row gap="md" style={[styles.banner, { backgroundColor: colors[background] }]}>
        <View style={styles.sign}>
          <View style={{ transform: [{ rotate: `${degrees}deg` }] }}>
            {manoeuvre ? (
              <ManoeuvreSign manoeuvre={manoeuvre} size={SIGN_SIZE} color={color} />
            ) : (
              <Icon name="search" size={SIGN_SIZE} color={color} />
            )}
          </View>
          {!!figure && (
            <Text variant="heading" color={color}>
              {figure}
            </Text>
          )}
        </View>
        <Grow>
          <Text role="status" variant="title" color={color}>
            {text}
          </Text>
          {!!detail && <Text color={color}>{detail}</Text>}
        </Grow>
      </Row>
      <StepByHand />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.sm },
  // Room for two lines, so that the buttons below stay under the thumb from one step to the next.
  banner: { minHeight: 102, padding: spacing.md, borderRadius: radii.md },
  sign: { minWidth: 56, alignItems: "center", gap: spacing.xxs },
});
