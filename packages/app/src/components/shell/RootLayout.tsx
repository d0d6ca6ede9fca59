import { Stack } from "expo-router";
import { useEffect } from "react";
import { RecordsGate } from "@/components/data/RecordsGate";
import { DraftResumer } from "@/components/finds/DraftResumer";
import { OnboardingGate } from "@/components/onboarding/OnboardingGate";
import { Toasts } from "@/components/ui/Toasts";
import { GestureRoot } from "@/providers/GestureRoot";
import { NavigationTheme } from "@/providers/NavigationTheme";
import { dialogs } from "@/services/dialogs";
import { watchConnection } from "@/stores/connection";
import { startOfflineMaps } from "@/stores/packs";

function Screens() {
  useEffect(() => startOfflineMaps(), []);
  return (
    <OnboardingGate>
      <Stack screenOptions={{ headerShown: false }} />
      <DraftResumer />
    </OnboardingGate>
  );
}

export function RootLayout() {
  useEffect(() => watchConnection(), []);
  return (
    <GestureRoot>
      <NavigationTheme>
        <RecordsGate>
          <Screens />
        </RecordsGate>
        <Toasts />
        <dialogs.Host />
      </NavigationTheme>
    </GestureRoot>
  );
}
