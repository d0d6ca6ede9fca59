import { useIsFocused } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { Covered } from "@/components/ui/Covered";
import { TabBar, TABS } from "./TabBar";

/** In a browser the router only puts a tab behind the others, where the keyboard still reaches it. */
function TabPage({ children }: { children: ReactNode }) {
  return <Covered covered={!useIsFocused()}>{children}</Covered>;
}

export function TabsLayout() {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
