import { Stack } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { TabBar } from "../TabBar";

export function ScreenStack() {
  return <Stack screenOptions={{ headerShown: false }} />;
}

export function TabPages({ children }: { children: ReactNode }) {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {children}
    </Tabs>
  );
}
