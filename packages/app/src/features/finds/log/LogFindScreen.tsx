import type { Statue } from "@statue-hunt/core/catalogue/types";
import { useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { statueById } from "@/catalogue/statues";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { openFindSession } from "./findSession";
import { hasDraft, loadDraft } from "@/stores/drafts";
import { FindForm } from "./FindForm";

function Visit({ statue }: { statue: Statue }) {
  // Only a draft has to be waited for, since its photos are checked on the device.
  const [session, setSession] = useState(() =>
    hasDraft(statue.id) ? null : openFindSession(statue, null),
  );
  useEffect(() => {
    if (!session)
      void loadDraft(statue.id).then((draft) => setSession(openFindSession(statue, draft)));
  }, [session, statue]);

  return (
    <Screen title={session?.opened ? "Edit my find" : "Log a find"} parent={`/statue/${statue.id}`}>
      {session && <FindForm session={session} />}
    </Screen>
  );
}

export function LogFindScreen() {
  const statue = statueById.get(useLocalSearchParams<{ id: string }>().id);
  return statue ? <Visit key={statue.id} statue={statue} /> : <NotFoundScreen what="statue" />;
}
