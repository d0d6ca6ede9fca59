import { isAvailable } from "@statue-hunt/core/walks/stops";
import { useLocalSearchParams } from "expo-router";
import { statueById } from "@/catalogue/statues";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { PositionWatch } from "@/components/position/PositionWatch";
import { useNetwork } from "@/catalogue/network";
import { useRecords } from "@/stores/records";
import { WalkDetail } from "./detail/WalkDetail";
import { ActiveWalk } from "./guide/ActiveWalk";
import { AwaitingPaths } from "./guide/AwaitingPaths";
import { useWalk } from "./useWalk";

function WalkById({ id }: { id: string }) {
  const walk = useWalk(id);
  const network = useNetwork();
  const isActive = useRecords(({ walks }) => walks[id]?.state === "ACTIVE");
  const isMade = useRecords(({ madeWalks }) => madeWalks[id]?.id === id);
  if (!network && (isActive || isMade)) return <AwaitingPaths title="Walk" parent="/walks" />;
  if (!walk || !isAvailable(walk, statueById)) return <NotFoundScreen what="walk" />;
  if (isActive && network) return <ActiveWalk walk={walk} network={network} />;
  return (
    <Screen title="Walk" parent="/walks">
      <WalkDetail walk={walk} />
    </Screen>
  );
}

export function WalkScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <PositionWatch />
      <WalkById key={id} id={id} />
    </>
  );
}
