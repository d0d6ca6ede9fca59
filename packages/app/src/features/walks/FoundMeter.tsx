import type { Standing } from "@statue-hunt/core/walks/stops";
import { Copy } from "@/components/ui/Copy";
import { Meter } from "@/components/ui/Meter";
import { Grow, Row } from "@/components/ui/Row";

export function FoundMeter({ standing: { found, required } }: { standing: Standing }) {
  return (
    <Row>
      <Grow>
        <Meter share={found / required} label="Stops found" />
      </Grow>
      <Copy kind="caption" colour="inkSoft">{`${found}/${required}`}</Copy>
    </Row>
  );
}
