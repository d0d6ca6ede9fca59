import type { Walk } from "@statue-hunt/core/catalogue/walk";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AfterPaint } from "@/components/map/AfterPaint";
import { Page } from "@/components/ui/Page";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { ActiveWalk } from "../active/ActiveWalk";
import { useStanding } from "./useStanding";
import { StopList } from "./StopList";
import { useStopSelection } from "./useStopSelection";
import { WalkFooter } from "./WalkFooter";
import { WalkMap } from "./WalkMap";
import { WalkOverview } from "./WalkOverview";
import { WalkTheme } from "./WalkTheme";

const MAP_SHARE_OF_HEIGHT = 0.38;

/** The map stays in place, so that it can answer whatever is picked in the page under it. */
export function WalkDetail({ walk }: { walk: Walk }) {
  const { colors } = useTheme();
  const height = Math.round(useWindowDimensions().height * MAP_SHARE_OF_HEIGHT);
  const standing = useStanding(walk);
  const { pageRef, contentRef, selection, actions } = useStopSelection(standing.nextStopId);
  const active = standing.nextStopId !== null;
  return (
    <>
      <View
        style={[
          styles.map,
          { height, backgroundColor: colors.surfaceMuted, borderColor: colors.border },
        ]}
      >
        <AfterPaint>
          <WalkMap walk={walk} selection={selection} actions={actions} />
        </AfterPaint>
      </View>
      <Page ref={pageRef} contentContainerStyle={styles.page}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {active ? (
            <ActiveWalk walk={walk} standing={standing} onAlert={actions.revealTop} />
          ) : (
            <WalkOverview walk={walk} standing={standing} />
          )}

          {!active && <WalkTheme walk={walk} />}
          <StopList walk={walk} standing={standing} selection={selection} actions={actions} />
          {active && <WalkTheme walk={walk} />}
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
