import { listWalks } from "@statue-hunt/core/walks/listing";
import { useShallow } from "zustand/react/shallow";
import { statueById } from "@/catalogue/statues";
import { Screen } from "@/components/layout/Screen";
import { PositionWatch } from "@/components/position/PositionWatch";
import { Page } from "@/components/ui/Page";
import { Section } from "@/components/ui/Section";
import { usePosition } from "@/stores/position";
import { useRecords } from "@/stores/records";
import { WalkCard } from "./list/WalkCard";
import { MakeWalkCard } from "./made/MakeWalkCard";
import { MyWalks } from "./made/MyWalks";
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
        <MakeWalkCard />
        <MyWalks />
        <Section title="Themed walks" count={walks.length}>
          {walks.map((walk) => (
            <WalkCard key={walk.id} walk={walk} />
          ))}
        </Section>
      </Page>
    </Screen>
  );
}
