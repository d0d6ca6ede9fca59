import { useEffect } from "react";
import { RecordsGate } from "@/features/data/RecordsGate";
import { DraftResumer } from "@/features/finds/DraftResumer";
import { OnboardingGate } from "@/features/onboarding/OnboardingGate";
import { GestureRoot } from "@/providers/GestureRoot";
import { SystemTheme } from "@/providers/SystemTheme";
import { dialogs } from "@/services/dialogs";
import { watchConnection } from "@/stores/connection";
import { startOfflineMaps } from "@/stores/packs";
import { ScreenStack } from "./navigators";

function Screens() {
  useEffect(() => startOfflineMaps(), []);
  return (
    <OnboardingGate>
      <ScreenStack />
      <DraftResumer />
    </OnboardingGate>
  );
}

export function RootLayout() {
  useEffect(() => watchConnection(), []);
  return (
    <GestureRoot>
      <SystemTheme>
        <RecordsGate>
          <Screens />
        </RecordsGate>
        <dialogs.Host />
      </SystemTheme>
    </GestureRoot>
  );
}
