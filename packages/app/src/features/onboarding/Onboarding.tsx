import { useEffect, useMemo, useState } from "react";
import {
  AccessibilityInfo,
  BackHandler,
  Modal,
  PanResponder,
  Platform,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import { Frame } from "@/components/ui/elements";
import { IconButton } from "@/components/ui/IconButton";
import { Page, pageStyles } from "@/components/ui/Page";
import { Grow, Row } from "@/components/ui/Row";
import { Toasts } from "@/components/ui/Toasts";
import { askForPosition } from "@/stores/position";
import { updateSettings } from "@/stores/records";
import { size, space } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";
import { CARDS } from "./cards";
import { Dots } from "./Dots";

const LAST = CARDS.length - 1;

const finish = () => updateSettings({ onboardingDone: true });

function finishAndAsk() {
  // Finishing comes first, because a browser's prompt can be left unanswered for good.
  void finish();
  void askForPosition();
}

export function Onboarding() {
  const backgroundColor = usePalette().page;
  const { top, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(0);
  const card = CARDS[index] ?? CARDS[0];
  const turn = (by: number) => setIndex((now) => Math.min(LAST, Math.max(0, now + by)));

  const swipe = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dx, dy }) => Math.abs(dx) > space.lg + Math.abs(dy),
        onPanResponderRelease: (_, { dx }) => turn(-Math.sign(dx)),
      }),
    [],
  );

  // Android's live regions and the browser's have no counterpart on iOS.
  useEffect(() => {
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(card.title);
  }, [card]);

  const back = () => (index === 0 && Platform.OS === "android" ? BackHandler.exitApp() : turn(-1));

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label="Welcome" onRequestClose={back}>
      {/* The frame takes the browser's first focus, which would otherwise ring Skip. */}
      <View
        tabIndex={-1}
        style={[styles.frame, { backgroundColor, paddingTop: top, paddingBottom: bottom }]}
      >
        <Row style={[pageStyles.column, styles.bar]}>
          {index > 0 && <IconButton icon="arrow-back" label="Previous" onPress={back} />}
          <Grow />
          <Button title="Skip" look="bare" onPress={finish} />
        </Row>
        <Page tabIndex={0} contentContainerStyle={styles.scroll}>
          <View {...swipe.panHandlers} aria-live="polite" style={styles.card}>
            <Frame style={styles.picture}>{card.picture}</Frame>
            <Frame style={styles.words}>
              <Copy role="heading" aria-level={1} kind="title" style={styles.centred}>
                {card.title}
              </Copy>
              <Copy kind="lead" colour="inkSoft" style={styles.centred}>
                {card.text}
              </Copy>
            </Frame>
          </View>
        </Page>
        <Frame style={pageStyles.column}>
          {index === LAST && (
            <Copy kind="caption" colour="inkQuiet" style={styles.centred}>
              Next, we ask for your location, to show how far each statue is.
            </Copy>
          )}
          <Dots count={CARDS.length} current={index} />
          <Button
            title={index === LAST ? "Continue" : "Next"}
            look="main"
            onPress={index === LAST ? finishAndAsk : () => turn(1)}
            style={styles.onwards}
          />
        </Frame>
      </View>
      <Toasts />
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, outlineStyle: "solid", outlineWidth: 0 },
  bar: { padding: space.xs },
  scroll: { flexGrow: 1, paddingBottom: space.lg },
  card: { flexGrow: 1, gap: space.xl },
  picture: { flexGrow: 1, alignItems: "center", justifyContent: "flex-end" },
  // The same share for each card's words keeps its picture from jumping.
  words: { minHeight: "45%", gap: space.md },
  centred: { textAlign: "center" },
  onwards: { minHeight: size.floating },
});
