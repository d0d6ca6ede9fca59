import type { RoutedWalk } from "@statue-hunt/core/walks/routedWalk";
import { useRef, useState } from "react";
import { type ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { AfterPaint } from "@/components/map/AfterPaint";
import { Page } from "@/components/ui/Page";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { RouteMap } from "../RouteMap";
import { AboutWalk, WalkFooter } from "./AboutWalk";
import { StopList } from "./StopList";
import { WalkOverview } from "./WalkOverview";

const MAP_SHARE_OF_HEIGHT = 0.38;

/** A walk that is not under way. Its map stays in place, to answer what is picked in the page. */
export function WalkDetail({ walk }: { walk: RoutedWalk }) {
  const { colors } = useTheme();
  const height = Math.round(useWindowDimensions().height * MAP_SHARE_OF_HEIGHT);
  const page = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [selection, select] = useState<{ id: string | null; onMap: boolean }>({
    id: null,
    onMap: false,
  });

  function reveal(row: View) {
    if (content.current)
      row.measureLayout(content.current, (_x, y) => page.current?.scrollTo({ y, animated: false }));
  }
  return (
    <>
      <View
        style={[
          styles.map,
          { height, backgroundColor: colors.surfaceMuted, borderColor: colors.border },
        ]}
      >
        <AfterPaint>
          <RouteMap
            walk={walk}
            selectedId={selection.id}
            closeUpId={selection.onMap ? null : selection.id}
            onPressStop={(id) => select({ id, onMap: true })}
          />
        </AfterPaint>
      </View>
      <Page ref={page} contentContainerStyle={styles.page}>
        <View ref={content} collapsable={false} style={styles.content}>
          <WalkOverview walk={walk} />
          {walk.theme && <AboutWalk theme={walk.theme} />}
          <StopList
            walk={walk}
            selectedId={selection.id}
            onSelect={(id) => select({ id, onMap: false })}
            onShown={selection.onMap ? reveal : undefined}
          />
          <WalkFooter walk={walk} />
        </View>
      </Page>
    </>
  );
}

const styles = StyleSheet.create({
  map: { borderBottomWidth: StyleSheet.hairlineWidth },
  page: { paddingTop: spacing.md },
  content: { gap: spacing.md },
});
