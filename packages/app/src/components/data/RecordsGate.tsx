import { type ReactNode, useEffect } from "react";
import { followOtherTabs, loadRecords, useLaunch } from "@/stores/launch";
import { RecoveryScreen } from "./RecoveryScreen";

/** Holds the app back until the records are read, so that nothing acts on an empty log. */
export function RecordsGate({ children }: { children: ReactNode }) {
  const launch = useLaunch();
  useEffect(() => {
    const stop = followOtherTabs();
    void loadRecords();
    return stop;
  }, []);

  if (launch.stage === "loading") return null;
  return launch.stage === "ready" ? children : <RecoveryScreen launch={launch} />;
}
