import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { ColorName } from "@/theme/colors";
import { type TextVariant, textStyle } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  "aria-level"?: number;
}

/** React Native's Text, with its type and colour from the theme. */
export function Text({ variant = "body", color = "text", style, ...rest }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...rest}
      style={[textStyle(variant, rest.maxFontSizeMultiplier), { color: colors[color] }, style]}
    />
  );
}

/** A heading under the screen's own title. */
export function Heading({ variant = "heading", ...rest }: TextProps) {
  return <Text role="heading" aria-level={2} variant={variant} {...rest} />;
}
