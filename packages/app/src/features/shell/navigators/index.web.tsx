// The router keeps the state. Its own views are replaced, since their headers and transitions
// go unused here, and a screen that they hide has to be laid out afresh on return.
import { Stack } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { TabBar } from "../TabBar";
import { Pile } from "./Pile.web";

export function ScreenStack() {
  return <Stack layout={(navigator) => <Pile {...navigator} />} />;
}

export function TabPages({ children }: { children: ReactNode }) {
  return (
    <Tabs
      layout={(navigator) => (
        <>
          <Pile {...navigator} />
          <TabBar {...navigator} />
        </>
      )}
    >
      {children}
    </Tabs>
  );
}
