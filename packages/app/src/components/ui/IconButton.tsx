import { StyleSheet } from "react-native";
import { corner, lift, size } from "@/theme/measures";
import type { Colour } from "@/theme/palettes";
import { usePalette } from "@/theme/usePalette";
import { Icon, type IconName } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";

interface IconButtonProps extends Omit<TappableProps, "children"> {
  icon: IconName;
  colour?: Colour;
  /** Raised on a disc, for use over a map or a picture. */
  floating?: boolean;
}

export function IconButton({
  icon,
  colour = "inkSoft",
  floating,
  style,
  ...rest
}: IconButtonProps) {
  const palette = usePalette();
  const disc = { backgroundColor: palette.panel, borderColor: palette.line };
  return (
    <Tappable {...rest} style={[styles.button, floating && [styles.floating, disc], style]}>
      <Icon name={icon} size={22} colour={colour} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: corner.round },
  floating: { width: size.floating, height: size.floating, borderWidth: 1, ...lift.floating },
});
