import type { Walk } from "@statue-hunt/core/catalogue/walk";
import { useAfterPaint } from "@statue-hunt/map/afterPaint";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AfterPaint } from "@/components/ui/AfterPaint";
import { Frame } from "@/components/ui/elements";
import { Page } from "@/components/ui/Page";
import { space } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";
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
  const palette = usePalette();
  const height = Math.round(useWindowDimensions().height * MAP_SHARE_OF_HEIGHT);
  const standing = useStanding(walk);
  const { pageRef, contentRef, selection, actions } = useStopSelection(standing.nextStopId);
  const active = standing.nextStopId !== null;
  // A tap is answered in the page first; the map, and the list far below, follow a moment later.
  const mapSelection = useAfterPaint(selection);
  const listStanding = useAfterPaint(standing);
  const listActive = listStanding.nextStopId !== null;
  return (
    <>
      <Frame
        style={[styles.map, { height, backgroundColor: palette.well, borderColor: palette.line }]}
      >
        <AfterPaint>
          <WalkMap walk={walk} selection={mapSelection} actions={actions} />
        </AfterPaint>
      </Frame>
      <Page ref={pageRef} contentContainerStyle={styles.page}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {active ? (
            <ActiveWalk walk={walk} standing={standing} onAlert={actions.revealTop} />
          ) : (
            <WalkOverview walk={walk} standing={standing} />
          )}
          <AfterPaint>
            {!listActive && <WalkTheme walk={walk} />}
            <StopList walk={walk} standing={listStanding} selection={selection} actions={actions} />
            {listActive && <WalkTheme walk={walk} />}
            <WalkFooter walk={walk} />
          </AfterPaint>
        </View>
      </Page>
    </>
  );
}

const styles = StyleSheet.create({
  map: { borderBottomWidth: StyleSheet.hairlineWidth },
  page: { paddingTop: space.md },
  content: { gap: space.md },
});
