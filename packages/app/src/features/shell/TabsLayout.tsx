import { Tabs } from "expo-router/js-tabs";
import { TabPages } from "./navigators";
import { TABS } from "./TabBar";

export function TabsLayout() {
  return (
    <TabPages>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </TabPages>
  );
}
