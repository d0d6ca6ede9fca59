import { useEffect, useEffectEvent } from "react";
import { goBack } from "@/services/navigation";
import type { UseBrowserBack } from "./types";

/** Where a browser will not hold the step back, the draft stays, and returns with the form. */
export const useBrowserBack: UseBrowserBack = (unsaved, discard) => {
  const onNavigate = useEffectEvent((event: NavigateEvent) => {
    if (event.navigationType !== "traverse") return;
    if (!unsaved) return discard();
    if (!event.cancelable) return;
    event.preventDefault();
    goBack();
  });

  useEffect(() => {
    window.navigation?.addEventListener("navigate", onNavigate);
    return () => window.navigation?.removeEventListener("navigate", onNavigate);
  }, []);
};
