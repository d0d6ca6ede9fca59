import { Fragment, type ReactNode, useDeferredValue, useEffect } from "react";
import { followOtherTabs, loadRecords, useLaunch } from "@/stores/launch";
import { RecoveryScreen } from "./RecoveryScreen";

/** Holds the app back until the records are read, so that nothing acts on an empty log. */
export function RecordsGate({ children }: { children: ReactNode }) {
  // Deferred, the first render of the whole app is done in slices that never block input.
  const { launch, restarts } = useDeferredValue(useLaunch());
  useEffect(() => {
    const stop = followOtherTabs();
    void loadRecords();
    return stop;
  }, []);

  if (launch.stage === "loading") return null;
  if (launch.stage !== "ready") return <RecoveryScreen launch={launch} />;
  return <Fragment key={restarts}>{children}</Fragment>;
}
