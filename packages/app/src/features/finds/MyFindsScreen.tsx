import { router } from "expo-router";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { useRecords } from "@/stores/records";
import { FindsGrid } from "./FindsGrid";
import { RecoveredPhotos } from "./RecoveredPhotos";

export function MyFindsScreen() {
  const finds = useRecords((records) => records.finds);
  return (
    <Screen title="My Finds">
      {Object.keys(finds).length > 0 ? (
        <FindsGrid finds={finds} />
      ) : (
        <Page>
          <EmptyState icon="footsteps-outline" text="No finds yet. Open the map and start hunting.">
            <Button title="Open the map" variant="primary" onPress={() => router.navigate("/")} />
          </EmptyState>
          <RecoveredPhotos />
        </Page>
      )}
    </Screen>
  );
}
