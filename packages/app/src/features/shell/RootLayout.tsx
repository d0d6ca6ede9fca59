import { Stack } from "expo-router";
import { useEffect } from "react";
import { RecordsGate } from "@/features/data/RecordsGate";
import { DraftResumer } from "@/features/finds/DraftResumer";
import { OnboardingGate } from "@/features/onboarding/OnboardingGate";
import { GestureRoot } from "@/providers/GestureRoot";
import { ThemeProvider } from "@/providers/ThemeProvider";
import { watchConnection } from "@/stores/connection";
import { startOfflineMaps } from "@/stores/packs";
import { DialogHost } from "./DialogHost";

function Screens() {
  useEffect(() => startOfflineMaps(), []);
  return (
    <OnboardingGate>
      {/* From iOS 26, a swipe anywhere would go back, even one that pans a walk's map. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
      <DraftResumer />
    </OnboardingGate>
  );
}

export function RootLayout() {
  useEffect(() => watchConnection(), []);
  return (
    <GestureRoot>
      <ThemeProvider>
        <RecordsGate>
          <Screens />
        </RecordsGate>
        <DialogHost />
      </ThemeProvider>
    </GestureRoot>
  );
}
