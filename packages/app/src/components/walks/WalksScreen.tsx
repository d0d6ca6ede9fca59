import { listWalks } from "@statue-hunt/core/walks/listing";
import { useDeferredValue } from "react";
import { statueById } from "@/catalogue/statues";
import { walks as allWalks } from "@/catalogue/walks";
import { PositionWatch } from "@/components/position/PositionWatch";
import { Screen } from "@/components/shell/Screen";
import { AfterPaint } from "@/components/ui/AfterPaint";
import { Page } from "@/components/ui/Page";
import { useFindsBehind } from "@/hooks/useFindsBehind";
import { useRecords } from "@/stores/records";
import { WalkCard } from "./list/WalkCard";

const CARDS_DRAWN_FIRST = 3;

export function WalksScreen() {
  // This list is usually behind the walk that changes them, so it need not keep that one waiting.
  const walks = useDeferredValue(useRecords((records) => records.walks));
  const finds = useFindsBehind();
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
