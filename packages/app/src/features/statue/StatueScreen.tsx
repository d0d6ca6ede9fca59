import { isInPlace } from "@statue-hunt/core/catalogue/statue";
import { useLocalSearchParams } from "expo-router";
import { View } from "react-native";
import { useStatueTexts } from "@/catalogue/statueTexts";
import { statueById } from "@/catalogue/statues";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { CouldNotFindButton } from "@/components/marks/CouldNotFindButton";
import { PositionWatch } from "@/components/position/PositionWatch";
import { HuntButtons } from "@/components/statue/HuntButtons";
import { LookFor } from "@/components/statue/LookFor";
import { MapsAppButton } from "@/components/statue/MapsAppButton";
import { Button } from "@/components/ui/Button";
import { Page } from "@/components/ui/Page";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { FindSummary } from "@/features/finds/FindSummary";
import { openDirections } from "@/services/navigation";
import { useRecords } from "@/stores/records";
import { StatueHeader } from "./StatueHeader";
import { StatueLinks } from "./StatueLinks";
import { StatuePlace } from "./StatuePlace";

export function StatueScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const statue = statueById.get(id);
  const find = useRecords((records) => statue && records.finds[statue.id]);
  const description = useStatueTexts()?.get(id)?.description;
  if (!statue) return <NotFoundScreen what="statue" />;
  return (
    <Screen title="Statue" parent="/">
      <PositionWatch />
      <Page>
        <StatueHeader statue={statue} find={find} />
        <LookFor statue={statue} withAddress />
        {isInPlace(statue) && (
          <Button
            title="Take me there"
            icon="navigate"
            variant="primary"
            onPress={() => openDirections(id)}
          />
        )}
        <HuntButtons statueId={id} found={!!find} quiet />
        <View>
          <MapsAppButton statue={statue} />
          <CouldNotFindButton statue={statue} />
        </View>
        {find && <FindSummary find={find} />}
        {description && (
          <Section title="The story">
            <Text>{description}</Text>
          </Section>
        )}
        <StatuePlace statue={statue} found={!!find} />
        <StatueLinks statue={statue} />
      </Page>
    </Screen>
  );
}
