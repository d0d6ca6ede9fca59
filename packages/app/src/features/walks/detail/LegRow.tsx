import type { WalkLeg } from "@statue-hunt/core/catalogue/walk";
import { formatMinutes, formatWalkingDistance } from "@statue-hunt/core/walks/wording";
import { memo, useState } from "react";
import { StyleSheet } from "react-native";
import { Copy } from "@/components/ui/Copy";
import { Frame } from "@/components/ui/elements";
import { Icon } from "@/components/ui/Icon";
import { Grow, Row } from "@/components/ui/Row";
import { Tappable } from "@/components/ui/Tappable";
import { space } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";
import { ManoeuvreSign } from "../ManoeuvreSign";

/** The way between two stops, with its directions folded away. */
export const LegRow = memo(function LegRow({ leg, toNumber }: { leg: WalkLeg; toNumber: number }) {
  const palette = usePalette();
  const [open, setOpen] = useState(false);
  const figures = `${formatWalkingDistance(leg.lengthMetres)} · ${formatMinutes(leg.minutes)}`;
  return (
    <Frame style={[styles.leg, { borderColor: palette.line }]}>
      <Tappable
        label={`${figures}, Directions to stop ${toNumber}`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.head}
      >
        <Grow>
          <Copy kind="caption" colour="inkQuiet">
            {figures}
          </Copy>
        </Grow>
        <Copy kind="caption" colour="accentInk">
          Directions
        </Copy>
        <Icon name={open ? "chevron-up" : "chevron-down"} colour="accentInk" />
      </Tappable>
      {open &&
        leg.steps.map(({ manoeuvre, text, atMetres, lengthMetres }) => (
          <Row key={atMetres} gap="md" accessible style={styles.step}>
            <ManoeuvreSign manoeuvre={manoeuvre} size={20} colour="inkSoft" />
            <Grow>
              <Copy>{text}</Copy>
            </Grow>
            <Copy kind="caption" colour="inkQuiet">
              {formatWalkingDistance(lengthMetres)}
            </Copy>
          </Row>
        ))}
    </Frame>
  );
});

const styles = StyleSheet.create({
  // The rule runs under the middle of the stops' number discs.
  leg: { marginLeft: 22, paddingLeft: space.lg, paddingRight: space.sm, borderLeftWidth: 2 },
  head: { flexDirection: "row", alignItems: "center", gap: space.xs },
  step: { paddingBottom: space.md },
});
