import { Stack } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { TabBar } from "../TabBar";

export function ScreenStack() {
  // From iOS 26, a swipe anywhere would go back, even one that pans a walk's map.
  return <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />;
}

export function TabPages({ children }: { children: ReactNode }) {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {children}
    </Tabs>
  );
}
