import { StyleSheet } from "react-native";
import { corner, space } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";
import { Copy } from "./Copy";
import { Frame } from "./elements";
import { Icon, type IconName } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";

interface ChipProps extends Omit<TappableProps, "children"> {
  text: string;
  count?: number;
  chosen: boolean;
  /** An icon on a disc of its own colour, as on the map's pins. */
  badge?: { symbol: IconName; colour: string };
  trailingIcon?: IconName;
}

export function Chip({ text, count, chosen, badge, trailingIcon, ...rest }: ChipProps) {
  const palette = usePalette();
  const ink = chosen ? "page" : "ink";
  const look = chosen
    ? { backgroundColor: palette.ink, borderColor: palette.ink }
    : { backgroundColor: palette.panel, borderColor: palette.line };
  return (
    <Tappable {...rest} style={styles.target}>
      <Frame style={[styles.chip, badge && styles.withBadge, look]}>
        {badge && (
          <Frame style={[styles.badge, { backgroundColor: badge.colour }]}>
            <Icon name={badge.symbol} size={13} colour="onFill" />
          </Frame>
        )}
        <Copy kind="strong" colour={ink}>
          {text}
        </Copy>
        {count !== undefined && (
          <Copy kind="caption" colour={chosen ? ink : "inkQuiet"}>
            {count}
          </Copy>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={14} colour={ink} />}
      </Frame>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", paddingVertical: space.xs },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs + space.hair,
    minHeight: 34,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: corner.round,
  },
  withBadge: { paddingLeft: space.xs },
  badge: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.round,
  },
});
