import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { CHIP_SHADOW } from "./Chip";
import { Pressable } from "./Pressable";
import { Text } from "./Text";

interface SegmentedProps<Value> {
  label: string;
  options: readonly { value: Value; text: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** One choice among a few, shaped to stand in a row of floating chips. */
export function Segmented<Value>({ label, options, value, onChange }: SegmentedProps<Value>) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View
        style={[
          styles.track,
          { backgroundColor: colors.floating, borderColor: colors.floatingBorder },
        ]}
      />
      {options.map((option, index) => {
        const chosen = option.value === value;
        // The first option filters nothing out, so it is marked more quietly than a chosen chip.
        const isLoud = chosen && index > 0;
        return (
          <Pressable
            key={option.text}
            role="radio"
            aria-checked={chosen}
            label={option.text}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                chosen && {
                  backgroundColor: colors.floatingBorder,
                  borderColor: colors.borderStrong,
                },
                isLoud && { backgroundColor: colors.text, borderColor: colors.text },
              ]}
            >
              <Text variant="caption" color={isLoud ? "background" : "text"}>
                {option.text}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const INSET = 5;

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexGrow: 1 },
  track: {
    ...StyleSheet.absoluteFill,
    marginVertical: INSET,
    borderWidth: 1,
    borderRadius: radii.full,
    ...CHIP_SHADOW,
  },
  target: { flexGrow: 1, paddingVertical: INSET },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: "transparent",
  },
});
