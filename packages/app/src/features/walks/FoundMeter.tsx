import type { Standing } from "@statue-hunt/core/walks/stops";
import { Text } from "@/components/ui/Text";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Grow, Row } from "@/components/ui/Row";

export function FoundMeter({ standing: { found, required } }: { standing: Standing }) {
  return (
    <Row>
      <Grow>
        <ProgressBar share={found / required} label="Stops found" />
      </Grow>
      <Text variant="caption" color="textSecondary">{`${found}/${required}`}</Text>
    </Row>
  );
}
