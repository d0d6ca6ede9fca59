import { router } from "expo-router";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { Screen } from "./Screen";

export function NotFoundScreen({ what = "page" }: { what?: "page" | "statue" | "walk" }) {
  return (
    <Screen title="Not found" parent="/">
      <Page>
        <EmptyState
          icon="help-circle-outline"
          title={`This ${what} is not in the guide`}
          text="The link may be mistyped, or meant for another version of the app."
        >
          <Button title="Open the map" variant="primary" onPress={() => router.dismissTo("/")} />
        </EmptyState>
      </Page>
    </Screen>
  );
}
