import { listWalks } from "@statue-hunt/core/walks/listing";
import { useShallow } from "zustand/react/shallow";
import { statueById } from "@/catalogue/statues";
import { Screen } from "@/components/layout/Screen";
import { PositionWatch } from "@/components/position/PositionWatch";
import { Page } from "@/components/ui/Page";
import { usePosition } from "@/stores/position";
import { useRecords } from "@/stores/records";
import { WalkCard } from "./list/WalkCard";
import { themedWalks } from "./useWalk";

export function WalksScreen() {
  const progress = useRecords((records) => records.walks);
  const walks = usePosition(
    useShallow(({ fix }) => listWalks(themedWalks, progress, statueById, fix)),
  );
  return (
    <Screen title="Walks">
      <PositionWatch />
      <Page>
        {walks.map((walk) => (
          <WalkCard key={walk.id} walk={walk} />
        ))}
      </Page>
    </Screen>
  );
}
