import { type ReactNode, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { radii, shadows, size, spacing } from "@/theme/tokens";
import { LARGEST_IN_BAR, typography } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface SearchFieldProps extends TextInputProps {
  label: string;
  /** Raised, for use over a map. */
  floating?: boolean;
  /** A second line inside the field, which is read out when it changes. */
  caption?: string;
  /** Stands where the button that clears the text will be. */
  whileEmpty?: ReactNode;
  onChangeText(text: string): void;
}

export function SearchField({ label, floating, caption, whileEmpty, ...input }: SearchFieldProps) {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const backgroundColor = floating ? colors.floating : colors.surfaceMuted;
  const borderColor = focused ? colors.primary : colors.floatingBorder;
  return (
    <View style={[styles.field, floating && shadows.floating, { backgroundColor, borderColor }]}>
      <Icon name="search" size={20} />
      <View style={styles.lines}>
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
          style={[styles.input, !!caption && styles.overCaption, { color: colors.text }]}
        />
        {!!caption && (
          <View style={styles.caption}>
            <Text
              variant="caption"
              color="textSecondary"
              aria-live="polite"
              numberOfLines={1}
              maxFontSizeMultiplier={LARGEST_IN_BAR}
            >
              {caption}
            </Text>
          </View>
        )}
      </View>
      {input.value ? (
        <IconButton
          icon="close-circle"
          label="Clear search"
          onPress={() => input.onChangeText("")}
        />
      ) : (
        whileEmpty
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radii.full,
  },
  lines: { flex: 1, marginLeft: spacing.sm },
  // The whole field shows the focus, in place of the browser's ring.
  input: {
    outlineStyle: "solid",
    outlineWidth: 0,
    minHeight: size.floating,
    padding: 0,
    ...typography.field,
  },
  // The caption lies on the input, so that a tap on either line starts typing.
  overCaption: { paddingTop: spacing.xs, paddingBottom: 20 },
  caption: { position: "absolute", left: 0, right: 0, bottom: spacing.xs, pointerEvents: "none" },
});
