import { isAvailable } from "@statue-hunt/core/walks/stops";
import { useLocalSearchParams } from "expo-router";
import { statueById } from "@/catalogue/statues";
import { walkById } from "@/catalogue/walks";
import { PositionWatch } from "@/components/position/PositionWatch";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { useRecords } from "@/stores/records";
import { WalkDetail } from "./detail/WalkDetail";

export function WalkScreen() {
  const walk = walkById.get(useLocalSearchParams<{ id: string }>().id);
  const active = useRecords(({ walks }) => walk && walks[walk.id]?.state === "ACTIVE");
  if (!walk || !isAvailable(walk, statueById)) return <NotFoundScreen what="walk" />;
  return (
    <Screen title={active ? walk.title : "Walk"} parent="/walks">
      <PositionWatch />
      <WalkDetail key={walk.id} walk={walk} />
    </Screen>
  );
}
