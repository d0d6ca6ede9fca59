import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { Text } from "./Text";
import { Pressable } from "./Pressable";

interface SegmentedProps<Value> {
  label: string;
  options: readonly { value: Value; text: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function Segmented<Value>({ label, options, value, onChange }: SegmentedProps<Value>) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]} />
      {options.map((option) => {
        const chosen = option.value === value;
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
                chosen && { backgroundColor: colors.surface, borderColor: colors.borderStrong },
              ]}
            >
              <Text variant="caption" color={chosen ? "text" : "textMuted"}>
                {option.text}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const INSET = 6;

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1 },
  track: {
    position: "absolute",
    left: 0,
    right: 0,
    top: INSET,
    bottom: INSET,
    borderRadius: radii.md,
  },
  target: { paddingVertical: INSET },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.sm + spacing.xxs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: "transparent",
  },
});
