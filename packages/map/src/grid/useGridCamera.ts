import { useEffect, useLayoutEffect, useMemo } from "react";
import { AccessibilityInfo } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import {
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Scene } from "../scene/useScene";
import { cameraOf, dragged, type Pose, poseOf, zoomedAbout } from "./pose";

const GLIDE_MS = 600;
/** A cubic ease-out starts at three times its mean speed, so this glide leaves at the finger's. */
const GLIDE_SECONDS = GLIDE_MS / 1000 / 3;
const DOUBLE_TAP_MS = 200;

function glide(pose: SharedValue<Pose>, to: Pose, duration: number, onRest: (pose: Pose) => void) {
  "worklet";
  pose.set(
    withTiming(to, { duration, easing: Easing.out(Easing.cubic) }, (finished) => {
      if (finished) scheduleOnRN(onRest, to);
    }),
  );
}

/** The grid's camera lives on the UI thread, so that a pan or pinch never waits for React. */
export function useGridCamera({ controller, viewport }: Scene, interactive: boolean) {
  const { width, height } = viewport;
  const pose = useSharedValue(poseOf(controller.camera()));
  const { grabbed, moved, rested } = useMemo(
    () => ({
      grabbed: controller.grabbed,
      moved: (at: Pose) => controller.moved(cameraOf(at)),
      rested: (at: Pose) => controller.rested(cameraOf(at)),
    }),
    [controller],
  );

  useLayoutEffect(
    () =>
      controller.attach((camera, milliseconds) => {
        if (milliseconds === 0) pose.set(poseOf(camera));
        else glide(pose, poseOf(camera), milliseconds, rested);
      }),
    [controller, pose, rested],
  );
  useAnimatedReaction(
    () => pose.get(),
    (at) => scheduleOnRN(moved, at),
    [pose, moved],
  );

  // Reanimated would turn the glide after a fling into a jump.
  const isStill = useSharedValue(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((is) => isStill.set(is));
  }, [isStill]);

  const gestures = useMemo(() => {
    const pan = Gesture.Pan()
      .enabled(interactive)
      .averageTouches(true)
      .onStart(() => scheduleOnRN(grabbed))
      .onChange(({ changeX, changeY }) => pose.set(dragged(pose.get(), changeX, changeY)))
      .onEnd(({ velocityX, velocityY }) => {
        const seconds = isStill.get() ? 0 : GLIDE_SECONDS;
        const to = dragged(pose.get(), velocityX * seconds, velocityY * seconds);
        glide(pose, to, GLIDE_MS, rested);
      });
    const pinch = Gesture.Pinch()
      .enabled(interactive)
      .onStart(() => scheduleOnRN(grabbed))
      .onChange(({ scaleChange, focalX, focalY }) => {
        const focus = { x: focalX - width / 2, y: focalY - height / 2 };
        pose.set(zoomedAbout(pose.get(), Math.log2(scaleChange), focus));
      })
      .onEnd(() => scheduleOnRN(rested, pose.get()));
    const doubleTap = Gesture.Tap()
      .enabled(interactive)
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_MS)
      .onStart(({ x, y }) => {
        scheduleOnRN(grabbed);
        const focus = { x: x - width / 2, y: y - height / 2 };
        glide(pose, zoomedAbout(pose.get(), 1, focus), DOUBLE_TAP_MS, rested);
      });
    return { moves: Gesture.Simultaneous(pan, pinch), doubleTap };
  }, [interactive, pose, isStill, width, height, grabbed, rested]);

  return { pose, ...gestures };
}
