import { useShallow } from "zustand/react/shallow";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { stepGuidance, useGuidance } from "@/stores/guidance";

/** Takes the place of location while there is none. */
export function StepByHand() {
  const directions = useGuidance(
    useShallow(({ guidance }) => (guidance?.fix ? null : guidance?.directions)),
  );
  if (!directions?.steps.length) return null;
  const { index, steps } = directions;
  return (
    <ButtonRow>
      <Button
        title="Previous step"
        repeatable
        icon="chevron-back"
        disabled={index === 0}
        onPress={() => stepGuidance(-1)}
      />
      <Button
        title="Next step"
        repeatable
        icon="chevron-forward"
        disabled={index === steps.length}
        onPress={() => stepGuidance(1)}
      />
    </ButtonRow>
  );
}
