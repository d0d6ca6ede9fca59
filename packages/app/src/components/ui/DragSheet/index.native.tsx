import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { type DragSheetProps, Grip, MAX_RISE, settleDrag, useSheetStyle } from "./sheet";

export function DragSheet({ label, header, children, ...outcomes }: DragSheetProps) {
  const travel = useSharedValue(0);
  const moved = useAnimatedStyle(() => ({ transform: [{ translateY: travel.get() }] }));
  const settle = (distance: number) => settleDrag(distance, outcomes);
  const drag = Gesture.Pan()
    .withTestId("sheet-drag")
    .activeOffsetY([-8, 8])
    .onUpdate((event) => travel.set(Math.max(-MAX_RISE, event.translationY)))
    .onEnd((event, completed) => {
      travel.set(withTiming(0));
      if (completed) scheduleOnRN(settle, event.translationY);
    });
  return (
    <Animated.View role="region" aria-label={label} style={[useSheetStyle(), moved]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <Grip />
          {header}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}
