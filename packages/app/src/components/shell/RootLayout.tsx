import { Stack } from "expo-router";
import { useEffect } from "react";
import { Toasts } from "@/components/ui/Toasts";
import { GestureRoot } from "@/providers/GestureRoot";
import { NavigationTheme } from "@/providers/NavigationTheme";
import { dialogs } from "@/services/dialogs";
import { watchConnection } from "@/stores/connection";

export function RootLayout() {
  useEffect(() => watchConnection(), []);
  return (
    <GestureRoot>
      <NavigationTheme>
        <Stack screenOptions={{ headerShown: false }} />
        <Toasts />
        <dialogs.Host />
      </NavigationTheme>
    </GestureRoot>
  );
}
