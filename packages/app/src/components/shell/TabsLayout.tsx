import { Tabs } from "expo-router/js-tabs";
import { Icon, type IconName } from "@/components/ui/Icon";
import { usePalette } from "@/theme/usePalette";

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: "index", title: "Map", icon: "map-outline" },
  { name: "walks", title: "Walks", icon: "walk-outline" },
  { name: "finds", title: "My Finds", icon: "images-outline" },
  { name: "badges", title: "Badges", icon: "ribbon-outline" },
  { name: "more", title: "More", icon: "ellipsis-horizontal-circle-outline" },
];

export function TabsLayout() {
  const palette = usePalette();
  return (
    <Tabs screenOptions={{ headerShown: false, tabBarInactiveTintColor: palette.inkQuiet }}>
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ color, size }) => <Icon name={icon} size={size} tint={color} />,
          }}
        />
      ))}
    </Tabs>
  );
}
