import type { Walk } from "@statue-hunt/core/catalogue/walk";
import { leftToWalk } from "@statue-hunt/core/guidance/itinerary";
import type { Standing } from "@statue-hunt/core/walks/stops";
import { formatMinutes, formatWalkingDistance } from "@statue-hunt/core/walks/wording";
import { useShallow } from "zustand/react/shallow";
import { Row } from "@/components/ui/Row";
import { useGuidance } from "@/stores/guidance";
import { Tally } from "../Tally";

export function LeftToWalk({ walk, standing }: { walk: Walk; standing: Standing }) {
  const { stops, distance, minutes } = useGuidance(
    useShallow(({ guidance }) => {
      const { metres, ...left } = leftToWalk(walk, standing, guidance?.atMetres ?? 0);
      return { ...left, distance: metres < 5 ? "0 m" : formatWalkingDistance(metres) };
    }),
  );
  return (
    <Row>
      <Tally value={`${stops}`} name={stops === 1 ? "stop left" : "stops left"} />
      <Tally value={distance} name="to walk" />
      <Tally value={formatMinutes(minutes)} name="to go" />
    </Row>
  );
}
