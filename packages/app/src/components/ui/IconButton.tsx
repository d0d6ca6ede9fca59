import { StyleSheet } from "react-native";
import { radii, shadows, size } from "@/theme/tokens";
import type { ColorName } from "@/theme/colors";
import { useTheme } from "@/theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Pressable, type PressableProps } from "./Pressable";

interface IconButtonProps extends Omit<PressableProps, "children"> {
  icon: IconName;
  color?: ColorName;
  /** Raised on a disc, for use over a map or a picture. */
  floating?: boolean;
}

export function IconButton({
  icon,
  color = "textSecondary",
  floating,
  style,
  ...rest
}: IconButtonProps) {
  const { colors } = useTheme();
  const disc = { backgroundColor: colors.floating, borderColor: colors.floatingBorder };
  return (
    <Pressable {...rest} style={[styles.button, floating && [styles.floating, disc], style]}>
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.full },
  floating: { width: size.floating, height: size.floating, borderWidth: 1, ...shadows.floating },
});
