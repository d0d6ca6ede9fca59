import { listWalks } from "@statue-hunt/core/walks/listing";
import { statueById } from "@/catalogue/statues";
import { walks as allWalks } from "@/catalogue/walks";
import { PositionWatch } from "@/components/position/PositionWatch";
import { Screen } from "@/components/layout/Screen";
import { AfterPaint } from "@/components/ui/AfterPaint";
import { Page } from "@/components/ui/Page";
import { useRecordsBehind } from "@/hooks/useRecordsBehind";
import { WalkCard } from "./list/WalkCard";

const CARDS_DRAWN_FIRST = 3;

export function WalksScreen() {
  const walks = useRecordsBehind("walks");
  const finds = useRecordsBehind("finds");
  const cards = listWalks(allWalks, walks, statueById).map((walk) => (
    <WalkCard key={walk.id} walk={walk} progress={walks[walk.id]} finds={finds} />
  ));
  return (
    <Screen title="Walks">
      <PositionWatch />
      <Page>
        {cards.slice(0, CARDS_DRAWN_FIRST)}
        <AfterPaint>{cards.slice(CARDS_DRAWN_FIRST)}</AfterPaint>
      </Page>
    </Screen>
  );
}
