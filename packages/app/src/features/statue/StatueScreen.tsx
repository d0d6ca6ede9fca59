import { useLocalSearchParams } from "expo-router";
import { descriptionById } from "@/catalogue/descriptions";
import { statueById } from "@/catalogue/statues";
import { PositionWatch } from "@/components/position/PositionWatch";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { Text } from "@/components/ui/Text";
import { Page } from "@/components/ui/Page";
import { Section } from "@/components/ui/Section";
import { FindSummary } from "@/features/finds/FindSummary";
import { useRecords } from "@/stores/records";
import { HuntButtons } from "@/components/statue/HuntButtons";
import { MapsAppButton } from "@/components/statue/MapsAppButton";
import { StatueHero } from "./StatueHero";
import { StatueLinks } from "./StatueLinks";
import { StatuePlace } from "./StatuePlace";

export function StatueScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const statue = statueById.get(id);
  const find = useRecords((records) => statue && records.finds[statue.id]);
  if (!statue) return <NotFoundScreen what="statue" />;
  return (
    <Screen title="Statue" parent="/">
      <PositionWatch />
      <Page>
        <StatueHero statue={statue} find={find} />
        <HuntButtons statueId={statue.id} found={!!find} />
        <MapsAppButton statue={statue} />
        {find && <FindSummary find={find} />}
        <Section title="The story">
          <Text>{descriptionById.get(statue.id)}</Text>
        </Section>

        <StatuePlace statue={statue} found={!!find} />
        <StatueLinks statue={statue} />
      </Page>
    </Screen>
  );
}
