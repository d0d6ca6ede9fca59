import { GONE_LABEL } from "@statue-hunt/core/catalogue/statue";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import type { Walk, WalkStop } from "@statue-hunt/core/catalogue/walk";
import type { StopState } from "@statue-hunt/core/walks/stops";
import { CATEGORY_LOOK, GONE_LOOK } from "@statue-hunt/map/categoryLook";
import { memo, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { openRadar, openStatue } from "@/components/layout/openScreen";
import { StatuePicture } from "@/components/statue/StatuePicture";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Card } from "@/components/ui/Card";
import { Copy } from "@/components/ui/Copy";
import { Frame } from "@/components/ui/elements";
import { Icon } from "@/components/ui/Icon";
import { Grow, Row } from "@/components/ui/Row";
import { Tappable } from "@/components/ui/Tappable";
import { corner, size, space } from "@/theme/measures";
import { SpotHint } from "../SpotHint";
import { headFor } from "../walkActions";

const LOOKS = {
  next: { text: "Next stop", ink: "accentInk" },
  found: { text: "Found", ink: "accentInk" },
  skipped: { text: "Skipped for now", ink: "cautionInk" },
  gone: { text: GONE_LABEL, ink: "inkQuiet" },
  waiting: { text: null, ink: "inkQuiet" },
} as const;

interface StopRowProps {
  walk: Walk;
  stop: WalkStop;
  statue: Statue;
  number: number;
  state: StopState;
  selected: boolean;
  canBeNext: boolean;
  onToggle(statueId: string): void;
  /** Called once the row has opened, to bring it into sight. */
  onShown?(row: View): void;
}

export const StopRow = memo(function StopRow(props: StopRowProps) {
  const { walk, stop, statue, number, state, selected, canBeNext, onToggle, onShown } = props;

  const row = useRef<View>(null);
  useEffect(() => void (row.current && onShown?.(row.current)), [onShown]);

  const look = LOOKS[state];
  const pinColour = (state === "gone" ? GONE_LOOK : CATEGORY_LOOK[statue.category]).colour;
  const status = look.text ?? statue.addressHint;
  return (
    <View ref={row} collapsable={false}>
      <Card highlighted={state === "next" || selected} style={styles.card}>
        <Row>
          <Tappable
            label={`${number}. ${statue.title}, ${status}`}
            aria-expanded={selected}
            onPress={() => onToggle(statue.id)}
            style={styles.head}
          >
            <Frame style={[styles.disc, { backgroundColor: pinColour }]}>
              <Copy kind="strong" colour="onFill">
                {number}
              </Copy>
            </Frame>
            <StatuePicture statue={statue} size={size.touch} />
            <Grow>
              <Copy kind="strong" colour={state === "gone" ? "inkQuiet" : "ink"}>
                {statue.title}
              </Copy>
              <Copy kind="caption" colour={look.ink} numberOfLines={selected ? undefined : 1}>
                {status}
              </Copy>
            </Grow>
            {state === "found" && <Icon name="checkmark-circle" size={22} colour="accent" />}
            {state !== "next" && <Icon name={selected ? "chevron-up" : "chevron-down"} />}
          </Tappable>
          {state === "next" && (
            <Button
              title="Radar"
              label={`Radar for ${statue.title}`}
              onPress={() => openRadar(statue.id)}
            />
          )}
        </Row>
        {selected && (
          <Frame style={styles.body}>
            <Copy>{stop.story}</Copy>
            {state !== "gone" && <SpotHint stop={stop} statue={statue} />}
            <ButtonRow>
              <Button title="Details" onPress={() => openStatue(statue.id)} />
              {canBeNext && (
                <Button
                  title="Go here next"
                  icon="walk-outline"
                  onPress={() => headFor(walk, statue.id)}
                />
              )}
            </ButtonRow>
          </Frame>
        )}
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.sm },
  head: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.sm },
  disc: {
    minWidth: 28,
    padding: space.xs,
    alignItems: "center",
    borderRadius: corner.round,
  },
  body: { gap: space.sm, padding: space.xs },
});
