import { usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { statueById } from "@/catalogue/statues";
import { openLog } from "@/services/navigation";
import { clearPhotoCaches } from "@/services/photoFiles";
import { latestDraft } from "@/stores/drafts";

/** Reopens the form that was open when the app was closed, unless a link leads elsewhere. */
export function DraftResumer() {
  const pathname = usePathname();
  const resume = useEffectEvent((statueId: string) => {
    if (pathname === "/" && statueById.has(statueId)) openLog(statueId);
  });
  useEffect(() => {
    // A photo that was being added then has left its original, location tags and all, in a cache.
    void clearPhotoCaches();
    void latestDraft().then((draft) => draft && resume(draft.statueId));
  }, []);
  return null;
}
