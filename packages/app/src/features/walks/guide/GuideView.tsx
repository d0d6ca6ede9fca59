import type { Statue } from "@statue-hunt/core/catalogue/types";
import { distanceMetres } from "@statue-hunt/core/geo/sphere";
import { advise } from "@statue-hunt/core/guidance/advice";
import { type Guidance, walkerOf } from "@statue-hunt/core/guidance/guidance";
import { onwardLegs } from "@statue-hunt/core/guidance/itinerary";
import { stepIndexAt } from "@statue-hunt/core/guidance/steps";
import type { Flag } from "@statue-hunt/map/types";
import type { Href } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScreenRoot } from "@/components/layout/Screen";
import { AfterPaint } from "@/components/map/AfterPaint";
import { PositionNotice, usePositionProblem } from "@/components/position/PositionNotice";
import { Covered } from "@/components/ui/Covered";
import { IconButton } from "@/components/ui/IconButton";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { Text } from "@/components/ui/Text";
import { useStayAwake } from "@/hooks/useStayAwake";
import { goBack, openStatue } from "@/services/navigation";
import { radii, size, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { usePins, useStatuesNear } from "../usePins";
import { type CameraMode, GuideMap } from "./GuideMap";
import { MapChip } from "./MapChip";
import { TurnBanner } from "./TurnBanner";

/** Far enough ahead to decide on a look before the statue is passed. */
const MENTION_METRES = 120;
/** A route shown whole gives way to the walker once they have come this far. */
const UNDER_WAY_METRES = 20;
/** The map runs on under the card's rounded corners. */
const LOW_FOOT = radii.lg + spacing.sm;
/** Clear of the map's scale and credits too. */
const FOOT = LOW_FOOT + 20;

/** A thinner strip between the controls and a tall card would show nothing but clutter. */
const LEAST_MAP_HEIGHT = 100;

function PositionChip() {
  const problem = usePositionProblem();
  const [open, setOpen] = useState(false);
  if (open && !problem) setOpen(false);
  if (!problem) return null;
  return (
    <>
      <MapChip
        look="warning"
        icon="locate-outline"
        title={problem.title}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ModalSheet title="Location" onClose={() => setOpen(false)}>
          <PositionNotice />
          <Text color="textSecondary">
            Until there is a good position, you can step through the directions yourself.
          </Text>
        </ModalSheet>
      )}
    </>
  );
}

function NearbyChip({ guidance, nearby }: { guidance: Guidance; nearby: Statue[] }) {
  const walker = walkerOf(guidance);
  if (!walker) return null;
  const [nearest] = nearby
    .map((statue) => ({ statue, metres: distanceMetres(walker, statue) }))
    .sort((a, b) => a.metres - b.metres);
  if (!nearest || nearest.metres > MENTION_METRES) return null;
  const { statue } = nearest;
  return (
    <MapChip
      icon="location-outline"
      title={`Nearby: ${statue.title}`}
      onPress={() => openStatue(statue.id)}
    />
  );
}

/** Takes the place of location while there is none. */
function StepByHand({ guidance, onStep }: Pick<GuideViewProps, "guidance" | "onStep">) {
  const { leg, atMetres, arrived } = guidance;
  const index = leg ? stepIndexAt(leg, atMetres) : 0;
  const isLast = index >= (leg?.steps.length ?? 0) - 1;
  return (
    <>
      {(index > 0 || arrived) && (
        <IconButton
          floating
          repeatable
          icon="chevron-back"
          label="Previous step"
          onPress={() => onStep(-1)}
        />
      )}
      {!arrived && (
        <MapChip
          look={leg ? "primary" : "plain"}
          repeatable={!isLast}
          icon={isLast ? "location" : "chevron-forward"}
          title={isLast ? "I'm there" : "Next step"}
          onPress={() => onStep(1)}
        />
      )}
    </>
  );
}

interface GuideViewProps {
  guidance: Guidance;
  /** Names the map for a screen reader. */
  label: string;
  stopIds: readonly string[];
  /** Where the destination is. Null for the start that a walk leads back to. */
  address: string | null;
  flag: Flag | null;
  /** Where Back leads when a link opened the screen. */
  parent: Href;
  /** Shows the whole route until the walker sets off. */
  opensOnRoute?: boolean;
  /** A `MapChip` with something to offer. */
  offer?: ReactNode;
  /** The `GuideCard`. */
  children: ReactNode;
  onStep(by: 1 | -1): void;
}

/** The guiding screen: the map, under the turn banner and over the card. */
export function GuideView(props: GuideViewProps) {
  const { guidance, label, stopIds, address, flag, parent, opensOnRoute, offer, children, onStep } =
    props;
  const { itinerary, leg, destination, fix, arrived } = guidance;
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top + spacing.xs;
  const hasProblem = usePositionProblem() !== null;
  useStayAwake();

  const line = [leg, ...onwardLegs(itinerary)].flatMap((each) => each?.line ?? []);
  const nearby = useStatuesNear(line, stopIds);
  const pins = usePins(stopIds, nearby);

  // The user's choice lasts until guidance moves on to another stop.
  const [choice, choose] = useState<{ camera: CameraMode; forId: string }>();
  const setCamera = (camera: CameraMode) => choose({ camera, forId: destination.id });
  const isSettingOff =
    !!leg && !arrived && !guidance.rerouted && guidance.atMetres < UNDER_WAY_METRES;
  const usual = opensOnRoute && isSettingOff ? "route" : "walker";
  const camera = choice?.forId === destination.id ? choice.camera : usual;

  const [height, setHeight] = useState(Infinity);
  const [top, setTop] = useState(0);
  const isCramped = height - top < LEAST_MAP_HEIGHT;
  const byHand = !fix && hasProblem && <StepByHand guidance={guidance} onStep={onStep} />;
  // However cramped, there is a row for stepping on. After arriving, only "Previous step" is left.
  const stepsInRow = byHand && !(isCramped && arrived);
  const minHeight = top + LOW_FOOT + (byHand && !arrived ? size.floating + spacing.sm : 0);
  const stepReached = byHand && !arrived && guidance.atMetres > 0 && walkerOf(guidance);
  const cameraButton =
    camera === "walker" ? (
      <IconButton
        floating
        icon="scan"
        label="Show the whole route"
        onPress={() => setCamera("route")}
      />
    ) : (
      <IconButton
        floating
        icon="navigate"
        color="primaryText"
        label="Follow me"
        onPress={() => setCamera("walker")}
      />
    );
  return (
    <ScreenRoot>
      <View
        style={[styles.map, { minHeight, backgroundColor: colors.surfaceMuted }]}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <View
          style={[styles.top, { paddingTop }]}
          onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.height)}
        >
          <TurnBanner advice={advise(guidance)} destination={destination} address={address} />
          <View style={styles.controls}>
            <IconButton
              floating
              icon="arrow-back"
              label="Back"
              color="text"
              onPress={() => goBack(parent)}
            />
            <View style={styles.chips}>
              <PositionChip />
              {offer}
              <NearbyChip guidance={guidance} nearby={nearby} />
            </View>
            {isCramped ? !stepsInRow && byHand : cameraButton}
          </View>
        </View>
        {stepsInRow && (
          <View style={[styles.byHand, { bottom: isCramped ? LOW_FOOT : FOOT }]}>{byHand}</View>
        )}
        <View style={[StyleSheet.absoluteFill, isCramped && styles.hidden]}>
          <Covered covered={isCramped}>
            <AfterPaint>
              <GuideMap
                guidance={guidance}
                camera={camera}
                height={height}
                label={label}
                pins={pins}
                flag={stepReached ? { ...stepReached, name: "This step" } : flag}
                insets={{ top, bottom: radii.lg }}
                covered={byHand ? UNDER_STEP_BUTTONS : undefined}
                onUserMove={() => setCamera("free")}
              />
            </AfterPaint>
          </Covered>
        </View>
      </View>
      {children}
    </ScreenRoot>
  );
}

const UNDER_STEP_BUTTONS = [{ right: spacing.sm, bottom: FOOT, width: 180, height: size.floating }];

const styles = StyleSheet.create({
  map: { flex: 1, marginBottom: -radii.lg },
  hidden: { opacity: 0, pointerEvents: "none" },
  top: {
    zIndex: 1,
    width: "100%",
    maxWidth: size.column,
    alignSelf: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    pointerEvents: "box-none",
  },
  controls: { flexDirection: "row", gap: spacing.sm, pointerEvents: "box-none" },
  chips: {
    flex: 1,
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: spacing.xxs,
    pointerEvents: "box-none",
  },
  byHand: {
    position: "absolute",
    zIndex: 1,
    right: spacing.sm,
    height: size.floating,
    flexDirection: "row",
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
});
