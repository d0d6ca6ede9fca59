import { useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { corner, size, space } from "@/theme/measures";
import { typeScale } from "@/theme/typeScale";
import { usePalette } from "@/theme/usePalette";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Row } from "./Row";

interface SearchFieldProps extends TextInputProps {
  label: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...input }: SearchFieldProps) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const borderColor = focused ? palette.accent : palette.well;
  return (
    <Row style={[styles.field, { backgroundColor: palette.well, borderColor }]}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        enterKeyHint="search"
        autoCorrect={false}
        autoCapitalize="none"
        placeholderTextColor={palette.inkQuiet}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={() => setFocused(false)}
        style={[styles.input, { color: palette.ink }]}
      />
      {!!input.value && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          onPress={() => input.onChangeText("")}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: space.md, borderWidth: 1, borderRadius: corner.md },
  // The whole field shows the focus, in place of the browser's ring.
  input: {
    outlineStyle: "solid",
    outlineWidth: 0,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    ...typeScale.field,
  },
});
