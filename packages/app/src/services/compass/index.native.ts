import { normaliseAngle } from "@statue-hunt/core/geo/sphere";
import { turnTowards } from "@statue-hunt/core/radar/aim";
import { headingFromSensors, type Vector } from "@statue-hunt/core/radar/attitude";
import { type LocationHeadingObject, watchHeadingAsync } from "expo-location";
import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";
import { Platform } from "react-native";
import { SensorType, useAnimatedReaction, useAnimatedSensor } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { stopWhenStarted } from "../stopWhenStarted";
import type { Compass, CompassWatchProps } from "./types";

const SAMPLING = { interval: 50 };
/** How far each sample moves the heading. A bare magnetometer trembles by several degrees. */
const SAMPLE_WEIGHT = 0.3;
const RESTART_AFTER_MS = 2000;

interface SystemHeading {
  degrees: number;
  declination: number;
  lowAccuracy: boolean;
}

function useSystemHeading(onHeading: (heading: SystemHeading) => void, onLost?: () => void) {
  const report = useEffectEvent(({ trueHeading, magHeading, accuracy }: LocationHeadingObject) => {
    // Only -1 means unknown: Android gives other negatives where the declination is westerly.
    const degrees = trueHeading === -1 ? magHeading : trueHeading;
    onHeading({
      degrees: normaliseAngle(degrees),
      declination: degrees - magHeading,
      lowAccuracy: accuracy <= 1,
    });
  });
  const [failed, setFailed] = useState(false);
  // iOS ends the watch at any error, even that of a passing magnet.
  const fail = useEffectEvent(() => {
    setFailed(true);
    onLost?.();
  });
  useEffect(() => {
    if (!failed) return stopWhenStarted(watchHeadingAsync(report, fail), (watch) => watch.remove());
    const timer = setTimeout(() => setFailed(false), RESTART_AFTER_MS);
    return () => clearTimeout(timer);
  }, [failed]);
}

/** Core Location allows for an upright phone by itself. */
function IosWatch({ onHeading }: CompassWatchProps) {
  useSystemHeading(
    ({ degrees, lowAccuracy }) => onHeading({ degrees, lowAccuracy, holdsUpright: true }),
    () => onHeading(null),
  );
  return null;
}

/** Android's own heading reverses past upright, so it is only a fallback for the raw sensors. */
function AndroidWatch({ onHeading }: CompassWatchProps) {
  const system = useRef({ declination: 0, lowAccuracy: false });
  const smoothed = useRef<number>(null);
  const gravity = useAnimatedSensor(SensorType.GRAVITY, SAMPLING).sensor;
  const field = useAnimatedSensor(SensorType.MAGNETIC_FIELD, SAMPLING).sensor;

  useSystemHeading(({ degrees, declination, lowAccuracy }) => {
    system.current = { declination, lowAccuracy };
    if (smoothed.current === null) onHeading({ degrees, lowAccuracy, holdsUpright: false });
  });

  const onSample = useCallback(
    (down: Vector, magneticField: Vector) => {
      const sample = headingFromSensors(down, magneticField);
      if (sample === null) return;
      smoothed.current = turnTowards(smoothed.current ?? sample, sample, SAMPLE_WEIGHT);
      const { declination, lowAccuracy } = system.current;
      const degrees = normaliseAngle(smoothed.current + declination);
      onHeading({ degrees, lowAccuracy, holdsUpright: true });
    },
    [onHeading],
  );

  useAnimatedReaction(
    () => field.get(),
    (magneticField) => scheduleOnRN(onSample, gravity.get(), magneticField),
  );
  return null;
}

export const compass: Compass = {
  // The location permission covers it.
  ask: async () => "granted",
  Watch: Platform.OS === "android" ? AndroidWatch : IosWatch,
};
