import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Copy } from "@/components/ui/Copy";
import { Frame } from "@/components/ui/elements";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Tappable } from "@/components/ui/Tappable";
import { size, space } from "@/theme/measures";
import { LARGEST_IN_BAR } from "@/theme/typeScale";
import { usePalette } from "@/theme/usePalette";

export const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: "index", title: "Map", icon: "map-outline" },
  { name: "walks", title: "Walks", icon: "walk-outline" },
  { name: "finds", title: "My Finds", icon: "images-outline" },
  { name: "badges", title: "Badges", icon: "ribbon-outline" },
  { name: "more", title: "More", icon: "ellipsis-horizontal-circle-outline" },
];

interface TabBarProps {
  state: { index: number; routes: readonly { name: string }[] };
  navigation: { navigate(name: string): void };
}

export function TabBar({ state, navigation }: TabBarProps) {
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  const current = state.routes[state.index]?.name;
  return (
    <Frame
      role="navigation"
      style={[
        styles.bar,
        { backgroundColor: palette.panel, borderColor: palette.line, paddingBottom: insets.bottom },
      ]}
    >
      <Frame role="tablist" style={styles.tabs}>
        {TABS.map(({ name, title, icon }) => {
          const chosen = name === current;
          const colour = chosen ? "accentInk" : "inkQuiet";
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={chosen}
              label={title}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Frame style={[styles.icon, chosen && { backgroundColor: palette.accentWash }]}>
                <Icon name={icon} size={22} colour={colour} />
              </Frame>
              <Copy
                kind="caption"
                colour={colour}
                maxFontSizeMultiplier={LARGEST_IN_BAR}
                style={styles.label}
              >
                {title}
              </Copy>
            </Tappable>
          );
        })}
      </Frame>
    </Frame>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { flexDirection: "row", width: "100%", maxWidth: size.column, alignSelf: "center" },
  tab: { flex: 1, alignItems: "center", gap: space.hair, paddingVertical: space.xs },
  icon: { paddingHorizontal: space.md, paddingVertical: space.hair, borderRadius: space.lg },
  label: { textAlign: "center" },
});
