import type { Walk } from "@statue-hunt/core/catalogue/walk";
import { leftToWalk } from "@statue-hunt/core/guidance/itinerary";
import type { Standing } from "@statue-hunt/core/walks/stops";
import { formatMinutes } from "@statue-hunt/core/walks/wording";
import { useShallow } from "zustand/react/shallow";
import { Row } from "@/components/ui/Row";
import { useGuidance } from "@/stores/guidance";
import { Tally } from "../Tally";

export function LeftToWalk({ walk, standing }: { walk: Walk; standing: Standing }) {
  const { stops, km, minutes } = useGuidance(
    useShallow(({ guidance }) => {
      const { metres, ...left } = leftToWalk(walk, standing, guidance?.atMetres ?? 0);
      return { ...left, km: (metres / 1000).toFixed(1) };
    }),
  );
  return (
    <Row>
      <Tally value={`${stops}`} name={stops === 1 ? "stop left" : "stops left"} />
      <Tally value={`${km} km`} name="to walk" />
      <Tally value={formatMinutes(minutes)} name="to go" />
    </Row>
  );
}
