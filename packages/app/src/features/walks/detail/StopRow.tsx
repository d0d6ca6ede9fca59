import { GONE_LABEL } from "@statue-hunt/core/catalogue/statue";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import type { WalkStop } from "@statue-hunt/core/catalogue/walk";
import type { StopState } from "@statue-hunt/core/walks/stops";
import { CATEGORY_LOOK, GONE_LOOK } from "@statue-hunt/map/categoryLook";
import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { openRadar, openStatue } from "@/services/navigation";
import { CouldNotFindButton } from "@/components/marks/CouldNotFindButton";
import { LookFor } from "@/components/statue/LookFor";
import { StatuePicture } from "@/components/statue/StatuePicture";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { Icon } from "@/components/ui/Icon";
import { Grow, Row } from "@/components/ui/Row";
import { Pressable } from "@/components/ui/Pressable";
import { radii, size, spacing } from "@/theme/tokens";

const LOOKS = {
  next: { text: "Next stop", color: "primaryText" },
  found: { text: "Found", color: "primaryText" },
  skipped: { text: "Skipped for now", color: "warningText" },
  missed: { text: "Couldn't find it", color: "warningText" },
  gone: { text: GONE_LABEL, color: "textMuted" },
  waiting: { text: null, color: "textMuted" },
} as const;

interface StopRowProps {
  /** A themed walk's words for it. */
  stop: WalkStop | undefined;
  statue: Statue;
  number: number;
  state: StopState;
  selected: boolean;
  onSelect(statueId: string | null): void;
  onGoNext?(statue: Statue): void;
  /** Called once the row has opened, to bring it into sight. */
  onShown?(row: View): void;
}

export function StopRow(props: StopRowProps) {
  const { stop, statue, number, state, selected, onSelect, onGoNext, onShown } = props;

  const row = useRef<View>(null);
  useEffect(() => void (row.current && onShown?.(row.current)), [onShown]);

  const look = LOOKS[state];
  const pinColor = (state === "gone" ? GONE_LOOK : CATEGORY_LOOK[statue.category]).color;
  const status = look.text ?? statue.addressHint;
  return (
    <View ref={row} collapsable={false}>
      <Card highlighted={state === "next" || selected} style={styles.card}>
        <Row>
          <Pressable
            label={`${number}. ${statue.title}, ${status}`}
            aria-expanded={selected}
            onPress={() => onSelect(selected ? null : statue.id)}
            style={styles.head}
          >
            <View style={[styles.disc, { backgroundColor: pinColor }]}>
              <Text variant="strong" color="onFill">
                {number}
              </Text>
            </View>
            <StatuePicture statue={statue} size={size.touch} />
            <Grow>
              <Text variant="strong" color={state === "gone" ? "textMuted" : "text"}>
                {statue.title}
              </Text>
              <Text variant="caption" color={look.color} numberOfLines={selected ? undefined : 1}>
                {status}
              </Text>
            </Grow>
            {state === "found" && <Icon name="checkmark-circle" size={22} color="primary" />}
            {state !== "next" && <Icon name={selected ? "chevron-up" : "chevron-down"} />}
          </Pressable>
          {state === "next" && (
            <Button
              title="Radar"
              label={`Radar for ${statue.title}`}
              onPress={() => openRadar(statue.id)}
            />
          )}
        </Row>
        {selected && (
          <View style={styles.body}>
            {stop && <Text>{stop.story}</Text>}
            {state !== "gone" && <LookFor statue={statue} spot={stop?.lookFor} />}
            {state === "missed" && <CouldNotFindButton statue={statue} />}
            <ButtonRow>
              <Button title="Details" onPress={() => openStatue(statue.id)} />
              {onGoNext && (
                <Button title="Go here next" icon="walk-outline" onPress={() => onGoNext(statue)} />
              )}
            </ButtonRow>
          </View>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  head: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  disc: {
    minWidth: 28,
    padding: spacing.xs,
    alignItems: "center",
    borderRadius: radii.full,
  },
  body: { gap: spacing.sm, padding: spacing.xs },
});
