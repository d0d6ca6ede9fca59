import type { ReactNode } from "react";
import { Covered } from "@/components/ui/Covered";
import { Toasts } from "@/components/ui/Toasts";
import { useRecords } from "@/stores/records";
import { Onboarding } from "./Onboarding";

/** Covers the app instead of redirecting, so the map loads meanwhile and a link keeps its target. */
export function OnboardingGate({ children }: { children: ReactNode }) {
  const done = useRecords((records) => records.settings.onboardingDone);
  return (
    <>
      <Covered covered={!done}>{children}</Covered>
      {/* Onboarding would hide these toasts, so it shows them itself. */}
      {done ? <Toasts /> : <Onboarding />}
    </>
  );
}
