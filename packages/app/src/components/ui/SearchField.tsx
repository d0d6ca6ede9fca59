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
  return (
    <Row style={[styles.field, { backgroundColor: palette.well }]}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        enterKeyHint="search"
        autoCorrect={false}
        autoCapitalize="none"
        placeholderTextColor={palette.inkQuiet}
        {...input}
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
  field: { paddingLeft: space.md, borderRadius: corner.md },
  input: { flex: 1, minWidth: 0, minHeight: size.touch, ...typeScale.field },
});
