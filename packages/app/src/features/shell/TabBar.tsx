import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "@/components/ui/Text";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Pressable } from "@/components/ui/Pressable";
import { size, spacing } from "@/theme/tokens";
import { LARGEST_IN_BAR } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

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
  const { colors } = useTheme();
  const current = state.routes[state.index]?.name;
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, title, icon }) => {
          const chosen = name === current;
          const color = chosen ? "primaryText" : "textMuted";
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={chosen}
              label={title}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.icon, chosen && { backgroundColor: colors.primaryMuted }]}>
                <Icon name={icon} size={22} color={color} />
              </View>
              <Text
                variant="caption"
                color={color}
                maxFontSizeMultiplier={LARGEST_IN_BAR}
                style={styles.label}
              >
                {title}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { flexDirection: "row", width: "100%", maxWidth: size.column, alignSelf: "center" },
  tab: { flex: 1, alignItems: "center", gap: spacing.xxs, paddingVertical: spacing.xs },
  icon: { paddingHorizontal: spacing.md, paddingVertical: spacing.xxs, borderRadius: spacing.lg },
  label: { textAlign: "center" },
});
