import type { Statue } from "@statue-hunt/core/catalogue/types";
import { useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { statueById } from "@/catalogue/statues";
import { CompassWatch } from "@/components/position/CompassWatch";
import { PositionNotice } from "@/components/position/PositionNotice";
import { PositionWatch } from "@/components/position/PositionWatch";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { Text, Heading } from "@/components/ui/Text";
import { Page } from "@/components/ui/Page";
import { useStayAwake } from "@/hooks/useStayAwake";
import { askForCompass, useCompass } from "@/stores/compass";
import { askForPosition, givesFixes, usePosition } from "@/stores/position";
import { spacing } from "@/theme/tokens";
import { ApproachBar } from "./ApproachBar";
import { CameraScope } from "./CameraScope";
import { CompassNotice } from "./CompassNotice";
import { DialScope } from "./DialScope";
import { PinNotices } from "./PinNotices";
import { RadarControls } from "./RadarControls";
import { SpotHint } from "./SpotHint";
import { useCameraMode } from "./useCameraMode";
import { useLeaveWhenFound } from "./useLeaveWhenFound";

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

  return (
    <Page contentContainerStyle={styles.page}>
      <View>
        <Heading variant="title">{statue.title}</Heading>
        <Text color="textSecondary">{statue.addressHint}</Text>
      </View>
      <PinNotices statue={statue} />
      {access &&
        (givesFixes(access) ? (
          <Instruments statue={statue} />
        ) : (
          <>
            <PositionNotice />
            <SpotHint statue={statue} />
          </>
        ))}
    </Page>
  );
}

function Instruments({ statue }: { statue: Statue }) {
  useStayAwake();
  const compassAccess = useCompass((state) => state.access);
  useEffect(() => void askForCompass(), []);
  const { mode, toggle, fail } = useCameraMode();
  return (
    <>
      {compassAccess && <CompassWatch />}
      {mode === "on" ? (
        <CameraScope statue={statue} onError={fail} />
      ) : (
        <DialScope statue={statue} />
      )}
      <PositionNotice />
      <CompassNotice upright={mode === "on"} />
      <RadarControls cameraMode={mode} onToggleCamera={toggle} />
    </>
  );
}

const styles = StyleSheet.create({
  // The dial takes the spare height, and the bar underneath already clears the home bar.
  page: { flexGrow: 1, paddingBottom: spacing.md },
});
