import { type Advice, advise } from "@statue-hunt/core/guidance/advice";
import { type Destination, wordAdvice } from "@statue-hunt/core/guidance/wording";
import { StyleSheet } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { Copy } from "@/components/ui/Copy";
import { Frame } from "@/components/ui/elements";
import { Icon } from "@/components/ui/Icon";
import { Grow, Row } from "@/components/ui/Row";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useGuidance } from "@/stores/guidance";
import { corner, space } from "@/theme/measures";
import { tones } from "@/theme/palettes";
import { usePalette } from "@/theme/usePalette";
import { ManoeuvreSign } from "../ManoeuvreSign";
import { StepByHand } from "./StepByHand";

const SIGN_SIZE = 40;
const ARROW_STEP_DEGREES = 15;

const GOING = { wash: "accent", ink: "onAccent" } as const;
const LOOKS = {
  step: GOING,
  "last-stretch": GOING,
  approach: GOING,
  join: GOING,
  arrived: tones.good,
  "off-route": tones.caution,
  "wrong-way": tones.caution,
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
  const palette = usePalette();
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
  const { wash, ink } = LOOKS[kind];
  return (
    <Frame style={styles.frame}>
      <Row gap="md" style={[styles.banner, { backgroundColor: palette[wash] }]}>
        <Frame style={styles.sign}>
          <Frame style={{ transform: [{ rotate: `${degrees}deg` }] }}>
            {manoeuvre ? (
              <ManoeuvreSign manoeuvre={manoeuvre} size={SIGN_SIZE} colour={ink} />
            ) : (
              <Icon name="search" size={SIGN_SIZE} colour={ink} />
            )}
          </Frame>
          {!!figure && (
            <Copy kind="heading" colour={ink}>
              {figure}
            </Copy>
          )}
        </Frame>
        <Grow>
          <Copy role="status" kind="title" colour={ink}>
            {text}
          </Copy>
          {!!detail && <Copy colour={ink}>{detail}</Copy>}
        </Grow>
      </Row>
      <StepByHand />
    </Frame>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.sm },
  // Room for two lines, so that the buttons below stay under the thumb from one step to the next.
  banner: { minHeight: 102, padding: space.md, borderRadius: corner.md },
  sign: { minWidth: 56, alignItems: "center", gap: space.hair },
});
