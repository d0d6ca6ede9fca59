import { WALK_MINUTES } from "@statue-hunt/core/planner/choices";
import type { Planner } from "@statue-hunt/core/planner/planWalk";
import { formatMinutes } from "@statue-hunt/core/walks/wording";
import { countOf } from "@statue-hunt/core/wording";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Pressable } from "@/components/ui/Pressable";
import { Text } from "@/components/ui/Text";
import { radii, spacing } from "@/theme/tokens";
import { LARGEST_IN_BAR, useTextScale } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

/** The other times are planned one by one, so that the chosen walk and the user's taps come first. */
const PLAN_EVERY_MS = 120;

interface TimeChoiceProps {
  planner: Planner | null;
  minutes: number | null;
  /** Whether there may be no limit. */
  offerAll: boolean;
  onChange(minutes: number | null): void;
}

/** How long to walk, with what each time would bring. */
export function TimeChoice({ planner, minutes, offerAll, onChange }: TimeChoiceProps) {
  return (
    <View role="radiogroup" aria-label="Time" style={styles.group}>
      {(offerAll ? [...WALK_MINUTES, null] : WALK_MINUTES).map((option, index) => (
        <TimeTile
          key={option ?? "all"}
          planner={planner}
          minutes={option}
          chosen={option === minutes}
          waitMs={option === minutes ? 0 : PLAN_EVERY_MS * (index + 1)}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

interface TimeTileProps extends Pick<TimeChoiceProps, "planner" | "minutes"> {
  chosen: boolean;
  waitMs: number;
  onPress(): void;
}

function TimeTile({ planner, minutes, chosen, waitMs, onPress }: TimeTileProps) {
  const { colors } = useTheme();
  const inPairs = useTextScale() > LARGEST_IN_BAR;
  const [count, setCount] = useState<number>();
  useEffect(() => {
    if (!planner) return;
    const timer = setTimeout(() => setCount(planner(minutes).stopIds.length), waitMs);
    return () => clearTimeout(timer);
  }, [planner, minutes, waitMs]);

  const time = minutes === null ? "All" : formatMinutes(minutes);
  const stops = count === undefined ? null : countOf(count, "stop");
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      label={stops ? `${time}, ${stops}` : time}
      onPress={onPress}
      style={[
        styles.tile,
        inPairs && styles.half,
        { backgroundColor: chosen ? colors.text : colors.surfaceMuted },
      ]}
    >
      <Text variant="heading" color={chosen ? "background" : "text"}>
        {time}
      </Text>
      <Text variant="caption" color={chosen ? "background" : "textMuted"}>
        {stops ?? "…"}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs + spacing.xxs },
  half: { flexBasis: "40%" },
  tile: {
    flexGrow: 1,
    minWidth: 52,
    alignItems: "center",
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
});
