import { StyleSheet } from "react-native";
import { corner, space } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";
import { Copy } from "./Copy";
import { Frame } from "./elements";
import { Tappable } from "./Tappable";

interface SegmentedProps<Value> {
  label: string;
  options: readonly { value: Value; text: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function Segmented<Value>({ label, options, value, onChange }: SegmentedProps<Value>) {
  const palette = usePalette();
  return (
    <Frame role="radiogroup" aria-label={label} style={styles.group}>
      <Frame style={[styles.track, { backgroundColor: palette.well }]} />
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.text}
            role="radio"
            aria-checked={chosen}
            label={option.text}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <Frame
              style={[
                styles.segment,
                chosen && { backgroundColor: palette.panel, borderColor: palette.outline },
              ]}
            >
              <Copy kind="caption" colour={chosen ? "ink" : "inkQuiet"}>
                {option.text}
              </Copy>
            </Frame>
          </Tappable>
        );
      })}
    </Frame>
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
    borderRadius: corner.md,
  },
  target: { paddingVertical: INSET },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.sm + space.hair,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: "transparent",
  },
});
