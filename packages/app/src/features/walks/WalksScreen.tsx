import { listWalks } from "@statue-hunt/core/walks/listing";
import { statueById } from "@/catalogue/statues";
import { walks as allWalks } from "@/catalogue/walks";
import { PositionWatch } from "@/components/position/PositionWatch";
import { Screen } from "@/components/layout/Screen";
import { Page } from "@/components/ui/Page";
import { useRecords } from "@/stores/records";
import { WalkCard } from "./list/WalkCard";

export function WalksScreen() {
  const walks = useRecords((records) => records.walks);
  const finds = useRecords((records) => records.finds);
  const cards = listWalks(allWalks, walks, statueById).map((walk) => (
    <WalkCard key={walk.id} walk={walk} progress={walks[walk.id]} finds={finds} />
  ));
  return (
    <Screen title="Walks">
      <PositionWatch />
      <Page>{cards}</Page>
    </Screen>
  );
}
