import { useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { radii, size, spacing } from "@/theme/tokens";
import { typography } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Row } from "./Row";

interface SearchFieldProps extends TextInputProps {
  label: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...input }: SearchFieldProps) {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const borderColor = focused ? colors.primary : colors.surfaceMuted;
  return (
    <Row style={[styles.field, { backgroundColor: colors.surfaceMuted, borderColor }]}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        enterKeyHint="search"
        autoCorrect={false}
        autoCapitalize="none"
        placeholderTextColor={colors.textMuted}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={() => setFocused(false)}
        style={[styles.input, { color: colors.text }]}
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
  field: { paddingLeft: spacing.md, borderWidth: 1, borderRadius: radii.md },
  // The whole field shows the focus, in place of the browser's ring.
  input: {
    outlineStyle: "solid",
    outlineWidth: 0,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    ...typography.field,
  },
});
