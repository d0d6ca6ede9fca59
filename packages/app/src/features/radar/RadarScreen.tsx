import type { Statue } from "@statue-hunt/core/catalogue/types";
import { useLocalSearchParams } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { type ScrollView, StyleSheet, View } from "react-native";
import { statueById } from "@/catalogue/statues";
import { CompassWatch } from "@/components/position/CompassWatch";
import { PositionNotice } from "@/components/position/PositionNotice";
import { PositionWatch } from "@/components/position/PositionWatch";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { CouldNotFindButton } from "@/components/marks/CouldNotFindButton";
import { LookFor } from "@/components/statue/LookFor";
import { Text, Heading } from "@/components/ui/Text";
import { Page } from "@/components/ui/Page";
import { useLeaveWhenFound } from "@/hooks/useLeaveWhenFound";
import { useStayAwake } from "@/hooks/useStayAwake";
import { camera } from "@/services/camera";
import { askForCompass, useCompass } from "@/stores/compass";
import { askForPosition, givesFixes, usePosition } from "@/stores/position";
import { spacing } from "@/theme/tokens";
import { ApproachBar } from "./ApproachBar";
import { CameraScope } from "./CameraScope";
import { CompassNotice } from "./CompassNotice";
import { DialScope } from "./DialScope";
import { PinNotice } from "./PinNotice";
import { type CameraMode, RadarControls } from "./RadarControls";
import { useLookingRange } from "./useApproach";

export function RadarScreen() {
  const statue = statueById.get(useLocalSearchParams<{ id: string }>().id);
  if (!statue) return <NotFoundScreen what="statue" />;
  return (
    <Screen title="Radar" parent={`/statue/${statue.id}`}>
      <PositionWatch />
      <Hunt key={statue.id} statue={statue} />
      <ApproachBar statue={statue} />
    </Screen>
  );
}

function Hunt({ statue }: { statue: Statue }) {
  useLeaveWhenFound(statue.id);
  const access = usePosition((state) => state.access);
  useEffect(() => {
    if (access === "unasked") void askForPosition();
  }, [access]);
  const page = useRef<ScrollView>(null);

  return (
    <Page ref={page} contentContainerStyle={styles.page}>
      <View>
        <Heading variant="title">{statue.title}</Heading>
        <Text color="textSecondary">{statue.addressHint}</Text>
      </View>
      <PinNotice statue={statue} />
      {access &&
        (givesFixes(access) ? (
          <Instruments
            statue={statue}
            showScope={() => page.current?.scrollTo({ y: 0, animated: false })}
          />
        ) : (
          <>
            <PositionNotice />
            <LookFor statue={statue} />
          </>
        ))}
      <CouldNotFindButton statue={statue} />
    </Page>
  );
}

function Instruments({ statue, showScope }: { statue: Statue; showScope(): void }) {
  useStayAwake();
  const compassAccess = useCompass((state) => state.access);
  useEffect(() => void askForCompass(), []);
  const looking = useLookingRange(statue);
  const [mode, setMode] = useState<CameraMode>("off");

  async function toggleCamera() {
    if (mode === "on") return setMode("off");
    const access = await camera.ask();
    setMode(access === "granted" ? "on" : access);
    // On a short screen the switch is far below the picture that it turns on.
    if (access === "granted") showScope();
  }

  return (
    <>
      {compassAccess && <CompassWatch />}
      {mode === "on" ? (
        <CameraScope statue={statue} onError={() => setMode("missing")} />
      ) : (
        <DialScope statue={statue} />
      )}
      <PositionNotice />
      {looking && <LookFor statue={statue} />}
      <CompassNotice upright={mode === "on"} />
      <RadarControls cameraMode={mode} onToggleCamera={toggleCamera} />
    </>
  );
}

const styles = StyleSheet.create({
  // The dial takes the spare height, and the bar underneath already clears the home bar.
  page: { flexGrow: 1, paddingBottom: spacing.md },
});
