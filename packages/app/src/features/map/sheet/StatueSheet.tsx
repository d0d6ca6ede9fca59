import { isApproximate, isInPlace } from "@statue-hunt/core/catalogue/statue";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import { StyleSheet, View } from "react-native";
import { StarButton } from "@/components/marks/StarButton";
import { DistanceTo } from "@/components/position/DistanceTo";
import { CategoryPill } from "@/components/statue/CategoryPill";
import { CautionPills } from "@/components/statue/CautionPills";
import { GonePill } from "@/components/statue/GonePill";
import { StatuePicture } from "@/components/statue/StatuePicture";
import { approximateHint } from "@/components/statue/statueWording";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Figure } from "@/components/ui/Figure";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { openDirections, openRadar, openStatue } from "@/services/navigation";
import { useMissed } from "@/stores/marks";
import { useRecords } from "@/stores/records";
import { size, spacing } from "@/theme/tokens";
import { LARGEST_IN_BAR, useTextScale } from "@/theme/typography";
import { SheetFrame } from "./SheetFrame";

function Actions({ statue }: { statue: Statue }) {
  const inPlace = isInPlace(statue);
  // With enlarged text it would take a line of its own, and the detail page has it too.
  const withRadar = useTextScale() <= LARGEST_IN_BAR && inPlace;
  return (
    <ButtonRow>
      {inPlace && (
        <Button
          title="Take me there"
          icon="navigate"
          variant="primary"
          style={styles.button}
          onPress={() => openDirections(statue.id)}
        />
      )}
      <Button title="Details" style={styles.button} onPress={() => openStatue(statue.id)} />
      {withRadar && (
        <Button title="Radar" style={styles.button} onPress={() => openRadar(statue.id)} />
      )}
    </ButtonRow>
  );
}

/** The preview of a picked statue. */
export function StatueSheet({ statue }: { statue: Statue }) {
  const found = useRecords((records) => !!records.finds[statue.id]);
  const missed = useMissed(statue.id);
  const spot = statue.spot ?? statue.addressHint;
  return (
    <SheetFrame
      title={statue.title}
      picture={<StatuePicture statue={statue} size={size.floating} />}
      subtitle={<DistanceTo point={statue} />}
      beforeClose={<StarButton statue={statue} />}
      footer={<Actions statue={statue} />}
      onExpand={() => openStatue(statue.id)}
    >
      <View style={styles.facts}>
        <Row wrap gap="xs">
          <CategoryPill category={statue.category} />
          {found && <Pill tone="success" icon="checkmark" text="Found" />}
          {!!missed && <Pill text="Couldn't find it" />}
          {!isInPlace(statue) && <GonePill />}
          <CautionPills statue={statue} />
        </Row>
        <Text color="textSecondary">{isInPlace(statue) ? spot : `Where it stood: ${spot}`}</Text>
        {isApproximate(statue) && (
          <Figure icon="scan-circle-outline" text={approximateHint(statue)} />
        )}
        {!!statue.visitorNote && <Figure icon="alert-circle-outline" text={statue.visitorNote} />}
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.sm, paddingRight: spacing.md },
  button: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
});
