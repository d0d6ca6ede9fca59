import { listWalks } from "@statue-hunt/core/walks/listing";
import { statueById } from "@/catalogue/statues";
import { walks as allWalks } from "@/catalogue/walks";
import { Screen } from "@/components/shell/Screen";
import { AfterPaint } from "@/components/ui/AfterPaint";
import { Page } from "@/components/ui/Page";
import { useWatchPosition } from "@/stores/position";
import { useRecords } from "@/stores/records";
import { WalkCard } from "./list/WalkCard";

const CARDS_IN_VIEW = 4;

export function WalksScreen() {
  const walks = useRecords((records) => records.walks);
  useWatchPosition();
  const cards = listWalks(allWalks, walks, statueById).map((walk) => (
    <WalkCard key={walk.id} walk={walk} />
  ));
  return (
    <Screen title="Walks">
      <Page>
        {cards.slice(0, CARDS_IN_VIEW)}
        <AfterPaint>{cards.slice(CARDS_IN_VIEW)}</AfterPaint>
      </Page>
    </Screen>
  );
}
