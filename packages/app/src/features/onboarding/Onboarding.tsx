import { useEffect, useState } from "react";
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
import { Text } from "@/components/ui/Text";
import { IconButton } from "@/components/ui/IconButton";
import { Page, pageStyles } from "@/components/ui/Page";
import { Grow, Row } from "@/components/ui/Row";
import { Toasts } from "@/components/ui/Toasts";
import { askForPosition } from "@/stores/position";
import { updateSettings } from "@/stores/records";
import { size, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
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
  const backgroundColor = useTheme().colors.background;
  const { top, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(0);
  const card = CARDS[index] ?? CARDS[0];
  const turn = (by: number) => setIndex((now) => Math.min(LAST, Math.max(0, now + by)));

  const swipe = PanResponder.create({
    onMoveShouldSetPanResponder: (_, { dx, dy }) => Math.abs(dx) > spacing.lg + Math.abs(dy),
    onPanResponderRelease: (_, { dx }) => turn(-Math.sign(dx)),
  });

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
          <Button title="Skip" variant="ghost" onPress={finish} />
        </Row>
        <Page tabIndex={0} contentContainerStyle={styles.scroll}>
          <View {...swipe.panHandlers} aria-live="polite" style={styles.card}>
            <View style={styles.picture}>{card.picture}</View>
            <View style={styles.words}>
              <Text role="heading" aria-level={1} variant="title" style={styles.centred}>
                {card.title}
              </Text>
              <Text variant="lead" color="textSecondary" style={styles.centred}>
                {card.text}
              </Text>
            </View>
          </View>
        </Page>
        <View style={pageStyles.column}>
          {index === LAST && (
            <Text variant="caption" color="textMuted" style={styles.centred}>
              Next, we ask for your location, to show how far each statue is.
            </Text>
          )}
          <Dots count={CARDS.length} current={index} />
          <Button
            title={index === LAST ? "Continue" : "Next"}
            variant="primary"
            onPress={index === LAST ? finishAndAsk : () => turn(1)}
            style={styles.onwards}
          />
        </View>
      </View>
      <Toasts />
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, outlineStyle: "solid", outlineWidth: 0 },
  bar: { padding: spacing.xs },
  scroll: { flexGrow: 1, paddingBottom: spacing.lg },
  card: { flexGrow: 1, gap: spacing.xl },
  picture: { flexGrow: 1, alignItems: "center", justifyContent: "flex-end" },
  // The same share for each card's words keeps its picture from jumping.
  words: { minHeight: "45%", gap: spacing.md },
  centred: { textAlign: "center" },
  onwards: { minHeight: size.floating },
});
