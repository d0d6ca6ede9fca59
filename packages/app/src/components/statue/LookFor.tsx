import type { Level } from "@statue-hunt/core/catalogue/kinds";
import { isApproximate, isInPlace } from "@statue-hunt/core/catalogue/statue";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Figure } from "@/components/ui/Figure";
import type { IconName } from "@/components/ui/Icon";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Heading, Text } from "@/components/ui/Text";
import { spacing } from "@/theme/tokens";
import { approximateHint } from "./statueWording";

const GLANCES: Record<Level, { icon: IconName; text: string }> = {
  ground: { icon: "arrow-down", text: "Look down: ground level" },
  knee: { icon: "arrow-down", text: "Look down: knee height" },
  waist: { icon: "eye-outline", text: "At waist height" },
  eye: { icon: "eye-outline", text: "At eye level" },
  overhead: { icon: "arrow-up", text: "Look up" },
};

interface LookForProps {
  statue: Statue;
  /** A walk's own words for the spot, in place of the statue's. */
  spot?: string | null;
  /** For a screen that does not show the address already. */
  withAddress?: boolean;
}

/** What it takes to see a hand-sized statue from a few metres away. Unknowns are left out. */
export function LookFor({ statue, spot, withAddress }: LookForProps) {
  const { looksLike, heightCm, level, visitorNote } = statue;
  const inPlace = isInPlace(statue);
  const where = spot ?? statue.spot;
  const glance = inPlace && level && GLANCES[level];
  const knowsWhere = where || withAddress || glance;
  if (!looksLike && !knowsWhere && !isApproximate(statue) && !visitorNote) return null;
  return (
    <Card style={styles.card}>
      {looksLike && (
        <Clue
          title={inPlace ? "Looks like" : "Looked like"}
          pill={heightCm !== null && <Pill text={`About ${heightCm} cm`} />}
        >
          <Text>{looksLike}</Text>
        </Clue>
      )}
      {knowsWhere && (
        <Clue
          title={inPlace ? "Where to look" : "Where it stood"}
          pill={glance && <Pill tone="success" {...glance} />}
        >
          {withAddress && <Text variant="strong">{statue.addressHint}</Text>}
          {!!where && <Text>{where}</Text>}
        </Clue>
      )}
      {isApproximate(statue) && (
        <Figure icon="scan-circle-outline" text={approximateHint(statue)} />
      )}
      {visitorNote && <Figure icon="information-circle-outline" text={visitorNote} />}
    </Card>
  );
}

function Clue({ title, pill, children }: { title: string; pill: ReactNode; children: ReactNode }) {
  return (
    <View style={styles.clue}>
      <Row wrap style={styles.heading}>
        <Heading variant="overline" color="textMuted">
          {title}
        </Heading>
        {pill}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  clue: { gap: spacing.xxs },
  heading: { justifyContent: "space-between" },
});
