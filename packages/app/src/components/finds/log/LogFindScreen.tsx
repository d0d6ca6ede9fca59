import { useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { statueById } from "@/catalogue/statues";
import { NotFoundScreen } from "@/components/shell/NotFoundScreen";
import { Screen } from "@/components/shell/Screen";
import { type FindSession, openFindSession } from "./findSession";
import { FindForm } from "./FindForm";

export function LogFindScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const statue = statueById.get(id);
  const [session, setSession] = useState<FindSession>();

  useEffect(() => {
    if (statue) void openFindSession(statue).then(setSession);
  }, [statue]);

  if (!statue) return <NotFoundScreen what="statue" />;
  return (
    <Screen title={session?.opened ? "Edit my find" : "Log a find"} parent={`/statue/${id}`}>
      {session?.statue === statue && <FindForm session={session} />}
    </Screen>
  );
}
