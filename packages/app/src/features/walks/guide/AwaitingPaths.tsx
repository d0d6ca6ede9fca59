import type { Href } from "expo-router";
import { useEffect, useState } from "react";
import { loadNetwork } from "@/catalogue/network";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";

/** Stands in until the paths have loaded, which in a browser can fail on a first visit. */
export function AwaitingPaths({ title, parent }: { title: string; parent: Href }) {
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (!failed) loadNetwork().catch(() => setFailed(true));
  }, [failed]);
  return (
    <Screen title={title} parent={parent}>
      {failed && (
        <EmptyState
          icon="alert-circle"
          title="Couldn't load the walking paths"
          text="The app has not finished downloading. Connect once, and it works offline from then on."
        >
          <Button title="Retry" variant="primary" onPress={() => setFailed(false)} />
        </EmptyState>
      )}
    </Screen>
  );
}
