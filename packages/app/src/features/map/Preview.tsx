import { isApproximate, isInPlace } from "@statue-hunt/core/catalogue/statue";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import { DistanceTo } from "@/components/position/DistanceTo";
import { openRadar, openStatue } from "@/services/navigation";
import { CategoryPill } from "@/components/statue/CategoryPill";
import { GonePill } from "@/components/statue/GonePill";
import { StatuePicture } from "@/components/statue/StatuePicture";
import { approximateHint } from "@/components/statue/statueWording";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Text, Heading } from "@/components/ui/Text";
import { Figure } from "@/components/ui/Figure";
import { Pill } from "@/components/ui/Pill";
import { Grow, Row } from "@/components/ui/Row";
import { useRecords } from "@/stores/records";

export function PreviewHeader({ statue }: { statue: Statue }) {
  const found = useRecords((records) => !!records.finds[statue.id]);
  return (
    <Row gap="md">
      <StatuePicture statue={statue} size={64} />
      <Grow>
        <Heading>{statue.title}</Heading>
        <Row wrap>
          <CategoryPill category={statue.category} />
          {found && <Pill tone="success" icon="checkmark" text="Found" />}
          {!isInPlace(statue) && <GonePill />}
          <DistanceTo point={statue} />
        </Row>
      </Grow>
    </Row>
  );
}

export function PreviewBody({ statue }: { statue: Statue }) {
  return (
    <>
      <Text color="textSecondary">{statue.spot ?? statue.addressHint}</Text>
      {isApproximate(statue) && (
        <Figure icon="scan-circle-outline" text={approximateHint(statue)} />
      )}
      {statue.visitorNote && <Figure icon="alert-circle-outline" text={statue.visitorNote} />}
      <ButtonRow>
        <Button title="Radar" icon="compass-outline" onPress={() => openRadar(statue.id)} />
        <Button title="Details" variant="primary" onPress={() => openStatue(statue.id)} />
      </ButtonRow>
    </>
  );
}
